<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Workout Exercise</title>
    <meta name="theme-color" content="#F4F5F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0C0D0F" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        hyphens: auto;
        hyphenate-limit-chars: 13;
        background: light-dark(#f4f5f7, #0c0d0f);
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
    </style>
    <script src="/app/register-service-worker.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
