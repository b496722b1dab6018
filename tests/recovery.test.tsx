import { screen } from "@testing-library/react-native";

import { setAppState } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { openMemoryConnection } from "./support/memory-storage";
import { createDive, createProfile, SHORT_JUMP } from "./support/records";
import {
  advanceTime,
  flyToSummary,
  openTab,
  pressControl,
  startDive,
} from "./support/user-actions";

test("a log that cannot be read offers Retry", async () => {
  const { controls } = await launchApp({ dives: [createDive()], failingSql: "FROM dives" });
  await openTab("Log");
  controls.failingSql = "";

  await pressControl("Retry");

  expect(screen.getByText("This week: 1 practice")).toBeOnTheScreen();
});

describe("a process that is killed", () => {
  test("mid-dive leaves an aborted dive", async () => {
    const app = await launchApp();
    await startDive();
    await advanceTime(5);

    const restartedApp = await app.restartApp();

    expect(await restartedApp.readStoredDives()).toMatchObject([{ status: "aborted" }]);
  });

  test("in the background leaves the dive as far as it got", async () => {
    const app = await launchApp({ config: SHORT_JUMP });
    await startDive();
    await advanceTime(9);
    await setAppState("background");

    const restartedApp = await app.restartApp();

    expect(await restartedApp.readStoredDives()).toMatchObject([
      { durationS: expect.closeTo(9, 0), alertsFired: [{ kind: "breakoff" }] },
    ]);
  });
});

describe("at start-up", () => {
  test("a database that will not open offers Retry and loses nothing", async () => {
    const { controls } = await launchApp({
      profiles: [createProfile("Alpha")],
      failingSql: "PRAGMA",
    });
    expect(screen.getByText("Your data could not be opened")).toBeOnTheScreen();
    controls.failingSql = "";

    await pressControl("Retry");

    expect(screen.getByRole("button", { name: "Alpha" })).toBeOnTheScreen();
  });

  test("a corrupt file is refused, not replaced", async () => {
    await launchApp({ bytes: new Uint8Array(4096).fill(7) });

    await pressControl("Retry");

    expect(screen.getByText("Your data could not be opened")).toBeOnTheScreen();
  });

  test("a newer schema is refused and left untouched", async () => {
    const connection = await openMemoryConnection();
    await connection.execAsync("CREATE TABLE future (id); PRAGMA user_version = 99");
    const bytes = connection.exportBytes();

    const app = await launchApp({ bytes: bytes.slice() });

    expect(screen.getByText("Altidrill needs an update")).toBeOnTheScreen();
    expect(Buffer.compare(app.exportBytes(), bytes)).toBe(0);
  });
});

test("an error while rendering offers a restart", async () => {
  jest.mocked(console.error).mockImplementation(() => undefined);
  await launchApp({ dives: [{ ...createDive(), config: null }] });
  await openTab("Log");

  await pressControl("Restart");

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("a dive completes when audio, haptics and the volume all reject", async () => {
  const app = await launchApp({ config: SHORT_JUMP });
  const { tonePlayer, haptics, getSystemVolume } = app.services;
  for (const service of [
    tonePlayer.playTone,
    tonePlayer.stopTones,
    haptics.playImpact,
    getSystemVolume,
  ]) {
    service.mockRejectedValue(new Error("Service unavailable"));
  }

  await startDive();
  await flyToSummary();

  expect(await app.readStoredDives()).toMatchObject([
    { status: "completed", alertsFired: { length: 4 } },
  ]);
});
