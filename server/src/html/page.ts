import { html, Html } from "./html.ts";

const BASE_STYLES = `
@font-face { font-family: Solway; font-weight: 700; font-display: swap; src: url(/assets/solway-700.woff2); }
@font-face { font-family: "Space Mono"; font-weight: 700; font-display: swap; src: url(/assets/space-mono-700.woff2); }
:root {
  color-scheme: light dark;
  --background: #faf6ec; --surface: #fffefa; --surface-muted: #f0e9d8; --border: #e4dcc8;
  --text: #22281e; --text-secondary: #5a6150;
  --accent: #2f6141; --on-accent: #fffefa; --accent-surface: #e1eddd;
  --highlight: #d2641f; --highlight-surface: #fbe6d2;
  --warning: #7a5408; --warning-surface: #faedc8; --danger: #a5301f; --danger-surface: #f9e2dc;
  --male: #2a6184; --female: #9b3a62;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0f130e; --surface: #1a2018; --surface-muted: #252d22; --border: #313a2d;
    --text: #f1ecdc; --text-secondary: #b2b7a2;
    --accent: #93cb9a; --on-accent: #0f1f13; --accent-surface: #213626;
    --highlight: #f0934e; --highlight-surface: #3a2615;
    --warning: #e9c065; --warning-surface: #362d14; --danger: #f29484; --danger-surface: #3d1f1a;
    --male: #8cc3e6; --female: #eda0c0;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 640px; margin: 0 auto; padding: 24px 16px 48px; }
h1, h2, .brand { font-family: Solway, Georgia, serif; font-weight: 700; line-height: 1.2; }
a { color: var(--accent); }
.brand { display: flex; align-items: center; gap: 10px; font-size: 20px; }
.brand img { border-radius: 9px; }
.secondary { color: var(--text-secondary); }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.button { display: block; padding: 14px 24px; border-radius: 999px; background: var(--accent); color: var(--on-accent); font-weight: 600; text-align: center; text-decoration: none; }
`;

export const BRAND = html`<div class="brand">
  <img src="/assets/icon.svg" alt="" width="36" height="36" />Crestkin
</div>`;

interface Page {
  title: string;
  body: Html;
  /** Extra elements for `<head>`, such as link-preview tags. */
  head?: Html;
  /** CSS written by the server, never by a user. */
  styles?: string;
  language?: string;
}

/** A complete document in the app's colours and type. */
export function renderPage({ title, body, head, styles = "", language = "en" }: Page): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="/assets/icon.svg" />
        ${new Html(`<style>${BASE_STYLES}${styles}</style>`)} ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
