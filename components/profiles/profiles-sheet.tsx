import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Card, Divider, RowGroup } from "@/components/ui/card";
import { DeleteDialog } from "@/components/ui/delete-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { getLocalDate } from "@/lib/local-date";
import { useAppStores, useProfiles } from "@/src/features/stores/stores-context";
import type { Profile } from "@/src/types/profile";

import { ProfileNameDialog } from "./profile-name-dialog";
import { ProfileRow } from "./profile-row";
import { SaveProfileButton } from "./save-profile-button";

type OpenDialog = { action: "menu" | "rename" | "delete"; profile: Profile };

type Props = { onSaveProfile(): void; onClose(): void };

export function ProfilesSheet({ onSaveProfile, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { services } = useAppStores();
  const { profiles, loadProfile, renameProfile, removeProfile } = useProfiles((state) => state);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const today = getLocalDate(services.getCurrentTime());

  return (
    <>
      <Sheet title={t("profiles.title")} onClose={onClose}>
        {profiles.length === 0 ? (
          <EmptyState glyph={BookmarkPlus} title={t("profiles.empty")} />
        ) : (
          <Card className="shrink overflow-hidden p-0">
            <FlatList
              data={profiles}
              ItemSeparatorComponent={Divider}
              renderItem={({ item: profile }) => (
                <ProfileRow
                  profile={profile}
                  today={today}
                  onLoad={() => {
                    loadProfile(profile);
                    onClose();
                  }}
                  onOpenMenu={() => setDialog({ action: "menu", profile })}
                  onRename={() => setDialog({ action: "rename", profile })}
                  onDelete={() => setDialog({ action: "delete", profile })}
                />
              )}
            />
          </Card>
        )}
        <View className="pt-4">
          <SaveProfileButton appearance="button" onPress={onSaveProfile} />
        </View>
      </Sheet>
      {dialog?.action === "menu" && (
        <Sheet title={dialog.profile.name} onClose={() => setDialog(null)}>
          <RowGroup>
            <ListRow
              label={t("profiles.rename")}
              glyph={Pencil}
              onPress={() => setDialog({ ...dialog, action: "rename" })}
            />
            <ListRow
              label={t("common.delete")}
              glyph={Trash}
              color="destructive"
              onPress={() => setDialog({ ...dialog, action: "delete" })}
            />
          </RowGroup>
        </Sheet>
      )}
      {dialog?.action === "rename" && (
        <ProfileNameDialog
          title={t("profiles.renameTitle")}
          initialName={dialog.profile.name}
          onSave={(name) => renameProfile(dialog.profile, name)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.action === "delete" && (
        <DeleteDialog
          title={t("profiles.deleteTitle", { name: dialog.profile.name })}
          description={t("profiles.deleteBody")}
          onDelete={() => removeProfile(dialog.profile)}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
