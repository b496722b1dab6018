import { createStore, type StoreApi } from "zustand";

import { getLocalDate } from "@/lib/local-date";
import type { Database } from "@/src/database/database";
import { createTrendPoint, type TrendPoint } from "@/src/features/drills/scoring";
import type { NoticesStore } from "@/src/features/notices/notices.store";
import type { AppServices } from "@/src/services/app-services";
import type { DiveLog } from "@/src/types/dive-log";

import {
  deleteDive,
  readDives,
  readScoredDrills,
  readStatistics,
  type Statistics,
} from "./dives.repository";

const PAGE_SIZE = 30;
const TREND_LENGTH = 20;

export type LogOverview = Statistics & { today: string; trend: TrendPoint[] };

export type LogState = {
  /** Null until the first read succeeds. */
  overview: LogOverview | null;
  dives: DiveLog[];
  hasNextPage: boolean;
  hasReadFailed: boolean;
  /** Reads the overview and as many dives as are loaded, so the scroll position stays valid. */
  refreshLog(): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Resolves to whether the write succeeded. */
  removeDive(id: string): Promise<boolean>;
};

export type LogStore = StoreApi<LogState>;

type Dependencies = { services: AppServices; database: Database; notices: NoticesStore };

export function createLogStore({ services, database, notices }: Dependencies): LogStore {
  return createStore<LogState>((set, get) => {
    function reportReadFailure(error: unknown): void {
      console.warn("Log read failed", error);
      set({ hasReadFailed: true });
    }

    return {
      overview: null,
      dives: [],
      hasNextPage: false,
      hasReadFailed: false,

      async refreshLog() {
        const today = getLocalDate(services.getCurrentTime());
        const limit = Math.max(PAGE_SIZE, get().dives.length);
        try {
          const [dives, statistics, drills] = await Promise.all([
            readDives(database, limit),
            readStatistics(database, today),
            readScoredDrills(database, TREND_LENGTH),
          ]);
          const overview = { ...statistics, today, trend: drills.map(createTrendPoint) };
          set({ overview, dives, hasNextPage: dives.length === limit, hasReadFailed: false });
        } catch (error) {
          reportReadFailure(error);
        }
      },

      async loadNextPage() {
        const { dives, hasNextPage } = get();
        if (!hasNextPage) return;
        try {
          const page = await readDives(database, PAGE_SIZE, dives.at(-1));
          const hasListChanged = get().dives !== dives;
          if (hasListChanged) return;
          set({ dives: [...dives, ...page], hasNextPage: page.length === PAGE_SIZE });
        } catch (error) {
          reportReadFailure(error);
        }
      },

      async removeDive(id) {
        const isDeleted = await notices
          .getState()
          .trackWrite(deleteDive(database, id), "deleteFailed");
        if (isDeleted) set({ dives: get().dives.filter((dive) => dive.id !== id) });
        return isDeleted;
      },
    };
  });
}
