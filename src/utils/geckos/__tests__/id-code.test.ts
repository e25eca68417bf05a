import { generateIdCode } from "@/utils/geckos/id-code";

describe("generateIdCode", () => {
  it.each([
    ["mossy_keeper", [], "MK-25-001"],
    ["mossy", ["mo-25-004", "MO-24-009", "MO-25-X"], "MO-25-005"],
    ["___", [], "CK-25-001"],
  ])("continues the series of %s after %j", (handle, takenCodes, expectedCode) => {
    expect(generateIdCode(handle, 2025, takenCodes)).toBe(expectedCode);
  });
});
