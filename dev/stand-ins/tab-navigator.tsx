import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { SymbolView } from "expo-symbols";
import { Pressable, Text, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, shadows, spacing } from "@/constants/theme";
import { createStyles, useTheme } from "@/hooks/use-theme";
import type { TabDefinition, TabNavigatorProps } from "@/platform/view-types";

const TAB_BAR_HEIGHT = 60;
const TAB_BAR_MARGIN = 20;

type TabBarProps = BottomTabBarProps & { tabs: TabDefinition[] };

function TabBar({ tabs, state, emitter, navigateToTab }: TabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ name, label, icon, badge }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? colors.accent : colors.textSecondary;
        const selectTab = () => {
          emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigateToTab(route.key);
        };
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={selectTab}
          >
            <View aria-hidden>
              <SymbolView name={{ web: icon.android }} size={24} tintColor={color} />
            </View>
            <Text style={[styles.label, { color }]}>{label}</Text>
            {badge ? <Text style={styles.badge}>{badge}</Text> : null}
          </Pressable>
        );
      })}
    </View>
  );
}

/** As on iOS, the bar floats over the content and counts toward the bottom safe-area inset. */
export function TabNavigator({ tabs }: TabNavigatorProps) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: TAB_BAR_HEIGHT + TAB_BAR_MARGIN }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    left: 14,
    right: 14,
    bottom: TAB_BAR_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `${shadows.floating}, 0 0 0 0.5px ${colors.border}`,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  label: { fontSize: 10.5, lineHeight: 13, fontWeight: "600" },
  badge: {
    position: "absolute",
    top: 2,
    left: "56%",
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: 11,
    lineHeight: 17,
    fontWeight: "600",
    textAlign: "center",
  },
}));
