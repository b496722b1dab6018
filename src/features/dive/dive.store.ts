import { createStore, type StoreApi } from "zustand";

import type { Database } from "@/src/database/database";
import type { AlertPlayer } from "@/src/features/alerts/alert-player";
import { closeReveals, isRevealOpen } from "@/src/features/drills/reveals";
import { isAlertSilenced } from "@/src/features/drills/scoring";
import { saveDive } from "@/src/features/log/dives.repository";
import type { NoticesStore } from "@/src/features/notices/notices.store";
import {
  createTrajectory,
  getAltitudeFt,
  getCrossingTimeS,
} from "@/src/features/simulation/trajectory";
import type { AppServices } from "@/src/services/app-services";
import type { DiveLog } from "@/src/types/dive-log";

import { advanceDiveRecord, createDiveRecord } from "./dive-record";
import { IDLE_SNAPSHOT, isClockRunning, isInProgress, type DiveState } from "./dive-state";

/** The drill buttons appear where Start and Again were, so a double tap would land on one. */
const DOUBLE_TAP_INTERVAL_S = 0.3;

export type DiveStore = StoreApi<DiveState>;

type Dependencies = {
  services: AppServices;
  database: Database;
  notices: NoticesStore;
  alertPlayer: AlertPlayer;
  onDiveCompleted(): void;
};

export function createDiveStore(dependencies: Dependencies): DiveStore {
  const { services, database, notices, alertPlayer, onDiveCompleted } = dependencies;

  return createStore<DiveState>((set, get) => {
    function getActiveDive(): DiveLog | null {
      return isInProgress(get()) ? get().dive : null;
    }

    async function writeDive(dive: DiveLog): Promise<boolean> {
      set({ dive, saveStatus: "saving" });
      const isSaved = await notices
        .getState()
        .trackWrite(saveDive(database, dive), "diveWriteFailed");
      if (get().dive === dive) set({ saveStatus: isSaved ? "saved" : "failed" });
      return isSaved;
    }

    /** Ends the open reveal and writes the row as it stands at `timeS`. */
    function writeProgress(dive: DiveLog, timeS: number): Promise<boolean> {
      set({ reveals: closeReveals(get().reveals, timeS) });
      return writeDive(advanceDiveRecord(dive, timeS, get().reveals));
    }

    return {
      ...IDLE_SNAPSHOT,

      startDive(config) {
        if (getActiveDive()) return;
        const dive = createDiveRecord(services.createId(), services.getCurrentTime(), config);
        alertPlayer.stopAlerts();
        notices.getState().clearNotice();
        set({ ...IDLE_SNAPSHOT, dive, phase: config.surprise ? "waiting" : "exit" });
        void writeDive(dive);
      },

      enterPhase(phase) {
        const dive = getActiveDive();
        if (!dive) return;
        if (phase !== "landed") return set({ phase });
        set({ phase, pauseReason: null });
        void writeProgress(dive, createTrajectory(dive.config).landedAtS);
        onDiveCompleted();
      },

      setElapsedSeconds: (elapsedS) => set({ elapsedS }),

      fireAlert(alert) {
        const dive = getActiveDive();
        if (!dive) return;
        const isSilenced = isAlertSilenced(dive.config, alert.kind);
        if (!isSilenced && isClockRunning(get())) alertPlayer.enqueueAlert(alert.kind);
        const atS = getCrossingTimeS(createTrajectory(dive.config), alert.altFt);
        set({
          dive: { ...dive, alertsFired: [...dive.alertsFired, { ...alert, atS }] },
          visibleAlerts: isSilenced ? get().visibleAlerts : [...get().visibleAlerts, alert],
        });
      },

      hideAlert({ kind }) {
        set({ visibleAlerts: get().visibleAlerts.filter((alert) => alert.kind !== kind) });
      },

      pauseDive(reason, timeS) {
        const dive = getActiveDive();
        if (!dive || get().pauseReason === "interruption") return;
        alertPlayer.stopAlerts();
        set({ pauseReason: reason });
        void writeProgress(dive, timeS);
      },

      resumeDive: () => set({ pauseReason: null }),

      async abortDive(timeS) {
        const dive = getActiveDive();
        if (!dive) return;
        alertPlayer.stopAlerts();
        set({ phase: "aborted", pauseReason: null });
        const isSaved = await writeProgress(dive, timeS);
        if (isSaved) notices.getState().showNotice("diveAborted", "success");
      },

      retrySave() {
        const { dive, saveStatus } = get();
        if (!dive || saveStatus !== "failed") return;
        notices.getState().clearNotice();
        void writeDive(dive);
      },

      toggleFastForward() {
        if (get().phase === "canopy") set({ isFastForward: !get().isFastForward });
      },

      recordTap(kind, timeS) {
        const dive = getActiveDive();
        if (!dive || !isClockRunning(get()) || timeS < DOUBLE_TAP_INTERVAL_S) return;
        if (dive.taps.some((tap) => tap.kind === kind)) return;
        alertPlayer.playHaptic("playImpact");
        const altFt = Math.round(getAltitudeFt(createTrajectory(dive.config), timeS));
        set({ dive: { ...dive, taps: [...dive.taps, { kind, atS: timeS, altFt }] } });
      },

      beginReveal(timeS) {
        const { reveals, pauseReason } = get();
        if (!getActiveDive() || pauseReason || isRevealOpen(reveals)) return;
        set({ reveals: [...reveals, { startS: timeS, endS: null }] });
      },

      endReveal: (timeS) => set({ reveals: closeReveals(get().reveals, timeS) }),
    };
  });
}
