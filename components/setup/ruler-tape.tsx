import type { ReactElement } from "react";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { formatNumber } from "@/lib/format-number";
import type { Grid } from "@/lib/grid";
import { useSettings } from "@/src/features/stores/stores-context";
import { useColors } from "@/src/theme/theme-context";
import { FONT_FAMILIES } from "@/src/theme/tokens";

export const RULER_WIDTH = 66;
/** The distance between two grid values. */
export const STEP_HEIGHT = 11;
const STEPS_PER_SEGMENT = 10;
const SEGMENT_HEIGHT = STEP_HEIGHT * STEPS_PER_SEGMENT;
/** From a segment's top edge to its numbered tick. No tick lies on an edge. */
const NUMBERED_TICK_Y = 4.5 * STEP_HEIGHT;

type SegmentProps = { numberedValue: number; grid: Grid };

function TapeSegment({ numberedValue, grid }: SegmentProps): ReactElement {
  const colors = useColors();
  const language = useSettings((settings) => settings.language);

  const tickPath = [-4, -3, -2, -1, 1, 2, 3, 4, 5]
    .filter((offset) => {
      const value = numberedValue - offset * grid.step;
      return value >= grid.min && value <= grid.max;
    })
    .map(
      (offset) =>
        `M${RULER_WIDTH} ${NUMBERED_TICK_Y + offset * STEP_HEIGHT} h${offset === 5 ? -15 : -9}`,
    )
    .join(" ");

  return (
    <Svg
      width={RULER_WIDTH}
      height={SEGMENT_HEIGHT}
      style={{ position: "absolute", top: getTapeY(numberedValue, grid) - NUMBERED_TICK_Y }}
    >
      <Path d={tickPath} stroke={colors["muted-foreground"]} strokeOpacity={0.6} />

      <Path
        d={`M${RULER_WIDTH} ${NUMBERED_TICK_Y} h-19`}
        stroke={colors.foreground}
        strokeWidth={2}
      />
      <SvgText
        x={RULER_WIDTH - 23}
        y={NUMBERED_TICK_Y + 4.5}
        fill={colors.foreground}
        fontFamily={FONT_FAMILIES.numeric}
        fontSize={13}
        textAnchor="end"
      >
        {formatNumber(numberedValue, language)}
      </SvgText>
    </Svg>
  );
}

/** Returns the distance of `value` below grid.max, which is the tape's origin. */
export function getTapeY(value: number, grid: Grid): number {
  "worklet";
  return ((grid.max - value) / grid.step) * STEP_HEIGHT;
}

/** The whole scale, in segments, because one SVG of this height can exceed Android's texture limit. */
export function RulerTape({ grid }: { grid: Grid }): ReactElement[] {
  const interval = grid.step * STEPS_PER_SEGMENT;
  const firstIndex = Math.round(grid.min / interval);
  const segmentCount = Math.round(grid.max / interval) - firstIndex + 1;
  return Array.from({ length: segmentCount }, (_, index) => (
    <TapeSegment key={index} numberedValue={(firstIndex + index) * interval} grid={grid} />
  ));
}
