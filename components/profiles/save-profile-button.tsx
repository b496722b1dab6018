import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { findViolatedRule } from "@/src/features/setup/validation";
import { useConfig } from "@/src/features/stores/stores-context";

type Props = { appearance: "chip" | "button"; onPress(): void };

export function SaveProfileButton({ appearance, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isSetupInvalid = useConfig((config) => findViolatedRule(config) !== undefined);
  const props = {
    label: t("profiles.saveAs"),
    glyph: BookmarkPlus,
    disabled: isSetupInvalid,
    onPress,
  };
  return appearance === "chip" ? <Chip {...props} /> : <Button variant="outline" {...props} />;
}
