import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useColors } from "@/src/theme/theme-context";
import { FONT_FAMILIES, type ColorToken } from "@/src/theme/tokens";

import { CHART_WIDTH, type Plot } from "./chart-scale";

type AxisLabel = { value: number; text: string };

type FrameProps = {
  label: string;
  plot: Plot;
  xLabels: AxisLabel[];
  yLabels: AxisLabel[];
  children: ReactNode;
};

/** Draws the grid lines and axis labels under `children`, which are SVG elements. */
export function ChartFrame({ label, plot, xLabels, yLabels, children }: FrameProps): ReactElement {
  const colors = useColors();
  const font = {
    fill: colors["muted-foreground"],
    fontFamily: FONT_FAMILIES.numeric,
    fontSize: 12,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ aspectRatio: CHART_WIDTH / plot.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${plot.height}`}>
        {yLabels.map(({ value, text }) => {
          const y = plot.getY(value);
          return (
            <G key={value}>
              <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
              <SvgText {...font} x={plot.left - 8} y={y + 4} textAnchor="end">
                {text}
              </SvgText>
            </G>
          );
        })}
        {xLabels.map(({ value, text }) => (
          <SvgText
            key={value}
            {...font}
            x={plot.getX(value)}
            y={plot.height - 3}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
        {children}
      </Svg>
    </View>
  );
}

type MarkerProps = { x: number; y: number; color: ColorToken };

export function DotMarker({ x, y, color, radius }: MarkerProps & { radius: number }): ReactElement {
  const colors = useColors();
  return (
    <Circle cx={x} cy={y} r={radius} fill={colors[color]} stroke={colors.card} strokeWidth={1.5} />
  );
}

export function DiamondMarker({ x, y, color }: MarkerProps): ReactElement {
  const colors = useColors();
  return (
    <Path
      d={`M${x} ${y - 6} l6 6 l-6 6 l-6 -6 Z`}
      fill={colors.card}
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

/** Explains the diamond marker. */
export function ChartLegend({ color, label }: { color: ColorToken; label: string }): ReactElement {
  return (
    <View aria-hidden className="shrink flex-row items-center gap-1.5">
      <Svg width={16} height={16}>
        <DiamondMarker x={8} y={8} color={color} />
      </Svg>
      <Text variant="caption" color="muted-foreground" className="shrink">
        {label}
      </Text>
    </View>
  );
}
