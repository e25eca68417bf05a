import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { Text, type TextProps } from "@/components/ui/text";
import { radii } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import type { ChartLayout, PlotArea } from "@/utils/weights/chart-layout";
import type { GrowthPoint } from "@/utils/weights/growth";

/** Above these counts, markers and labels would cover the curve. */
const MAX_MARKER_COUNT = 30;
const MAX_DROP_LABEL_COUNT = 3;
/** Up to this span the time axis names days, and beyond it months. */
const MAX_DAY_LABEL_SPAN_DAYS = 150;
const DATE_LABEL_WIDTH = 84;
const DROP_LABEL_WIDTH = 46;

type GrowthPlotProps = {
  layout: ChartLayout<GrowthPoint>;
  area: PlotArea;
  width: number;
  height: number;
  selectedIndex: number;
};

/** Labels keep their size: the plot has a fixed height, and the list below it scales instead. */
function PlotLabel({ style, ...props }: TextProps) {
  return (
    <Text
      variant="footnote"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[styles.label, style]}
    />
  );
}

function PlotLabels({ layout, area }: Pick<GrowthPlotProps, "layout" | "area">) {
  const { colors } = useTheme();
  const { formatMonthYear, formatShortDate, formatPercent } = useFormatters();
  const { points, gramsTicks, dateTicks, dayCount } = layout;
  const drops = points.flatMap(({ x, y, entry: { date, change } }) =>
    change?.dropPercent ? [{ x, y, date, dropPercent: change.dropPercent }] : [],
  );
  const clampLeft = (x: number, labelWidth: number) =>
    Math.min(Math.max(x - labelWidth / 2, 0), area.right + area.left - labelWidth);

  return (
    <>
      {gramsTicks.map(({ y, grams }) => (
        <PlotLabel key={grams} style={{ right: 0, top: y - 8 }}>{`${grams} g`}</PlotLabel>
      ))}
      {dateTicks.map(({ x, date }, index) => {
        const edge = index === 0 ? "left" : "right";
        const isAtEdge = dateTicks.length > 1 && (index === 0 || index === dateTicks.length - 1);
        return (
          <PlotLabel
            key={index}
            align={isAtEdge ? edge : "center"}
            style={{ left: clampLeft(x, DATE_LABEL_WIDTH), bottom: 0, width: DATE_LABEL_WIDTH }}
          >
            {dayCount > MAX_DAY_LABEL_SPAN_DAYS
              ? formatMonthYear(date)
              : formatShortDate(date, date)}
          </PlotLabel>
        );
      })}
      {drops.slice(-MAX_DROP_LABEL_COUNT).map(({ x, y, date, dropPercent }) => (
        <PlotLabel
          key={date}
          color="danger"
          weight="semibold"
          align="center"
          style={[
            styles.dropLabel,
            {
              left: clampLeft(x, DROP_LABEL_WIDTH),
              top: y + 32 < area.bottom ? y + 10 : y - 32,
              backgroundColor: colors.dangerSurface,
            },
          ]}
        >
          {formatPercent(-dropPercent / 100, 0)}
        </PlotLabel>
      ))}
    </>
  );
}

export function GrowthPlot({ layout, area, width, height, selectedIndex }: GrowthPlotProps) {
  const { colors } = useTheme();
  const { points, gramsTicks } = layout;
  const selected = points[selectedIndex];
  const curve = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  const markers = points.filter(
    ({ entry }) => points.length <= MAX_MARKER_COUNT || entry.change?.dropPercent,
  );

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={height}>
        {gramsTicks.map(({ y, grams }) => (
          <Line
            key={grams}
            x1={0}
            x2={area.right + area.left}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        ))}
        {points.length > 1 && (
          <Path d={`${curve}V${area.bottom}H${area.left}Z`} fill={colors.accent} opacity={0.12} />
        )}
        <Path
          d={curve}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {selected && (
          <>
            <Line
              x1={selected.x}
              x2={selected.x}
              y1={area.top}
              y2={area.bottom}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
            <Circle cx={selected.x} cy={selected.y} r={6.5} fill={colors.accent} />
          </>
        )}
        {markers.map(({ x, y, entry }) => {
          const isDrop = Boolean(entry.change?.dropPercent);
          return (
            <Circle
              key={entry.date}
              cx={x}
              cy={y}
              r={isDrop ? 4 : 3}
              fill={isDrop ? colors.danger : colors.surface}
              stroke={isDrop ? colors.danger : colors.accent}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
      <PlotLabels layout={layout} area={area} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: "none" },
  label: { position: "absolute", fontSize: 12, lineHeight: 16 },
  dropLabel: {
    width: DROP_LABEL_WIDTH,
    paddingVertical: 3,
    borderRadius: radii.small,
    overflow: "hidden",
  },
});
