import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Gauge from "lucide-react-native/icons/gauge";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/lib/class-names";
import { useBanner } from "@/src/features/ads/use-banner";
import type { TabName } from "@/src/types/routes";

const TAB_GLYPHS: Record<TabName, Glyph> = { Setup: Gauge, Log: NotebookText, Settings };

/** The floating tab bar and, under it, the banner of the focused tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const focusedName = state.routeNames[state.index] as TabName;
  const { Banner } = useBanner(focusedName);

  return (
    <View
      className="gap-2 bg-background px-4 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View
        role="tablist"
        className="flex-row rounded-panel border border-border bg-card"
        style={{ boxShadow: "0 4px 14px rgba(3, 7, 14, 0.1)" }}
      >
        {state.routes.map((route) => {
          const name = route.name as TabName;
          const isFocused = name === focusedName;
          const color = isFocused ? "primary" : "muted-foreground";
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              className="flex-1 items-center gap-0.5 py-1.5 active:opacity-70"
              onPress={() => {
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <View
                className={mergeClassNames(
                  "h-8 w-12 items-center justify-center rounded-full",
                  isFocused && "bg-primary/10",
                )}
              >
                <Icon glyph={TAB_GLYPHS[name]} color={color} />
              </View>
              <Text variant="small" color={color} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {Banner && <Banner />}
    </View>
  );
}
