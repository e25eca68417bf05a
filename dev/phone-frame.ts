const MAX_PHONE_WIDTH = 500;

const FRAME_STYLE = `
  position: fixed; inset: 0; margin: auto; width: 393px; height: min(852px, 100vh - 32px);
  border: 0; border-radius: 44px; box-shadow: 0 0 0 6px #22281e, 0 24px 64px rgb(0 0 0 / 35%);
`;

export function isDesktopWindow(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the app in a phone-sized iframe, so that window dimensions and modals match a phone's. */
export function showPhoneFrame(): void {
  const frame = document.createElement("iframe");
  frame.title = "Crestkin";
  frame.src = window.location.href;
  frame.style.cssText = FRAME_STYLE;
  document.body.style.background = "#CFCAB8";
  document.body.append(frame);
}

/**
 * As on a phone, multiline inputs grow with their text, scroll bars take no width, and a covered
 * screen keeps its layout, so that its list keeps the scroll position.
 */
export function addPhoneStyles(): void {
  const style = document.createElement("style");
  style.textContent = `
    textarea { field-sizing: content; }
    * { scrollbar-width: none; }
    html { word-break: keep-all; }
    [inert][style*="display: none"] { display: flex !important; visibility: hidden; }
  `;
  document.head.append(style);
}
