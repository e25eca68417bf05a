import { useErrorMessage } from "@/hooks/use-error-message";
import { renderHookWithProviders } from "@/testing/render-with-providers";

describe("the parent rules' refusals", () => {
  it.each([
    [
      "parent_sex",
      { name: "Fig", role: "dam", sex: "unsexed" },
      "Fig is unsexed. A dam must be recorded as female.",
    ],
    [
      "parent_link_conflict",
      { name: "Basalt", kind: "gecko", relation: "sire" },
      "That contradicts the link to Basalt. Change or remove the sire first.",
    ],
    [
      "parent_link_conflict",
      { name: "", kind: "private", relation: "offspring" },
      "That contradicts the link to a private gecko. Remove that link first, or withdraw it on the Offspring tab.",
    ],
  ])("formats %s with %j", async (code, values, expectedMessage) => {
    const { result } = await renderHookWithProviders(useErrorMessage);

    expect(result.current({ code, values })).toBe(expectedMessage);
  });
});
