import type { Page } from "@playwright/test";
import type { ParseKeys, TFunction } from "i18next";

import type { Controls } from "../support/preview";

export type ScenarioContext = {
  page: Page;
  t: TFunction;
  /** Taps the topmost control whose name is the translation of `key`. */
  tapControl(key: ParseKeys, values?: Record<string, unknown>): Promise<void>;
  advanceSeconds(durationS: number): Promise<void>;
  captureState(name: string): Promise<void>;
};

/** One launch of the app that passes through several states. */
export type Scenario = {
  name: string;
  controls: Controls;
  visitStates(context: ScenarioContext): Promise<void>;
};
