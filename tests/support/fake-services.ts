import { createFakeAdProvider, type FakeAdControls } from "@/dev/ads-fake";
import { injectFaults, type FaultControls } from "@/dev/faulty-connection";
import type { SqlConnection } from "@/src/database/connection";

let nextId = 1;

export type Controls = FakeAdControls &
  FaultControls & {
    isOnline: boolean;
    systemVolume: number;
    randomFraction: number;
    languageCodes: string[];
  };

/** Returns services that record their calls and read `controls` on each call. */
export function createFakeServices(connection: SqlConnection, overrides: Partial<Controls> = {}) {
  const controls: Controls = {
    adMode: "refuses",
    isOnline: true,
    systemVolume: 1,
    randomFraction: 0.5,
    languageCodes: ["en"],
    ...overrides,
  };
  const fakeAdProvider = createFakeAdProvider(controls);
  const adCalls: string[] = [];
  const tones: { kind: string; atMs: number }[] = [];

  function recordAdCall(
    method: "showBanner" | "loadInterstitial" | "showInterstitial" | "setConsent",
  ) {
    return (...args: string[]) => {
      adCalls.push([method, ...args].join(" "));
      return Reflect.apply(fakeAdProvider[method], undefined, args);
    };
  }

  const services = {
    openConnection: jest.fn(async () => injectFaults(connection, controls)),
    adProvider: {
      showBanner: recordAdCall("showBanner"),
      loadInterstitial: recordAdCall("loadInterstitial"),
      showInterstitial: recordAdCall("showInterstitial"),
      setConsent: recordAdCall("setConsent"),
    },
    tonePlayer: {
      playTone: jest.fn(async (kind: string) => void tones.push({ kind, atMs: Date.now() })),
      stopTones: jest.fn(async () => undefined),
    },
    haptics: {
      playImpact: jest.fn(async () => undefined),
      playTick: jest.fn(async () => undefined),
    },
    isOnline: async () => controls.isOnline,
    getSystemVolume: jest.fn(async () => controls.systemVolume),
    getDeviceLanguageCodes: () => controls.languageCodes,
    getCurrentTime: () => new Date(),
    createId: () => `id-${nextId++}`,
    getRandomFraction: () => controls.randomFraction,
  };

  return { services, controls, adCalls, tones, fakeAdProvider };
}
