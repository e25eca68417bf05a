import { completeEntity, findPartialEntity, foldText, tokenizeText } from "../rich-text";

const getEntities = (text) =>
  tokenizeText(text).flatMap((token) => token.handle ?? token.tag ?? token.url ?? []);

describe("tokenizeText", () => {
  it.each([
    ["Thanks @tom_k! #LillyWhite", ["tom_k", "lillywhite"]],
    ["#크레스티드게코 #睫角守宫 #Häutung #गेको", ["크레스티드게코", "睫角守宫", "häutung", "गेको"]],
    ["今日の＃クレス", ["クレス"]],
    ["@mossy님 감사합니다", ["mossy"]],
    ["mail tom@example.com or see example.com/#care", ["https://example.com/#care"]],
    ["Guide (http://example.com/care?a=1).", ["http://example.com/care?a=1"]],
    ["https://example.com/?q=#shed #toes", ["https://example.com/?q=#shed", "toes"]],
    ["#shed.it went well", ["shed"]],
    ["From 1.8 g to 44.5g, e.g. in photo.jpg", []],
    ["javascript:alert(1) ftp://example.com crestkin://settings", []],
    ["Clutch #2 and @ab", []],
    ["@a_handle_of_21_letters", []],
  ])("finds the entities of %s", (text, expectedEntities) => {
    expect(getEntities(text)).toEqual(expectedEntities);
  });

  it("keeps every character", () => {
    const text = "#1 <b>@tom_k</b> 👨‍👩‍👧‍👦 #shed.\n";

    expect(
      tokenizeText(text)
        .map((token) => token.text)
        .join(""),
    ).toBe(text);
  });
});

describe("autocomplete", () => {
  it("finds nothing once the word has ended", () => {
    expect(findPartialEntity("Hi @tom ", 8)).toBeUndefined();
  });

  it("replaces the whole word around the caret", () => {
    const entity = findPartialEntity("Ask @fen about it", 7);

    expect(completeEntity("Ask @fen about it", entity, "fernhouse")).toBe(
      "Ask @fernhouse about it",
    );
  });
});

describe("foldText", () => {
  const getFoldedText = (text) =>
    foldText(text)
      ?.map((token) => token.text)
      .join("");

  it("leaves a text that is barely over the limit whole", () => {
    expect(foldText("a".repeat(175))).toBeNull();
  });

  it("keeps three lines", () => {
    expect(getFoldedText("1\n2\n3\n4")).toBe("1\n2\n3");
  });

  it("ends at a word boundary", () => {
    expect(getFoldedText(`${"a".repeat(145)} hatchling ${"b".repeat(50)}`)).toBe("a".repeat(145));
  });

  it("does not split an emoji", () => {
    expect(getFoldedText("👨‍👩‍👧‍👦".repeat(200))).toBe("👨‍👩‍👧‍👦".repeat(150));
  });

  it("does not split a hashtag", () => {
    expect(foldText(`${"宫".repeat(148)}#睫角守宫 ${"宫".repeat(50)}`).at(-1).text).toBe(
      "#睫角守宫",
    );
  });
});
