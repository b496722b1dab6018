import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useStore } from "zustand";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useScreenInsets } from "@/components/ui/screen";
import { SEVERITY_STYLES } from "@/components/ui/severity";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useAppStores } from "@/src/features/stores/stores-context";
import { useColors } from "@/src/theme/theme-context";

function NoticeCard(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const notice = useStore(useAppStores().notices, (state) => state.notice);
  const message = notice && t(`notices.${notice.key}`);
  useAnnouncement(message);
  if (!notice) return null;
  const { glyph, color } = SEVERITY_STYLES[notice.severity];

  return (
    // A toast never takes a touch from the control under it.
    <View className="w-full px-4" style={{ pointerEvents: "none" }}>
      <Card
        className="flex-row items-center gap-3 py-3"
        style={{ borderColor: colors[color], boxShadow: "0 6px 20px rgba(3, 7, 14, 0.25)" }}
      >
        <Icon glyph={glyph} color={color} />
        <Text className="flex-1" maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
      </Card>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: ({ isVisible }) => isVisible && <NoticeCard /> };

/** Mounted once. It shows each notice in the toast that was mounted last: its own, or a modal's. */
export function RootToastHost(): ReactElement {
  const { top } = useScreenInsets();
  const { notice, clearNotice } = useStore(useAppStores().notices);

  useEffect(() => {
    if (notice) Toast.show({ onHide: clearNotice });
  }, [clearNotice, notice]);

  return <Toast type="notice" config={TOAST_CONFIG} topOffset={top} />;
}

/** The toast of a native modal, which on iOS covers the root toast. */
export function ModalToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const { repeatNotice } = useAppStores().notices.getState();
  // On unmount, the root toast takes over a notice that is still showing.
  useEffect(() => repeatNotice, [repeatNotice]);
  return (
    <Toast type="notice" config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />
  );
}
