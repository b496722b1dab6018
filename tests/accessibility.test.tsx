import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { launchApp } from "./support/launch-app";
import { SHORT_JUMP } from "./support/records";
import { advanceTime, flyToSummary, pressControl, startDive } from "./support/user-actions";

async function listDiveAnnouncements(config) {
  await launchApp({ config: { ...SHORT_JUMP, ...config } });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await startDive();
  await flyToSummary();
  return announce.mock.calls.map(([message]) => message.replace("\u00A0", " "));
}

function activateControl(name) {
  return act(async () =>
    fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    }),
  );
}

test("a guided dive announces its phases and alerts, and nothing else", async () => {
  expect(await listDiveAnnouncements({})).toEqual([
    "Exit",
    "Freefall",
    "Breakoff, 3,000 ft",
    "Pull, 2,400 ft",
    "Pull",
    "Canopy",
    "Hard deck, 1,200 ft",
    "Canopy check, 800 ft",
    "Landed",
  ]);
});

test("a drill does not announce the breakoff and pull alerts", async () => {
  expect(await listDiveAnnouncements({ practiceMode: "dialOnly" })).toEqual([
    "Exit",
    "Freefall",
    "Pull",
    "Canopy",
    "Hard deck, 1,200 ft",
    "Canopy check, 800 ft",
    "Landed",
  ]);
});

test("the readout's label gives the altitude at the last whole second", async () => {
  await launchApp();
  await startDive();

  await advanceTime(4.5);

  expect(screen.getByLabelText("Altitude 13,650 ft")).toBeOnTheScreen();
});

test("a screen reader can press a drill button", async () => {
  await launchApp({ config: { practiceMode: "dialOnly" } });
  await startDive();
  await advanceTime(2);

  await activateControl("Break off");

  expect(screen.getByRole("button", { name: "Break off" })).toBeDisabled();
});

test("VoiceOver's double tap pauses the dive", async () => {
  await launchApp();
  await startDive();

  await act(async () =>
    fireEvent(screen.getByRole("button", { name: "Pause" }), "accessibilityTap"),
  );

  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

test("a screen reader toggles the cover of the dial", async () => {
  await launchApp({ config: { practiceMode: "holdToReveal" } });
  await startDive();

  await activateControl("Hold to look");
  expect(screen.getByTestId("dial-cover")).not.toBeVisible();

  await activateControl("Hold to look");
  expect(screen.getByTestId("dial-cover")).toBeVisible();
});

test("a sheet hides the screen under it", async () => {
  await launchApp();

  await pressControl("Profiles");

  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});

test("a toast is announced", async () => {
  await launchApp();
  await startDive();

  await pressControl("Stop");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Dive stopped and logged as aborted.",
  );
});
