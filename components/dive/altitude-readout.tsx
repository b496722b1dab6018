import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";

import { NumericText } from "@/components/ui/numeric-text";
import { formatReadout } from "@/lib/format-number";
import { useFormat } from "@/src/features/settings/use-format";
import { createTrajectory, getAltitudeFt } from "@/src/features/simulation/trajectory";
import { useDive } from "@/src/features/stores/stores-context";
import { useColors } from "@/src/theme/theme-context";
import { FONT_FAMILIES } from "@/src/theme/tokens";
import type { JumpConfig } from "@/src/types/jump";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Advance widths in Barlow Semi Condensed with tabular digits. */
const DIGIT_WIDTH_EM = 0.5;
const SEPARATOR_WIDTH_EM = 0.23;
/** Five digits, a separator and a margin. The input has a fixed width because iOS clips otherwise. */
const INPUT_WIDTH_EM = 3;

type DigitsProps = { altFt: DerivedValue<number>; height: number };

function ReadoutDigits({ altFt, height }: DigitsProps): ReactElement {
  const colors = useColors();
  const { unit, language, unitSymbol } = useFormat();
  const fontSize = Math.floor(height / 1.2);

  const text = useDerivedValue(() => {
    "worklet";
    return formatReadout(altFt.get(), unit, language);
  });
  // When a value settles, Reanimated passes it through React, where TextInput reads defaultValue.
  const textProps = useAnimatedProps(() => {
    "worklet";
    return { text: text.get(), defaultValue: text.get() };
  });
  // The digits are right-aligned against the unit, so the row shifts to centre the pair.
  const centeringStyle = useAnimatedStyle(() => {
    "worklet";
    const { length } = text.get();
    const textWidthEm =
      length > 3 ? (length - 1) * DIGIT_WIDTH_EM + SEPARATOR_WIDTH_EM : length * DIGIT_WIDTH_EM;
    return { transform: [{ translateX: ((textWidthEm - INPUT_WIDTH_EM) * fontSize) / 2 }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.row, centeringStyle]}>
      <AnimatedTextInput
        testID="altitude-readout"
        editable={false}
        allowFontScaling={false}
        underlineColorAndroid="transparent"
        animatedProps={textProps}
        style={[
          styles.input,
          { color: colors.foreground, fontSize, height, width: INPUT_WIDTH_EM * fontSize },
        ]}
      />
      <View style={{ paddingBottom: fontSize * 0.14 }}>
        <NumericText
          fontSize={Math.round(fontSize * 0.3)}
          color="muted-foreground"
          maxFontSizeMultiplier={1}
        >
          {unitSymbol}
        </NumericText>
      </View>
    </Animated.View>
  );
}

type Props = DigitsProps & { config: JumpConfig };

/** The digits follow every frame. The screen reader's value follows whole seconds. */
export function AltitudeReadout({ config, altFt, height }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit, language, unitSymbol } = useFormat();
  const elapsedS = useDive((state) => state.elapsedS);
  const altitudeText = formatReadout(
    getAltitudeFt(createTrajectory(config), elapsedS),
    unit,
    language,
  );

  return (
    <View
      accessible
      aria-label={t("dive.altitude", { altitude: `${altitudeText} ${unitSymbol}` })}
      className="items-center"
    >
      <ReadoutDigits altFt={altFt} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 10, pointerEvents: "none" },
  input: {
    padding: 0,
    textAlign: "right",
    includeFontPadding: false,
    fontFamily: FONT_FAMILIES.numeric,
    fontVariant: ["tabular-nums"],
  },
});
