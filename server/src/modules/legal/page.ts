import type { Config } from "../../config.ts";
import { html } from "../../html/html.ts";
import { BRAND, renderPage } from "../../html/page.ts";
import { LEGAL_PAGE_NAMES, type LegalPageName } from "./content.ts";
import { ENGLISH_CONTENT } from "./english.ts";
import { KOREAN_CONTENT } from "./korean.ts";

const CONTENT_BY_LANGUAGE = { en: ENGLISH_CONTENT, ko: KOREAN_CONTENT };

const STYLES = `
h1 { margin: 28px 0 8px; }
h2 { margin: 24px 0 4px; font-size: 18px; }
p { margin: 0; }
.card { display: grid; gap: 12px; margin-top: 32px; }
nav { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 16px; font-size: 14px; line-height: 44px; }
`;

export function renderLegalPage(
  config: Config,
  name: LegalPageName,
  language: keyof typeof CONTENT_BY_LANGUAGE,
): string {
  const { pages, operatorLabel, contactLabel } = CONTENT_BY_LANGUAGE[language];
  const { title, intro, sections } = pages[name];
  const otherPageLinks = LEGAL_PAGE_NAMES.filter((otherName) => otherName !== name).map(
    (otherName) =>
      html`<a href="/legal/${otherName}?language=${language}">${pages[otherName].title}</a>`,
  );
  const body = html`<main>
    ${BRAND}
    <h1>${title}</h1>
    <p class="secondary">${intro}</p>
    ${sections.map(
      ([heading, text]) =>
        html`<h2>${heading}</h2>
          <p>${text}</p>`,
    )}
    <div class="card">
      <p>${operatorLabel} <strong>${config.OPERATOR_NAME}</strong><br />${config.SUPPORT_EMAIL}</p>
      <a class="button" href="mailto:${config.SUPPORT_EMAIL}">${contactLabel}</a>
    </div>
    <nav>${otherPageLinks}</nav>
  </main>`;
  return renderPage({ title: `${title} · Crestkin`, body, styles: STYLES, language });
}
