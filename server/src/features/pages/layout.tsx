import type { Language } from '@workout/core/model/language';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { formatMessage } from '../../localization';

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  body { max-width: 600px; margin: 0 auto; padding: 16px; background: light-dark(#f4f5f7, #0c0d0f); color: light-dark(#15171a, #f4f5f7); }
  main { padding: 8px 20px 20px; border-radius: 16px; background: light-dark(#fff, #1a1c20); }
  h1 { font-size: clamp(1.15rem, 6vw, 1.7rem); -webkit-hyphens: auto; hyphens: auto; line-height: 1.2; letter-spacing: -0.02em; }
  p, address { white-space: pre-line; font-style: normal; }
  a, strong, [role=alert] { color: light-dark(#c9271b, #ff7a6e); }
  header a, footer a { display: inline-block; padding: 11px 0; margin-right: 16px; }
  header a { font-weight: 700; text-decoration: none; }
  footer a { font-size: 0.85rem; color: light-dark(#636973, #a3a9b3); }
  input, button { box-sizing: border-box; width: 100%; min-height: 52px; padding: 0 14px; border: 0; border-radius: 14px; font: inherit; }
  input { margin: 4px 0 12px; background: light-dark(#f1f2f5, #292c32); }
  [role=alert] { margin: 0 0 8px; }
  button { background: #d92d20; color: #fff; font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.6; }
`;

interface PageOptions {
  language: Language;
  title: string;
  head?: ReactNode;
}

/** React escapes every text and attribute, so members' words stay text. */
export function renderPage({ language, title, head }: PageOptions, content: ReactNode): string {
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        {head}
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          <a href="/">Workout Exercise</a>
        </header>
        <main>{content}</main>
        <footer>
          {(['terms', 'privacy', 'contact', 'delete-account'] as const).map((page) => (
            <a key={page} href={`/${page}?language=${language}`}>
              {formatMessage(language, `page.${page}.title`)}
            </a>
          ))}
        </footer>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}
