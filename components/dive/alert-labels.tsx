import BellRing from "lucide-react-native/icons/bell-ring";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { NumericText } from "@/components/ui/numeric-text";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useFormat } from "@/src/features/settings/use-format";
import { useDive } from "@/src/features/stores/stores-context";
import { useColors } from "@/src/theme/theme-context";
import { ALERT_COLORS } from "@/src/theme/tokens";
import type { Alert } from "@/src/types/jump";

const LABEL_DURATION_MS = 1500;
/** Two flashes a second, below the three that can trigger a seizure. */
const HALF_FLASH_MS = 250;
const FLASH_OPACITY = 0.8;
/** A longer name needs smaller type to stay on one line of a narrow screen. */
const MAX_LARGE_NAME_LENGTH = 14;

function AlertLabel({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatAltitudeWithUnit } = useFormat();
  const hideAlert = useDive((state) => state.hideAlert);
  const name = t(`alerts.${alert.kind}`);
  const altitude = formatAltitudeWithUnit(alert.altFt);
  const opacity = useSharedValue(1);
  useAnnouncement(`${name}, ${altitude}`);

  // A timer ends the label because Reduce Motion ends the animation at once.
  useEffect(() => {
    const flash = withTiming(FLASH_OPACITY, { duration: HALF_FLASH_MS });
    opacity.set(withRepeat(flash, LABEL_DURATION_MS / HALF_FLASH_MS, true));
    const timer = setTimeout(() => hideAlert(alert), LABEL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert, hideAlert, opacity]);

  const flashStyle = useAnimatedStyle(() => {
    "worklet";
    return { opacity: opacity.get() };
  });

  return (
    <Animated.View
      accessible
      role="alert"
      style={[styles.label, { backgroundColor: colors[ALERT_COLORS[alert.kind]] }, flashStyle]}
    >
      <Icon glyph={BellRing} color="primary-foreground" size={22} />
      <Text
        variant="section"
        color="primary-foreground"
        maxFontSizeMultiplier={1}
        className={
          name.length > MAX_LARGE_NAME_LENGTH
            ? "flex-1 text-[16px]"
            : "flex-1 text-[22px] leading-[28px]"
        }
      >
        {name}
      </Text>
      <NumericText fontSize={22} color="primary-foreground" maxFontSizeMultiplier={1}>
        {altitude}
      </NumericText>
    </Animated.View>
  );
}

/** The labels share the height that their parent leaves them. */
export function AlertLabels(): ReactElement[] {
  const visibleAlerts = useDive((state) => state.visibleAlerts);
  return visibleAlerts.map((alert) => <AlertLabel key={alert.kind} alert={alert} />);
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: 28,
    maxHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: 20,
  },
});
