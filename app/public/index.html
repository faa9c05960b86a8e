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
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f5f7, #0c0d0f);
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The service worker caches the app, so that it reloads without a connection.
      addEventListener('load', () => navigator.serviceWorker?.register('/app/service-worker.js'));
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
