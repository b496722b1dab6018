import { launchApp } from "./launch-app";
import { SHORT_JUMP } from "./records";
import { advanceTime, pressControl, startDive } from "./user-actions";

/** Launches the app, starts SHORT_JUMP and lets `durationS` pass. */
export async function launchDive(durationS: number, options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp({ ...options, config: { ...SHORT_JUMP, ...options.config } });
  await startDive();
  await advanceTime(durationS);
  return app;
}

export function launchDrill(durationS: number, config = {}) {
  return launchDive(durationS, { config: { practiceMode: "dialOnly", ...config } });
}

export async function stopAndReadDive(app) {
  await pressControl("Stop");
  return (await app.readStoredDives())[0];
}
