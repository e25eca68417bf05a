import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { render } from "@testing-library/react-native";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Alert, Platform } from "react-native";

import { showConfirmation } from "../confirmation";
import { DatePicker } from "../date-picker";
import { nativeLocation } from "../location";
import { nativeNotifications } from "../notifications";

jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: jest.fn(() => null) }));
jest.mock("expo-location");

describe("location", () => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
    [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  ])("maps the permission %j to %s", async (response, expectedState) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await nativeLocation.getPermission()).toBe(expectedState);
  });

  it("makes no request for a permission that is already granted", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await nativeLocation.requestPermission()).toBe("granted");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("gives null when location services are off", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

    expect(await nativeLocation.getCoordinates()).toBeNull();
  });

  it("gives null after 10 seconds without a position", async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const coordinates = nativeLocation.getCoordinates();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await coordinates).toBeNull();
    jest.useRealTimers();
  });
});

describe("notifications", () => {
  it("a reminder gets a weekly trigger, and a channel on Android", async () => {
    const reminder = { id: "reminder", title: "Title", body: "Body", path: "/weigh-all" };

    await nativeNotifications.scheduleWeekly(reminder, { weekday: 1, hour: 19 });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "reminder",
      content: { title: "Title", body: "Body", data: { path: "/weigh-all" } },
      trigger: { type: "weekly", channelId: "default", weekday: 1, hour: 19, minute: 0 },
    });
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });

  it("the tap that launched the app is reported and then cleared", () => {
    const content = { data: { path: "/weigh-all" } };
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content } },
    });
    const listener = jest.fn();

    nativeNotifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith("/weigh-all");
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it.each([
  ["the confirm button", ([, , buttons]) => buttons[1].onPress(), true],
  ["the cancel button", ([, , buttons]) => buttons[0].onPress(), false],
  ["Android Back", ([, , , options]) => options.onDismiss(), false],
])("a confirmation resolves on %s", async (_name, answerAlert, expectedResult) => {
  const alertSpy = jest.spyOn(Alert, "alert");
  const result = showConfirmation({
    title: "Delete?",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
  });

  answerAlert(alertSpy.mock.lastCall);

  expect(await result).toBe(expectedResult);
});

it("the date picker keeps the calendar date west of UTC", async () => {
  const onChange = jest.fn();
  await render(<DatePicker value="2024-03-01" onChange={onChange} onClose={jest.fn()} />);
  const [{ value, onValueChange }] = DateTimePicker.mock.lastCall;

  onValueChange({}, new Date(2024, 2, 2, 23, 30));

  expect(value).toEqual(new Date(2024, 2, 1));
  expect(onChange).toHaveBeenCalledWith("2024-03-02");
});
