import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ProfileChips, type ProfileActions } from "@/components/profiles/profile-chips";
import { SaveProfileButton } from "@/components/profiles/save-profile-button";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { InlineMessage } from "@/components/ui/inline-message";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Section } from "@/components/ui/section";
import type { SliderField as Field } from "@/src/features/setup/control-values";
import { DEFAULT_CONFIG } from "@/src/features/setup/default-config";
import { hasOrderWarning } from "@/src/features/setup/validation";
import { useAppStores, useConfig } from "@/src/features/stores/stores-context";
import { ALERT_KINDS } from "@/src/types/jump";

import { PositionField, PracticeModeField, SurpriseField } from "./choice-fields";
import { ExitCard } from "./exit-card";
import { SliderField } from "./slider-field";

export type SetupFormHandle = { scrollToField(field: Field): void };

function OrderWarning(): ReactElement | null {
  const { t } = useTranslation();
  return useConfig(hasOrderWarning) ? (
    <InlineMessage severity="warning" message={t("setup.orderWarning")} />
  ) : null;
}

type Props = {
  /** Moves Surprise and the profile controls from the footer into the form. */
  isCompact: boolean;
  profileActions: ProfileActions;
  ref: Ref<SetupFormHandle>;
};

export function SetupForm({ isCompact, profileActions, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { updateConfig } = useAppStores().settings.getState();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<Field, View | null>());

  useImperativeHandle(ref, () => ({
    scrollToField(field) {
      if (!contentRef.current) return;
      fieldViewsRef.current
        .get(field)
        ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    },
  }));

  function registerField(field: Field, view: View | null): void {
    fieldViewsRef.current.set(field, view);
  }

  return (
    <ScrollView ref={scrollViewRef} showsVerticalScrollIndicator={false}>
      <View ref={contentRef} collapsable={false} className="gap-3 pb-3 pl-4 pr-2.5">
        <ScreenTitle title={t("tabs.Setup")} />
        <ExitCard />
        {isCompact && <ProfileChips actions={profileActions} />}
        <PositionField />
        <Section title={t("setup.alerts")} note={t("setup.alertsNote")}>
          <RowGroup>
            {ALERT_KINDS.map((kind) => (
              <SliderField
                key={kind}
                ref={(view) => registerField(`${kind}Ft`, view)}
                field={`${kind}Ft`}
                alertKind={kind}
              />
            ))}
          </RowGroup>
          <OrderWarning />
        </Section>
        <Section title={t("setup.canopy")}>
          <RowGroup>
            <SliderField ref={(view) => registerField("openingFt", view)} field="openingFt" />
            <SliderField field="canopyRateFps" />
          </RowGroup>
        </Section>
        <PracticeModeField />
        {isCompact && (
          <>
            <RowGroup>
              <SurpriseField />
            </RowGroup>
            <SaveProfileButton appearance="button" onPress={profileActions.openSaveDialog} />
          </>
        )}
        <Button
          label={t("setup.reset")}
          glyph={RotateCcw}
          variant="ghost"
          size="small"
          onPress={() => updateConfig(DEFAULT_CONFIG)}
        />
      </View>
    </ScrollView>
  );
}
