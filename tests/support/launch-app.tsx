import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "@/app/app";
import { FakeInterstitial } from "@/dev/fake-ad-views";
import { seedDatabase, type Seed } from "@/dev/seed-database";
import { initializeDatabase } from "@/src/database/database";
import { readDives } from "@/src/features/log/dives.repository";
import { readProfiles } from "@/src/features/profiles/profiles.repository";
import { readSettings } from "@/src/features/settings/settings.repository";

import { installDeviceEvents } from "./device-events";
import { createFakeServices, type Controls } from "./fake-services";
import { openMemoryConnection } from "./memory-storage";
import { NOW } from "./records";
import { advanceTime } from "./user-actions";

beforeAll(async () => {
  installDeviceEvents();
  // Reanimated initialises on a real timer; with fake timers first, useFrameCallback crashes.
  await new Promise((resolve) => setTimeout(resolve, 50));
  await openMemoryConnection();
});

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ["queueMicrotask", "nextTick"] });
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});

afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.mocked(console.error).mockRestore();
  jest.mocked(console.warn).mockRestore();
});

type LaunchOptions = Seed & Partial<Controls> & { isFreshInstall?: boolean; bytes?: Uint8Array };

/** Renders the whole app over real SQLite, with its starting state stored through the repositories. */
export async function launchApp(options: LaunchOptions = {}) {
  const { isFreshInstall, bytes, settings, config, profiles, dives, ...controlOverrides } = options;
  const connection = await openMemoryConnection(bytes);
  if (!isFreshInstall && !bytes)
    await seedDatabase(connection, { settings, config, profiles, dives });
  const fakes = createFakeServices(connection, controlOverrides);
  const onCommit = jest.fn();

  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={fakes.services} />
      <FakeInterstitial store={fakes.fakeAdProvider.interstitialStore} />
    </Profiler>,
  );
  await advanceTime(0.1);

  return {
    ...fakes,
    onCommit,
    exportBytes: connection.exportBytes,
    readStoredDives: async () => readDives(await initializeDatabase(connection), 1000),
    readStoredProfiles: async () => readProfiles(await initializeDatabase(connection)),
    readStoredSettings: async () => readSettings(await initializeDatabase(connection)),
    /** Kills the process, which gives the app no chance to write, and launches it again. */
    restartApp() {
      const storedBytes = connection.exportBytes();
      screen.unmount();
      return launchApp({ bytes: storedBytes });
    },
  };
}
