import { randomUUID } from "node:crypto";
import { html } from "../src/html/html.ts";
import { TEST_LOGINS } from "./test-logins.ts";

function renderHiddenInputs(parameters: URLSearchParams) {
  return [...parameters].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

/** Stands where Apple's or Google's account chooser would. Each button repeats the request. */
export function renderLoginPage(parameters: URLSearchParams): string {
  const buttons = TEST_LOGINS.map(
    ({ handle, name, description }) =>
      html`<button name="login_hint" value="${handle}">
        <strong>${name}</strong> @${handle} · ${description}
      </button>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Test logins</title>
      <style>
        body {
          max-width: 400px;
          margin: 32px auto;
          padding: 0 16px;
          background: #faf6ec;
          color: #22281e;
          font: 15px system-ui;
        }
        button {
          width: 100%;
          margin-top: 10px;
          padding: 14px 16px;
          border: 1px solid #e4dcc8;
          border-radius: 14px;
          background: #fffefa;
          color: #5a6150;
          font: inherit;
          text-align: left;
          cursor: pointer;
        }
        strong {
          display: block;
          color: #22281e;
          font-size: 17px;
        }
      </style>
      <h1>Test logins</h1>
      <p>The development server's stand-in for Apple and Google.</p>
      <form>
        ${renderHiddenInputs(parameters)} ${buttons}
        <button name="login_hint" value="${randomUUID()}">
          <strong>New keeper</strong> An empty account
        </button>
      </form>
    </html>`.markup;
}

/** Apple's `response_mode=form_post`: a page that posts the result to the callback. */
export function renderFormPostPage(callbackUrl: URL): string {
  return html`<!doctype html>
    <body onload="document.forms[0].submit()">
      <form method="post" action="${callbackUrl.origin + callbackUrl.pathname}">
        ${renderHiddenInputs(callbackUrl.searchParams)}
      </form>
    </body>`.markup;
}
