import { XStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { FONT_FAMILY, FONT_SIZE, useColors } from "@/theme";

import { Text } from "../ui/Text";

const CHART_HEIGHT = 88;
const AXIS_WIDTH = 32;
const EDGE_SPACING = 6;
const MAX_MARKED_POINT_COUNT = 14;

export interface TrendPoint {
  label: string;
  /** From 0 to 100. */
  value: number;
}

/** An area chart of percentages. Shows nothing for fewer than two points. */
export function TrendChart({ label, points }: { label: string; points: TrendPoint[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) return null;

  const values = points.map(({ value }) => value);
  // The axis starts below the lowest value, since it cuts a marker that lies on it in half.
  const axisMinimum = Math.max(0, Math.ceil(Math.min(...values) / 10) * 10 - 10);
  const plotWidth = width - AXIS_WIDTH;
  const description =
    `${label}: from ${first.value} on ${first.label} to ${last.value} on ${last.label}. ` +
    `Lowest ${Math.min(...values)}, highest ${Math.max(...values)}.`;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ pointerEvents: "none" }}
    >
      <View style={{ height: CHART_HEIGHT + 20, overflow: "hidden" }}>
        {width > 0 && (
          <LineChart
            areaChart
            disableScroll
            data={values.map((value) => ({ value }))}
            width={plotWidth - EDGE_SPACING}
            height={CHART_HEIGHT}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            spacing={(plotWidth - 3 * EDGE_SPACING) / (points.length - 1)}
            yAxisOffset={axisMinimum}
            maxValue={100 - axisMinimum}
            noOfSections={2}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={{
              color: colors.secondary,
              fontFamily: FONT_FAMILY.regular,
              fontSize: FONT_SIZE.caption,
            }}
            xAxisColor={colors.border}
            rulesType="solid"
            rulesColor={colors.border}
            color={colors["primary-fill"]}
            hideDataPoints={points.length > MAX_MARKED_POINT_COUNT}
            dataPointsColor={colors["primary-fill"]}
            startFillColor={colors["primary-fill"]}
            endFillColor={colors["primary-fill"]}
            startOpacity={0.25}
            endOpacity={0.02}
          />
        )}
      </View>
      <XStack justifyContent="space-between" paddingLeft={AXIS_WIDTH}>
        <Text variant="caption" color="secondary">
          {first.label}
        </Text>
        <Text variant="caption" color="secondary">
          {last.label}
        </Text>
      </XStack>
    </View>
  );
}
