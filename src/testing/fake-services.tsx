import { randomUUID } from "expo-crypto";
import { Tabs } from "expo-router/js-tabs";
import { Fragment } from "react";
import { TextInput, View } from "react-native";

import type { PermissionState, PlatformServices } from "@/platform/platform-services";
import type { DatePickerProps, PagerProps, TabNavigatorProps } from "@/platform/view-types";

import { fakeMap } from "./fake-map";

function TabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, label, badge }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label, tabBarBadge: badge }} />
      ))}
    </Tabs>
  );
}

function Pager({ pageIndex, children }: PagerProps) {
  return <View>{children[pageIndex]}</View>;
}

/** Pick a date with `fireEvent.changeText(screen.getByTestId("date-picker"), "2026-01-31")`. */
function DatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}

function createPermissionService() {
  let permission: PermissionState = "undetermined";
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<PermissionState> => (permission = "granted")),
  };
}

function createTokenStore() {
  let storedToken: string | null = null;
  let unrevokedTokens: string[] = [];
  return {
    getToken: async () => storedToken,
    setToken: async (token: string) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
    getUnrevokedTokens: async () => unrevokedTokens,
    setUnrevokedTokens: async (tokens: string[]) => void (unrevokedTokens = tokens),
  };
}

const createAsyncMock = () => jest.fn(async () => undefined);

/** Services backed by `jest.fn`. The user grants every permission and confirms every dialog. */
export function createFakeServices() {
  return {
    tokenStore: createTokenStore(),
    photoFiles: {
      saveFile: jest.fn(async (userId: string) => `${userId}/${randomUUID()}.jpg`),
      getFileUri: (fileName) => `file:///photos/${fileName}`,
      getByteCount: jest.fn(async () => 1024),
      deletePickedFile: jest.fn(),
      deleteFile: jest.fn(),
      deleteUserFiles: jest.fn(),
      uploadFile: jest.fn(async ({ url }: { url: string }) => {
        const key = new URL(url).searchParams.get("id");
        const body = JSON.stringify({ key, width: 2048, height: 1536, thumbhash: "" });
        return { status: 201, body, headers: {} };
      }),
    },
    camera: createPermissionService(),
    location: {
      ...createPermissionService(),
      getCoordinates: jest.fn(async () => ({ latitude: 52.3712, longitude: 4.8952 })),
    },
    notifications: {
      ...createPermissionService(),
      showNotification: createAsyncMock(),
      scheduleWeekly: createAsyncMock(),
      cancelScheduled: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      subscribeToTaps: jest.fn(() => () => undefined),
    },
    sharing: {
      shareLink: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareDownload: createAsyncMock(),
    },
    printing: { printHtml: createAsyncMock(), sharePdf: createAsyncMock() },
    pickDocument: jest.fn(async () => null),
    openSystemSettings: createAsyncMock(),
    clearCaches: createAsyncMock(),
    setColorScheme: jest.fn(),
    subscribeToConnectivity: () => () => undefined,
    isScreenReaderEnabled: jest.fn(async () => false),
    reportError: jest.fn(),
    showConfirmation: jest.fn(async () => true),
    navigation: { AppFrame: Fragment, TabNavigator, stackOptions: {}, sheetOptions: {} },
    HighlightedTextInput: TextInput,
    Pager,
    DatePicker,
    map: fakeMap,
  } satisfies PlatformServices;
}
