import { LIMITS } from "@/api/limits";
import { calculateChartLayout, findNearestPointIndex } from "@/utils/weights/chart-layout";
import { getGrowthTrend, getWeightChange, upsertEntry } from "@/utils/weights/growth";
import { parseGrams } from "@/utils/weights/parse-grams";

describe("parseGrams", () => {
  it.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    [" 12. ", 12],
    [",5", 0.5],
    ["１５０", 150],
  ])("reads %s as %d", (text, grams) => {
    expect(parseGrams(text, LIMITS)).toEqual({ grams });
  });

  it.each([
    ["", "required"],
    ["0,4", "range"],
    ["150,1", "range"],
    ["1e2", "format"],
    ["12.55", "format"],
    ["-3", "format"],
  ])("refuses %j with the error %s", (text, error) => {
    expect(parseGrams(text, LIMITS)).toEqual({ error });
  });
});

describe("getWeightChange", () => {
  it("does not flag a drop of exactly 15%", () => {
    expect(getWeightChange(22, 18.7)).toEqual({ changeGrams: -3.3, dropPercent: null });
  });

  it("flags a drop of more than 15%", () => {
    expect(getWeightChange(20, 16.9)).toEqual({ changeGrams: -3.1, dropPercent: 15.5 });
  });
});

describe("upsertEntry", () => {
  it("moves an edited entry to its date and replaces the entry there", () => {
    const entries = [
      { id: "a", date: "2024-01-01", grams: 1 },
      { id: "b", date: "2024-02-01", grams: 2 },
      { id: "c", date: "2024-03-01", grams: 3 },
    ];

    const result = upsertEntry(entries, { id: "c", date: "2024-01-01", grams: 3 });

    expect(result.map(({ id }) => id)).toEqual(["c", "b"]);
  });
});

describe("getGrowthTrend", () => {
  it("compares the latest entry with the oldest of the last three months", () => {
    const trend = getGrowthTrend([
      { date: "2024-01-01", grams: 10 },
      { date: "2024-04-01", grams: 20 },
      { date: "2024-05-01", grams: 21 },
      { date: "2024-07-01", grams: 22.5 },
    ]);

    expect(trend).toEqual({ changeGrams: 2.5, sinceDate: "2024-04-01", isLosing: false });
  });

  it("has no trend for one entry", () => {
    expect(getGrowthTrend([{ date: "2024-01-01", grams: 10 }])).toBeNull();
  });
});

describe("calculateChartLayout", () => {
  const area = { left: 0, right: 100, top: 0, bottom: 100 };

  it("spaces points by calendar days, across a daylight saving change", () => {
    const entries = [
      { date: "2024-03-09", grams: 10 },
      { date: "2024-03-11", grams: 20 },
      { date: "2024-03-19", grams: 40 },
    ];

    const { points } = calculateChartLayout(entries, area, 3);

    expect(points).toMatchObject([
      { x: 0, y: 75 },
      { x: 20, y: 50 },
      { x: 100, y: 0 },
    ]);
  });

  it("centres a single entry", () => {
    const { points } = calculateChartLayout([{ date: "2024-03-09", grams: 2 }], area, 3);

    expect(points).toMatchObject([{ x: 50 }]);
  });

  it("repeats no date label for entries on consecutive days", () => {
    const entries = [
      { date: "2024-03-01", grams: 2 },
      { date: "2024-03-02", grams: 2 },
    ];

    const { dateTicks } = calculateChartLayout(entries, area, 4);

    expect(dateTicks.map(({ date }) => date.getDate())).toEqual([1, 2]);
  });

  it("finds the point nearest to a touch", () => {
    expect(findNearestPointIndex([{ x: 0 }, { x: 20 }, { x: 100 }], 55)).toBe(1);
  });
});
