import { getTodayDate } from "@/utils/calendar-date";

describe("getTodayDate", () => {
  it("is the date in Los Angeles, not in UTC", () => {
    expect(getTodayDate(new Date("2024-03-02T03:00:00Z"))).toBe("2024-03-01");
  });
});
