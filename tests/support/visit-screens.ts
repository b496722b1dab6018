import { launchApp } from "./launch-app";
import { createDive, createProfile, SHORT_JUMP } from "./records";
import {
  adjustSlider,
  advanceTime,
  dragRuler,
  flyToSummary,
  openTab,
  pressControl,
  saveProfileAs,
  startDive,
  tapGesture,
} from "./user-actions";

const DIVE_STEPS = [
  () => advanceTime(8),
  () => tapGesture("pause"),
  () => tapGesture("pause"),
  () => advanceTime(10),
  flyToSummary,
  () => pressControl("Done"),
];

const STEPS = [
  () => adjustSlider("Canopy check", 1),
  () => dragRuler(1),
  () => pressControl("Alpha"),
  () => saveProfileAs(" "),
  () => pressControl("Cancel"),
  () => pressControl("Profiles"),
  () => pressControl("Close"),
  startDive,
  ...DIVE_STEPS,
  () => pressControl("Glance", "radio"),
  startDive,
  () => advanceTime(1),
  () => tapGesture("tap-pull"),
  ...DIVE_STEPS,
  startDive,
  () => pressControl("Stop"),
  () => openTab("Log"),
  () => pressControl("4:03"),
  () => pressControl("Back"),
  () => openTab("Settings"),
  () => pressControl("Vibration", "switch"),
  () => pressControl("Night", "radio"),
  () => pressControl("Language"),
  () => pressControl("Close"),
  () => pressControl("Simulator warning"),
];

/**
 * Launches the app, mounts every screen and toggles each control that changes its appearance.
 * `inspectScreen` is called after each step.
 */
export async function visitAllScreens(inspectScreen = () => {}) {
  await launchApp({
    config: { ...SHORT_JUMP, canopyCheckFt: 1950 },
    profiles: [createProfile("Alpha", SHORT_JUMP)],
    dives: [1, 2].map((errorS) =>
      createDive({ config: { practiceMode: "dialOnly" }, tapErrorsS: { pull: errorS } }),
    ),
  });
  for (const runStep of STEPS) {
    await runStep();
    inspectScreen();
  }
}
