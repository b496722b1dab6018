import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { TabBar } from "@/components/navigation/tab-bar";
import { useSettings } from "@/src/features/stores/stores-context";
import { useColors, useThemeName } from "@/src/theme/theme-context";
import type { RootStackParamList, TabParamList } from "@/src/types/routes";

import { DisclaimerReviewScreen } from "./disclaimer-review-screen";
import { DisclaimerScreen } from "./disclaimer-screen";
import { DiveScreen } from "./dive-screen";
import { LogEntryScreen } from "./log-entry-screen";
import { LogScreen } from "./log-screen";
import { SettingsScreen } from "./settings-screen";
import { SetupScreen } from "./setup-screen";

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Setup" component={SetupScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { primary, background, card, foreground, border } = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useThemeName() === "night",
    colors: { ...DefaultTheme.colors, primary, background, card, border, text: foreground },
  };
  const hasAcceptedDisclaimer = useSettings((settings) => settings.disclaimerAcceptedAt !== null);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasAcceptedDisclaimer ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Dive"
              component={DiveScreen}
              options={{
                presentation: "fullScreenModal",
                animation: "fade",
                gestureEnabled: false,
              }}
            />
            <Stack.Screen name="LogEntry" component={LogEntryScreen} />
            <Stack.Screen name="DisclaimerReview" component={DisclaimerReviewScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
