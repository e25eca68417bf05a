import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { calculateChartLayout, findNearestPointIndex } from "@/utils/weights/chart-layout";
import type { GrowthPoint } from "@/utils/weights/growth";

import { GrowthPlot } from "./growth-plot";

const CHART_HEIGHT = 170;
const PLOT_INSETS = { left: 8, right: 44, top: 10, bottom: 26 };
const DATE_LABEL_WIDTH = 88;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A tap or a horizontal drag reads a point; a screen reader steps through them as a slider. */
export function GrowthChart({ entries }: { entries: GrowthPoint[] }) {
  const { t } = useTranslation();
  const { formatDate, formatGrams } = useFormatters();

  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const area = {
    left: PLOT_INSETS.left,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  };
  const maxDateTickCount = Math.max(2, Math.floor((area.right - area.left) / DATE_LABEL_WIDTH));
  const layout = calculateChartLayout(entries, area, maxDateTickCount);
  const selectedIndex = entries.findIndex(({ date }) => date === selectedDate);
  const selectedEntry = entries[selectedIndex];
  const spokenIndex = selectedEntry ? selectedIndex : entries.length - 1;
  const spokenEntry = entries[spokenIndex];

  function getEntryLabel({ date, grams, change }: GrowthPoint) {
    const dropFlag = change?.dropPercent && t("growth.dropFlag");
    return [formatDate(date), formatGrams(grams), dropFlag].filter(Boolean).join(", ");
  }

  function selectNearestPoint({ x }: { x: number }) {
    setSelectedDate(entries[findNearestPointIndex(layout.points, x)]?.date);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const entry = entries[spokenIndex + (nativeEvent.actionName === "increment" ? 1 : -1)];
    if (entry) setSelectedDate(entry.date);
  }

  const tap = useTapGesture({ runOnJS: true, onActivate: selectNearestPoint });
  const pan = usePanGesture({
    runOnJS: true,
    // Vertical drags belong to the page.
    activeOffsetX: [-6, 6],
    failOffsetY: [-10, 10],
    onUpdate: selectNearestPoint,
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="overline" color="textSecondary">
          {t("growth.title")}
        </Text>
        {selectedEntry && (
          <Text variant="caption" color="textSecondary">
            {`${formatDate(selectedEntry.date)}  `}
            <Text variant="numeric" color="text">
              {formatGrams(selectedEntry.grams)}
            </Text>
          </Text>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t("growth.chartLabel", { count: entries.length })}
          aria-valuemin={1}
          aria-valuemax={entries.length}
          aria-valuenow={spokenIndex + 1}
          aria-valuetext={spokenEntry && getEntryLabel(spokenEntry)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepSelection}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <GrowthPlot
              layout={layout}
              area={area}
              width={width}
              height={CHART_HEIGHT}
              selectedIndex={selectedIndex}
            />
          )}
        </View>
      </GestureDetector>
      {entries.length === 1 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("growth.singleEntryHint")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    minHeight: 22,
  },
  plot: { height: CHART_HEIGHT },
});
