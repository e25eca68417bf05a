import { router, Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Schemas } from "@/api/types";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Avatar } from "@/components/ui/avatar";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** The width of the Back and menu buttons with their margins. */
const HEADER_BUTTONS_WIDTH = 144;

type Peer = Schemas["UserSummary"];

const openProfile = (peer: Peer) => router.push(`/keepers/${peer.id}`);

function PeerTitle({ peer }: { peer: Peer }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const width = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;

  return (
    <Pressable
      accessibilityHint={t("messages.chat.viewProfile")}
      style={[styles.title, { width }]}
      onPress={() => openProfile(peer)}
    >
      {!isLargeText && <Avatar user={peer} size={38} />}
      <View style={styles.names}>
        <Text
          variant={isLargeText ? "headerLabel" : "headline"}
          weight="semibold"
          numberOfLines={1}
        >
          {peer.displayName}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            @{peer.handle}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function ChatHeader({ peer, onBlocked }: { peer: Peer; onBlocked: () => void }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safetyItems = useSafetyActions({
    targetType: "user",
    targetId: peer.id,
    owner: peer,
    onBlocked,
  });

  return (
    <>
      <Stack.Screen
        options={{
          headerTitleAlign: "left",
          headerTitle: () => <PeerTitle peer={peer} />,
          headerRight: () => (
            <HeaderButtons>
              <HeaderButton
                icon="more"
                label={t("common.more")}
                onPress={() => setIsMenuOpen(true)}
              />
            </HeaderButtons>
          ),
        }}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: t("messages.chat.viewProfile"),
            icon: "person",
            onPress: () => openProfile(peer),
          },
          ...safetyItems,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: minTouchTarget },
  names: { flex: 1 },
});
