import type { ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import type { NavigationService } from "@/platform/view-types";

import { ConfirmationDialog } from "./confirmation-dialog";
import { SheetHeader, StackHeader } from "./stack-header";
import { TabNavigator } from "./tab-navigator";

const PHONE_INSETS = { top: 54, right: 0, bottom: 28, left: 0 };

function AppFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      {children}
      <ConfirmationDialog />
    </SafeAreaInsetsContext>
  );
}

export const previewNavigation: NavigationService = {
  AppFrame,
  TabNavigator,
  stackOptions: { header: (props) => <StackHeader {...props} /> },
  sheetOptions: { presentation: "transparentModal", header: (props) => <SheetHeader {...props} /> },
};
