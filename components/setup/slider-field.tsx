import Play from "lucide-react-native/icons/play";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { IconTile } from "@/components/ui/icon-tile";
import { InlineMessage } from "@/components/ui/inline-message";
import { NumericText } from "@/components/ui/numeric-text";
import { Slider } from "@/components/ui/slider";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/src/features/settings/use-format";
import { getSliderGrid, type SliderField as Field } from "@/src/features/setup/control-values";
import { useNumericField } from "@/src/features/setup/use-numeric-field";
import { findViolatedRule } from "@/src/features/setup/validation";
import { useAppStores, useConfig } from "@/src/features/stores/stores-context";
import { ALERT_COLORS } from "@/src/theme/tokens";
import type { AlertKind } from "@/src/types/jump";

import { FIELD_LABEL_KEYS } from "./field-labels";

function TonePreviewButton({ kind }: { kind: AlertKind }): ReactElement {
  const { t } = useTranslation();
  const { alertPlayer } = useAppStores();
  return (
    <Pressable
      role="button"
      aria-label={t("setup.previewTone", { name: t(`alerts.${kind}`) })}
      className="-ml-0.5 size-11 items-center justify-center active:opacity-60"
      onPress={() => alertPlayer.previewAlert(kind)}
    >
      <IconTile glyph={Play} color={ALERT_COLORS[kind]} size={40} glyphSize={18} />
    </Pressable>
  );
}

function LimitError({ limitField }: { limitField: "exitAltFt" | "openingFt" }): ReactElement {
  const { t } = useTranslation();
  const limit = useFormat().formatAltitudeWithUnit(useConfig((config) => config[limitField]));
  return (
    <View className="pb-2">
      <InlineMessage severity="error" message={t(`setup.mustBeBelow.${limitField}`, { limit })} />
    </View>
  );
}

type Props = {
  field: Field;
  /** Set for an alert's slider, which has a colour, a tone name and a preview button. */
  alertKind?: AlertKind;
  ref?: Ref<View>;
};

export function SliderField({ field, alertKind, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit, formatAltitude, formatRate, unitSymbol, rateSymbol } = useFormat();
  const { storedValue, value, setValue } = useNumericField(field);
  const grid = useConfig(useShallow((config) => getSliderGrid(field, unit, config.exitAltFt)));
  const violatedRule = useConfig((config) => findViolatedRule(config, field));
  const label = t(FIELD_LABEL_KEYS[field]);
  const isRate = field === "canopyRateFps";
  const number = isRate ? formatRate(storedValue) : formatAltitude(storedValue);
  const symbol = isRate ? rateSymbol : unitSymbol;

  return (
    <View ref={ref} collapsable={false} className="px-3.5 pb-1.5 pt-3">
      <View className="flex-row items-center gap-2">
        {alertKind && <TonePreviewButton kind={alertKind} />}
        <View className="flex-1">
          {alertKind && (
            <Text variant="strong" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          )}
          <View className="-mt-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
            {alertKind ? (
              <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={1.4}>
                {t(`tones.${alertKind}`)}
              </Text>
            ) : (
              <Text variant="strong">{label}</Text>
            )}
            <NumericText
              fontSize={22}
              unitSymbol={symbol}
              color={violatedRule ? "destructive" : "foreground"}
            >
              {number}
            </NumericText>
          </View>
        </View>
      </View>
      <Slider
        label={label}
        gestureId={field}
        color={alertKind ? ALERT_COLORS[alertKind] : "primary"}
        value={value}
        valueText={`${number}\u00A0${symbol}`}
        grid={grid}
        onChange={setValue}
      />
      {violatedRule && <LimitError limitField={violatedRule.limitField} />}
    </View>
  );
}
