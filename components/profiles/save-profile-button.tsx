import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { findViolatedRule } from "@/src/features/setup/validation";
import { useConfig, useProfiles } from "@/src/features/stores/stores-context";

import { ProfileNameDialog } from "./profile-name-dialog";

/** Saves the current setup under a name that it asks for. */
export function SaveProfileButton({ appearance }: { appearance: "chip" | "button" }): ReactElement {
  const { t } = useTranslation();
  const createProfile = useProfiles((state) => state.createProfile);
  const isSetupInvalid = useConfig((config) => findViolatedRule(config) !== undefined);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t("profiles.saveAs");
  const controlProps = {
    label,
    glyph: BookmarkPlus,
    disabled: isSetupInvalid,
    onPress: () => setIsDialogOpen(true),
  };

  return (
    <>
      {appearance === "chip" ? (
        <Chip {...controlProps} />
      ) : (
        <Button variant="outline" {...controlProps} />
      )}
      {isDialogOpen && (
        <ProfileNameDialog
          title={label}
          onSave={createProfile}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
