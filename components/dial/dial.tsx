import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDerivedValue, withTiming, type DerivedValue } from "react-native-reanimated";

import { useSettings } from "@/src/features/stores/stores-context";
import type { Alert } from "@/src/types/jump";

import { DialFace } from "./dial-face";
import { DialNeedle } from "./dial-needle";
import { RevolutionBadge } from "./revolution-badge";

const MIN_DETAILED_SIZE = 160;
/** The highest exit altitude is below three revolutions on either scale. */
const REVOLUTION_COUNTS = [1, 2];
const NO_MARKERS: Alert[] = [];

type Props = { altFt: DerivedValue<number>; size: number; markers?: Alert[] };

/** The altimeter. It follows `altFt` on the UI thread, without rendering. */
export function Dial({ altFt, size, markers = NO_MARKERS }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useSettings((settings) => settings.unit);
  const isDetailed = size >= MIN_DETAILED_SIZE;

  return (
    <View accessible role="img" aria-label={t(`dial.label.${unit}`)}>
      <View aria-hidden style={{ width: size, height: size }}>
        <DialFace unit={unit} size={size} markers={markers} isDetailed={isDetailed} />
        {isDetailed &&
          REVOLUTION_COUNTS.map((count) => (
            <RevolutionBadge key={count} altFt={altFt} revolutionCount={count} dialSize={size} />
          ))}
        <DialNeedle altFt={altFt} unit={unit} size={size} />
      </View>
    </View>
  );
}

/** A dial outside a dive. Its needle eases to each new `altFt`. */
export function StaticDial({ altFt, size }: { altFt: number; size: number }): ReactElement {
  const easedAltFt = useDerivedValue(() => {
    "worklet";
    return withTiming(altFt, { duration: 120 });
  });
  return <Dial altFt={easedAltFt} size={size} />;
}
