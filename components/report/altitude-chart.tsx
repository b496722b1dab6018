import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { G, Line, Polygon, Polyline } from "react-native-svg";

import { formatNumber } from "@/lib/format-number";
import { convertFromFeet } from "@/lib/units";
import { useFormat } from "@/src/features/settings/use-format";
import { createTrajectory, getAltitudeFt } from "@/src/features/simulation/trajectory";
import { useColors } from "@/src/theme/theme-context";
import { ALERT_COLORS, PHASE_COLORS } from "@/src/theme/tokens";
import type { DiveLog } from "@/src/types/dive-log";
import { FLIGHT_PHASES } from "@/src/types/jump";

import { ChartFrame, DiamondMarker, DotMarker } from "./chart";
import { createAxis, createPlot } from "./chart-scale";

const CHART_HEIGHT = 190;
const ALTITUDE_STEPS = [250, 500, 1000, 2000, 5000, 10_000];
const TIME_STEPS_S = [10, 15, 30, 60, 120, 180];
const SAMPLES_PER_PHASE = 8;
/** A tap's marker sits beside the curve, where its alert's marker cannot cover it. */
const TAP_MARKER_OFFSET = 22;

/** Plots the flown part of `dive` by phase, and the rest of an aborted dive as a dashed line. */
export function AltitudeChart({ dive }: { dive: DiveLog }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { unit, language, formatAltitudeWithUnit, formatClock } = useFormat();
  const trajectory = createTrajectory(dive.config);
  const altitudeAxis = createAxis(
    Math.round(convertFromFeet(dive.config.exitAltFt, unit)),
    ALTITUDE_STEPS,
    5,
  );
  const timeTicksS = createAxis(trajectory.landedAtS, TIME_STEPS_S, 5).ticks.filter(
    (timeS) => timeS <= trajectory.landedAtS,
  );
  const plot = createPlot(trajectory.landedAtS, altitudeAxis.max, CHART_HEIGHT);

  function getY(timeS: number): number {
    return plot.getY(convertFromFeet(getAltitudeFt(trajectory, timeS), unit));
  }

  function createCurve(startS: number, endS: number): string {
    return Array.from({ length: SAMPLES_PER_PHASE + 1 }, (_, index) => {
      const timeS = startS + ((endS - startS) * index) / SAMPLES_PER_PHASE;
      return `${plot.getX(timeS)},${getY(timeS)}`;
    }).join(" ");
  }

  return (
    <ChartFrame
      label={t("report.chart", {
        start: formatAltitudeWithUnit(dive.config.exitAltFt),
        end: formatAltitudeWithUnit(getAltitudeFt(trajectory, dive.durationS)),
        duration: formatClock(dive.durationS),
      })}
      plot={plot}
      xLabels={timeTicksS.map((value) => ({ value, text: formatClock(value) }))}
      yLabels={altitudeAxis.ticks.map((value) => ({ value, text: formatNumber(value, language) }))}
    >
      {FLIGHT_PHASES.map((phase) => {
        const { startS, durationS } = trajectory[phase];
        const flownEndS = startS + dive.phaseDurations[phase];
        const flownCurve = createCurve(startS, flownEndS);
        const baseline = `${plot.getX(flownEndS)},${plot.getY(0)} ${plot.getX(startS)},${plot.getY(0)}`;
        const color = colors[PHASE_COLORS[phase]];
        return (
          <G key={phase} fill="none" strokeLinecap="round">
            {dive.status === "aborted" && dive.phaseDurations[phase] < durationS && (
              <Polyline
                points={createCurve(flownEndS, startS + durationS)}
                stroke={colors["muted-foreground"]}
                strokeWidth={1.5}
                strokeDasharray="2 5"
              />
            )}
            {flownEndS > startS && (
              <>
                <Polygon points={`${flownCurve} ${baseline}`} fill={color} fillOpacity={0.13} />
                <Polyline points={flownCurve} stroke={color} strokeWidth={2.5} />
              </>
            )}
          </G>
        );
      })}
      {dive.taps.map(({ kind, atS }) => {
        const x = plot.getX(atS);
        const y = getY(atS);
        const markerX = x + (x + TAP_MARKER_OFFSET < plot.right ? 1 : -1) * TAP_MARKER_OFFSET;
        return (
          <G key={kind} testID={`chart-tap-${kind}`}>
            <Line
              x1={x}
              x2={markerX}
              y1={y}
              y2={y}
              stroke={colors[ALERT_COLORS[kind]]}
              strokeWidth={1.5}
            />
            <DiamondMarker x={markerX} y={y} color={ALERT_COLORS[kind]} />
          </G>
        );
      })}
      {dive.alertsFired.map(({ kind, atS }) => (
        <DotMarker
          key={kind}
          x={plot.getX(atS)}
          y={getY(atS)}
          radius={4.5}
          color={ALERT_COLORS[kind]}
        />
      ))}
    </ChartFrame>
  );
}
