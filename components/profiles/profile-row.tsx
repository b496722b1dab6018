import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { POSITION_PICTOGRAMS } from "@/components/setup/position-pictograms";
import { Icon, type Glyph } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/lib/class-names";
import { getLocalDate } from "@/lib/local-date";
import { useFormat } from "@/src/features/settings/use-format";
import type { Profile } from "@/src/types/profile";

type ActionProps = { label: string; glyph: Glyph; className: string; onPress(): void };

function SwipeAction({ label, glyph, className, onPress }: ActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        "min-w-[76px] items-center justify-center gap-1 px-2 active:opacity-70",
        className,
      )}
      onPress={onPress}
    >
      <Icon glyph={glyph} color="primary-foreground" size={18} />
      <Text variant="label" color="primary-foreground" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

type Props = {
  profile: Profile;
  today: string;
  onLoad(): void;
  onOpenMenu(): void;
  onRename(): void;
  onDelete(): void;
};

export function ProfileRow({
  profile,
  today,
  onLoad,
  onOpenMenu,
  onRename,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAltitudeWithUnit, formatDay } = useFormat();
  const swipeableRef = useRef<SwipeableMethods>(null);

  const { exitAltFt, position, practiceMode } = profile.config;
  const details = [
    formatAltitudeWithUnit(exitAltFt),
    t(`positions.${position}`),
    t(`modes.${practiceMode}`),
  ];
  const lastUsedDay = formatDay(getLocalDate(new Date(profile.lastUsedAt)), today);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}

      renderRightActions={() => (
        // Screen readers reach the same actions through the menu button.
        <View aria-hidden className="flex-row">
          <SwipeAction
            label={t("profiles.rename")}
            glyph={Pencil}
            className="bg-primary"
            onPress={() => runAction(onRename)}
          />
          <SwipeAction
            label={t("common.delete")}
            glyph={Trash}
            className="bg-destructive"
            onPress={() => runAction(onDelete)}
          />
        </View>
      )}
    >
      <View className="flex-row items-center bg-card pr-1">
        <Pressable
          role="button"
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-70"
          onPress={onLoad}
        >
          <IconTile glyph={POSITION_PICTOGRAMS[position]} glyphSize={32} />
          <View className="flex-1">
            <Text variant="strong">{profile.name}</Text>
            <Text variant="caption" color="muted-foreground">
              {details.join(" · ")}
            </Text>
            <Text variant="caption" color="muted-foreground">
              {t("profiles.lastUsed", { day: lastUsedDay })}
            </Text>
          </View>
        </Pressable>
        <IconButton
          label={t("profiles.actions", { name: profile.name })}
          glyph={Ellipsis}
          color="muted-foreground"
          onPress={onOpenMenu}
        />
      </View>
    </Swipeable>
  );
}
