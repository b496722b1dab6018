import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DiveLog } from "./dive-log";

export type TabParamList = { Setup: undefined; Log: undefined; Settings: undefined };
export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Dive: undefined;
  /** A finished dive never changes, so the route carries the record itself. */
  LogEntry: { dive: DiveLog };
  DisclaimerReview: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<"Tabs">
>;
