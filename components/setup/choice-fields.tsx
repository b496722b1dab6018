import Dices from "lucide-react-native/icons/dices";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useAppStores, useConfig } from "@/src/features/stores/stores-context";
import { BODY_POSITIONS, PRACTICE_MODES } from "@/src/types/jump";

import { POSITION_PICTOGRAMS } from "./position-pictograms";

export function PositionField(): ReactElement {
  const { t } = useTranslation();
  const { updateConfig } = useAppStores().settings.getState();
  const currentPosition = useConfig((config) => config.position);
  return (
    <Section title={t("setup.bodyPosition")}>
      <SegmentedControl
        label={t("setup.bodyPosition")}
        options={BODY_POSITIONS.map((value) => ({
          value,
          label: t(`positions.${value}`),
          glyph: POSITION_PICTOGRAMS[value],
        }))}
        value={currentPosition}
        onChange={(position) => updateConfig({ position })}
      />
    </Section>
  );
}

export function PracticeModeField(): ReactElement {
  const { t } = useTranslation();
  const { updateConfig } = useAppStores().settings.getState();
  const currentMode = useConfig((config) => config.practiceMode);
  return (
    <Section title={t("setup.practiceMode")}>
      <SegmentedControl
        label={t("setup.practiceMode")}
        options={PRACTICE_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={currentMode}
        onChange={(practiceMode) => updateConfig({ practiceMode })}
      />
      <Text variant="caption" color="muted-foreground">
        {t(`modeDescriptions.${currentMode}`)}
      </Text>
    </Section>
  );
}

export function SurpriseField({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const { updateConfig } = useAppStores().settings.getState();
  const isOn = useConfig((config) => config.surprise);
  return (
    <SwitchRow
      label={t("setup.surprise")}
      glyph={Dices}
      className={className}
      isOn={isOn}
      onChange={(surprise) => updateConfig({ surprise })}
    />
  );
}
