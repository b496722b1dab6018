import { createStore, type StoreApi } from "zustand";

import type { Translation } from "@/src/i18n/translation";
import type { Severity } from "@/src/types/severity";

type NoticeKey = keyof Translation["notices"];
type Notice = { key: NoticeKey; severity: Severity };

/** Holds the notice that the toast shows, so that stores report outcomes without importing a view. */
export type NoticesState = {
  notice: Notice | null;
  showNotice(key: NoticeKey, severity: Severity): void;
  /** Shows the current notice again, after the modal that displayed it has closed. */
  repeatNotice(): void;
  clearNotice(): void;
  /** Resolves to whether `write` succeeded, and shows `failureKey` if it did not. */
  trackWrite(write: Promise<void>, failureKey: NoticeKey): Promise<boolean>;
};

export type NoticesStore = StoreApi<NoticesState>;

export function createNoticesStore(): NoticesStore {
  return createStore<NoticesState>((set, get) => ({
    notice: null,
    showNotice: (key, severity) => set({ notice: { key, severity } }),
    repeatNotice: () => set(({ notice }) => ({ notice: notice && { ...notice } })),
    clearNotice: () => set({ notice: null }),
    async trackWrite(write, failureKey) {
      try {
        await write;
        return true;
      } catch (error) {
        console.warn(`Database write failed: failureKey=${failureKey}`, error);
        get().showNotice(failureKey, "error");
        return false;
      }
    },
  }));
}
