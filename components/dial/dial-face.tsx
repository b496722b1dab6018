import { useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text as SvgText } from "react-native-svg";

import { convertFromFeet } from "@/lib/units";
import { useColors } from "@/src/theme/theme-context";
import { ALERT_COLORS, FONT_FAMILIES, THEME_COLORS } from "@/src/theme/tokens";
import type { Alert, Unit } from "@/src/types/jump";

import {
  createSectorPath,
  createTickPath,
  DIAL_SCALES,
  DIAL_VIEW_BOX,
  FACE_RADIUS,
  getPoint,
  listScaleValues,
  MARKER_RADIUS,
  NUMERAL_RADIUS,
  TICK_RING_RADIUS,
} from "./dial-geometry";

/** Half of Barlow's cap height, in em, which centres a numeral on its point. */
const BASELINE_OFFSET_EM = 0.35;

type Props = {
  unit: Unit;
  size: number;
  markers: Alert[];
  /** Adds the fine ticks and small print, which a thumbnail cannot show legibly. */
  isDetailed: boolean;
};

/** The static part of the dial. Android redraws a whole SVG on any change, so nothing here moves. */
export function DialFace({ unit, size, markers, isDetailed }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const gradientId = useId();
  const scale = DIAL_SCALES[unit];
  const markingColor = colors["dial-marking"];
  const tickStyles = isDetailed ? scale.tickStyles : scale.tickStyles.slice(0, 2);
  const numeralInterval = (isDetailed && scale.minorNumeralInterval) || 1000;

  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors["dial-bezel-top"]} />
          <Stop offset="1" stopColor={colors["dial-bezel-bottom"]} />
        </LinearGradient>
      </Defs>
      <Circle r={100} fill={`url(#${gradientId})`} />
      <Circle r={FACE_RADIUS + 0.6} fill={colors["dial-face"]} stroke="#05080D" strokeWidth={1.4} />
      <Path d={createSectorPath(0, scale.lowSectorEnd, scale)} fill={colors["dial-sector-low"]} />
      <Path
        d={createSectorPath(scale.lowSectorEnd, scale.cautionSectorEnd, scale)}
        fill={colors["dial-sector-caution"]}
      />
      <Circle r={TICK_RING_RADIUS} fill="none" stroke={markingColor} strokeWidth={1} />
      {tickStyles.map((style) => (
        <Path
          key={style.interval}
          d={createTickPath(style, scale)}
          stroke={markingColor}
          strokeWidth={style.width}
        />
      ))}
      {listScaleValues(numeralInterval, scale).map((value) => {
        const isMajor = value % 1000 === 0;
        const fontSize = isMajor ? 20 : 9.5;
        const { x, y } = getPoint(value, NUMERAL_RADIUS, scale);
        return (
          <SvgText
            key={value}
            x={x}
            y={y + fontSize * BASELINE_OFFSET_EM}
            fill={markingColor}
            fillOpacity={isMajor ? 1 : 0.8}
            fontFamily={FONT_FAMILIES.numeric}
            fontSize={fontSize}
            textAnchor="middle"
          >
            {String(isMajor ? value / 1000 : value % 1000)}
          </SvgText>
        );
      })}
      {isDetailed && (
        <>
          <SvgText
            y={31}
            fill={markingColor}
            fontFamily={FONT_FAMILIES.numeric}
            fontSize={8.5}
            textAnchor="middle"
          >
            {t(`dial.scale.${unit}`)}
          </SvgText>
          <SvgText
            y={40}
            fill={markingColor}
            fillOpacity={0.7}
            fontFamily={FONT_FAMILIES["inter-semibold"]}
            fontSize={5.2}
            letterSpacing={0.9}
            textAnchor="middle"
          >
            {t("dial.simulation")}
          </SvgText>
        </>
      )}
      {markers.map(({ kind, altFt }) => {
        const { x, y } = getPoint(convertFromFeet(altFt, unit), MARKER_RADIUS, scale);
        // The bezel is dark in both themes.
        return (
          <Circle key={kind} cx={x} cy={y} r={2.8} fill={THEME_COLORS.night[ALERT_COLORS[kind]]} />
        );
      })}
    </Svg>
  );
}
