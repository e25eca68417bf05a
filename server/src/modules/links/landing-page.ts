import { html } from "../../html/html.ts";
import { renderPage } from "../../html/page.ts";

export const LINK_TARGETS = ["posts", "geckos", "keepers"] as const;
export const LANDING_LANGUAGES = ["en", "ko"];

const TEXTS = {
  en: {
    posts: "A post on Crestkin",
    geckos: "A gecko on Crestkin",
    keepers: "A keeper on Crestkin",
    description: "Crestkin is for crested gecko keepers. Open the app and sign in to see this.",
    openApp: "Open in Crestkin",
    installHint: "Nothing happens? Install Crestkin on your phone, then tap the link again.",
  },
  ko: {
    posts: "Crestkin의 게시물",
    geckos: "Crestkin의 게코",
    keepers: "Crestkin의 사육자",
    description:
      "Crestkin은 크레스티드 게코 사육자를 위한 앱이에요. 앱에서 로그인하면 볼 수 있어요.",
    openApp: "Crestkin에서 열기",
    installHint: "열리지 않나요? 휴대폰에 Crestkin을 설치한 뒤 링크를 다시 눌러 주세요.",
  },
};

const STYLES = `
main { max-width: 400px; padding-top: 18vh; text-align: center; }
main img { border-radius: 22px; }
.button { margin: 28px 0 16px; }
`;

/** Reads no record, so the page reveals neither the content nor whether it exists. */
export function renderLandingPage(
  { target, id }: { target: (typeof LINK_TARGETS)[number]; id: string },
  acceptedLanguage: string | false,
): string {
  const language = acceptedLanguage === "ko" ? "ko" : "en";
  const texts = TEXTS[language];
  return renderPage({
    title: texts[target],
    language,
    styles: STYLES,
    head: html`<meta name="robots" content="noindex" />
      <meta property="og:title" content="${texts[target]}" />
      <meta property="og:description" content="${texts.description}" />`,
    body: html`<main>
      <img src="/assets/icon.svg" alt="" width="96" height="96" />
      <h1>${texts[target]}</h1>
      <p>${texts.description}</p>
      <a class="button" href="crestkin://${target}/${id}">${texts.openApp}</a>
      <p class="secondary">${texts.installHint}</p>
    </main>`,
  });
}
