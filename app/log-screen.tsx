import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { TrendCard } from "@/components/drills/trend-card";
import { DiveRow } from "@/components/log/dive-row";
import { EmptyLog, LogReadFailure, LogSkeleton } from "@/components/log/log-states";
import { WeekCard } from "@/components/log/week-card";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Text } from "@/components/ui/text";
import { useLogRefresh } from "@/src/features/log/use-log-refresh";
import { useFormat } from "@/src/features/settings/use-format";
import { useLog } from "@/src/features/stores/stores-context";
import type { DiveLog } from "@/src/types/dive-log";
import type { TabScreenProps } from "@/src/types/routes";

export function LogScreen({ navigation }: TabScreenProps<"Log">): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { overview, dives, hasReadFailed, refreshLog, loadNextPage } = useLog((state) => state);
  const listRef = useRef<FlatList<DiveLog>>(null);
  useScrollToTop(listRef);
  useLogRefresh();

  const visibleOverview = hasReadFailed ? null : overview;

  function openDive(dive: DiveLog): void {
    navigation.navigate("LogEntry", { dive });
  }

  function renderPlaceholder(): ReactElement {
    if (hasReadFailed) return <LogReadFailure onRetry={refreshLog} />;
    if (!overview) return <LogSkeleton />;
    return <EmptyLog onOpenSetup={() => navigation.navigate("Setup")} />;
  }

  return (
    <Screen isTab>
      <FlatList
        ref={listRef}
        testID="log-list"
        data={visibleOverview ? dives : []}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
        initialNumToRender={6}
        onEndReached={loadNextPage}
        ListEmptyComponent={renderPlaceholder()}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ScreenTitle title={t("tabs.Log")} />
            {visibleOverview && <WeekCard overview={visibleOverview} />}
            {visibleOverview && <TrendCard points={visibleOverview.trend} />}
          </View>
        }
        renderItem={({ item: dive, index }) => (
          <View className="gap-2 pb-3">
            {overview && dive.localDate !== dives[index - 1]?.localDate && (
              <Text role="heading" variant="label" color="muted-foreground">
                {formatDay(dive.localDate, overview.today)}
              </Text>
            )}
            <DiveRow dive={dive} onOpen={openDive} />
          </View>
        )}
      />
    </Screen>
  );
}
