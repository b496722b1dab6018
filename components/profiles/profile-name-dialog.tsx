import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { AlertDialog } from "@/components/ui/alert-dialog";
import { InlineMessage } from "@/components/ui/inline-message";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/lib/class-names";
import {
  findNameError,
  getNameLength,
  MAX_NAME_LENGTH,
} from "@/src/features/profiles/profile-name";
import { useColors, useThemeName } from "@/src/theme/theme-context";

type Props = {
  title: string;
  initialName?: string;
  /** Resolves to whether the name was saved. If it was not, the dialog stays open with its text. */
  onSave(name: string): Promise<boolean>;
  onClose(): void;
};

export function ProfileNameDialog({
  title,
  initialName = "",
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavingRef = useRef(false);
  const error = findNameError(name);
  const visibleError = error === "blank" && !hasSubmitted ? null : error;

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (error || isSavingRef.current) return;
    isSavingRef.current = true;
    if (await onSave(name)) onClose();
    else isSavingRef.current = false;
  }

  return (
    <AlertDialog
      title={title}
      confirmAction={{ label: t("common.save"), onPress: submitName }}
      cancelAction={{ label: t("common.cancel"), onPress: onClose }}
      onDismiss={onClose}
    >
      <View className="gap-1.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="label" color="muted-foreground" className="shrink">
            {t("profiles.name")}
          </Text>
          <NumericText
            fontSize={14}
            color={error === "tooLong" ? "destructive" : "muted-foreground"}
          >
            {`${getNameLength(name)}/${MAX_NAME_LENGTH}`}
          </NumericText>
        </View>
        {/* Uncontrolled: the portal passes props one render late, which would move the caret. */}
        <TextInput
          aria-label={t("profiles.name")}
          autoFocus
          selectTextOnFocus
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="submit"
          keyboardAppearance={themeName === "night" ? "dark" : "light"}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          defaultValue={initialName}
          onChangeText={setName}
          onSubmitEditing={submitName}
          className={mergeClassNames(
            "min-h-12 rounded-tile border-2 bg-background px-3 py-2 font-inter-medium text-[16px] text-foreground",
            visibleError ? "border-destructive" : "border-primary",
          )}
          style={{ outlineStyle: "solid", outlineWidth: 0 }}
        />
        {visibleError && (
          <InlineMessage
            severity="error"
            message={t(`profiles.nameErrors.${visibleError}`, { maxLength: MAX_NAME_LENGTH })}
          />
        )}
      </View>
    </AlertDialog>
  );
}
