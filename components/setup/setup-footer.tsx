import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ProfileChips, type ProfileActions } from "@/components/profiles/profile-chips";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { SEVERITY_STYLES } from "@/components/ui/severity";
import { Text } from "@/components/ui/text";
import type { SliderField } from "@/src/features/setup/control-values";
import { findViolatedRule } from "@/src/features/setup/validation";
import { useConfig } from "@/src/features/stores/stores-context";

import { SurpriseField } from "./choice-fields";
import { FIELD_LABEL_KEYS } from "./field-labels";

type Props = {
  isCompact: boolean;
  profileActions: ProfileActions;
  onStart(): void;
  onShowField(field: SliderField): void;
};

export function SetupFooter({
  isCompact,
  profileActions,
  onStart,
  onShowField,
}: Props): ReactElement {
  const { t } = useTranslation();
  const invalidField = useConfig((config) => findViolatedRule(config)?.field);

  return (
    <View className="border-t border-border px-4">
      {!isCompact && (
        <>
          <SurpriseField className="min-h-11 px-0" />
          <View className="-mx-4">
            <ProfileChips actions={profileActions} isInFooter />
          </View>
        </>
      )}
      {invalidField && (
        <Pressable
          role="button"
          className="-mb-1.5 min-h-11 flex-row items-center justify-center gap-1.5 active:opacity-70"
          onPress={() => onShowField(invalidField)}
        >
          <Icon {...SEVERITY_STYLES.error} size={16} />
          <Text
            variant="label"
            color="destructive"
            maxFontSizeMultiplier={1.5}
            className="shrink underline"
          >
            {t("setup.startBlocked", { name: t(FIELD_LABEL_KEYS[invalidField]) })}
          </Text>
        </Pressable>
      )}
      <Button
        label={t("setup.start")}
        glyph={Play}
        className="mt-1.5"
        disabled={invalidField !== undefined}
        onPress={onStart}
      />
    </View>
  );
}
