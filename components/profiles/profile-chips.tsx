import Check from "lucide-react-native/icons/check";
import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { shallow } from "zustand/shallow";

import { Chip } from "@/components/ui/chip";
import { useConfig, useProfiles } from "@/src/features/stores/stores-context";

import { SaveProfileButton } from "./save-profile-button";

export type ProfileActions = { openSheet(): void; openSaveDialog(): void };

function ProfileChip({ id }: { id: string }): ReactElement | null {
  const profile = useProfiles((state) => state.profiles.find((candidate) => candidate.id === id));
  const loadProfile = useProfiles((state) => state.loadProfile);
  const isSelected = useConfig((config) => shallow(config, profile?.config));
  if (!profile) return null;
  return (
    <Chip
      label={profile.name}
      glyph={isSelected ? Check : undefined}
      isSelected={isSelected}
      onPress={() => loadProfile(profile)}
    />
  );
}

type Props = { actions: ProfileActions; isInFooter?: boolean };

/** The row of recent profiles. In the footer it is wide enough to hold the save control as well. */
export function ProfileChips({ actions, isInFooter = false }: Props): ReactElement {
  const { t } = useTranslation();
  const chipIds = useProfiles((state) => state.chipIds);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName={isInFooter ? "gap-1.5 px-4" : "gap-1.5"}
    >
      {/* With the label hidden, the most recent profile's chip is on screen in every language. */}
      <Chip
        label={t("profiles.title")}
        glyph={List}
        isLabelHidden={chipIds.length > 0}
        onPress={actions.openSheet}
      />
      {isInFooter && <SaveProfileButton appearance="chip" onPress={actions.openSaveDialog} />}
      {chipIds.map((id) => (
        <ProfileChip key={id} id={id} />
      ))}
    </ScrollView>
  );
}
