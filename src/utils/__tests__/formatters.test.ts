import { createFormatters } from "@/utils/formatters";

const english = createFormatters("en");
const korean = createFormatters("ko");
const now = new Date(2027, 0, 10, 12, 0);

describe("date formatters", () => {
  it("keeps a calendar date in the device's time zone", () => {
    expect(english.formatDate("2024-03-01")).toBe("Mar 1, 2024");
    expect(korean.formatDate("2024-03-01")).toBe("2024년 3월 1일");
  });

  it.each([
    [new Date(2027, 0, 10, 12, 10), "now"],
    [new Date(2027, 0, 10, 11, 48), "12 min"],
    [new Date(2027, 0, 10, 9, 0), "3 h"],
    [new Date(2027, 0, 8, 9, 0), "2 d"],
    [new Date(2027, 0, 2), "Jan 2"],
    [new Date(2026, 11, 2), "Dec 2, 2026"],
  ])("formats the relative time of %s as %s", (date, expectedText) => {
    expect(english.formatRelativeTime(date, now)).toBe(expectedText);
  });

  it.each([
    ["2027-01-10", "Today"],
    ["2027-01-09", "Yesterday"],
    ["2027-01-08", "Fri"],
    ["2027-01-02", "Jan 2"],
  ])("formats the day %s as %s", (date, expectedText) => {
    expect(english.formatDay(date, now)).toBe(expectedText);
  });

  it.each([
    ["2027-01-09", "1 day"],
    ["2025-11-01", "14 months"],
    ["2025-01-09", "2 years"],
  ])("formats the age for hatch date %s as %s", (hatchDate, expectedText) => {
    expect(english.formatAge(hatchDate, now)).toBe(expectedText);
  });
});

describe("number formatters", () => {
  it.each([
    [999, "999", "999"],
    [1_299, "1.2k", "1.2천"],
    [34_900, "34k", "3.4만"],
    [999_999, "999k", "99만"],
  ])("abbreviates the count %d", (count, expectedEnglish, expectedKorean) => {
    expect(english.formatCount(count)).toBe(expectedEnglish);
    expect(korean.formatCount(count)).toBe(expectedKorean);
  });

  it("shows grams with exactly one decimal", () => {
    expect(english.formatGrams(48)).toBe("48.0 g");
  });

  it("signs a weight change", () => {
    expect([1.7, -0.4, 0].map(english.formatSignedGrams)).toEqual(["+1.7", "−0.4", "0.0"]);
  });

  it("formats a ratio as a percentage", () => {
    expect(english.formatPercent(0.03125)).toBe("3.13%");
    expect(english.formatPercent(-0.1667, 0)).toBe("−17%");
  });
});
