require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("socket.io-client", () => ({ io: require("./fake-socket").createFakeSocket }));

// MMKV's own in-memory mode forgets an instance's data when the same id is opened again.
jest.mock("react-native-mmkv", () => {
  const mmkv = jest.requireActual("react-native-mmkv");
  const { storagesById } = require("./fake-storage");
  return {
    ...mmkv,
    createMMKV({ id }: { id: string }) {
      if (!storagesById.has(id)) storagesById.set(id, mmkv.createMMKV({ id }));
      return storagesById.get(id);
    },
  };
});

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  useBottomSheetScrollableCreator: () => require("react-native").ScrollView,
}));

// jest-expo lacks this package's Android modules, so it cannot be mocked automatically.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: async () => ({ status: "undetermined", granted: false, canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
