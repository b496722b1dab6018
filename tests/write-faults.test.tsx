import { fireEvent, screen } from "@testing-library/react-native";

import { setAppState } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { createDive, createProfile, SHORT_JUMP } from "./support/records";
import {
  adjustSlider,
  advanceTime,
  flyToSummary,
  getSlider,
  openTab,
  pressControl,
  saveProfileAs,
  startDive,
} from "./support/user-actions";

describe("when a dive cannot be written", () => {
  async function launchUnsavedDive() {
    const app = await launchApp({ config: SHORT_JUMP, failingSql: "INTO dives" });
    await startDive();
    return app;
  }

  test("it still reaches the summary, with a toast and Not saved", async () => {
    await launchUnsavedDive();

    await flyToSummary();

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByText(/dive could not be saved/)).toBeOnTheScreen();
  });

  test("Retry saves it once storage works", async () => {
    const app = await launchUnsavedDive();
    await flyToSummary();
    app.controls.failingSql = "";

    await pressControl("Retry");

    expect(screen.getByText("Saved to log")).toBeOnTheScreen();
    expect(await app.readStoredDives()).toMatchObject([{ status: "completed" }]);
  });

  test.each([
    ["Again", "Stop"],
    ["Done", "Start"],
  ])("%s still works", async (name, expectedButton) => {
    await launchUnsavedDive();
    await flyToSummary();

    await pressControl(name);

    expect(screen.getByRole("button", { name: expectedButton })).toBeOnTheScreen();
  });

  test("a pause can still be resumed", async () => {
    await launchUnsavedDive();
    await setAppState("background");

    await pressControl("Resume");
    await advanceTime(5);

    expect(screen.getByText("Freefall")).toBeOnTheScreen();
  });

  test("Stop reports the failure on Setup", async () => {
    await launchUnsavedDive();

    await pressControl("Stop");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.getByText(/dive could not be saved/)).toBeOnTheScreen();
  });
});

describe("when settings cannot be written", () => {
  test("the change applies, with a toast", async () => {
    await launchApp({ failingSql: "INTO settings" });

    await adjustSlider("Pull", 1);

    expect(getSlider("Pull")).toHaveAccessibilityValue({ text: /3,550/ });
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test("the next successful write includes the change", async () => {
    const app = await launchApp({ failingSql: "INTO settings" });
    await adjustSlider("Pull", 1);
    app.controls.failingSql = "";

    await pressControl("Tracking", "radio");

    expect((await app.readStoredSettings()).currentConfig.pullFt).toBe(3550);
  });

  test("the disclaimer can still be accepted", async () => {
    await launchApp({ isFreshInstall: true, failingSql: "INTO settings" });

    await pressControl("I understand");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("when a profile cannot be written", () => {
  const options = {
    profiles: [createProfile("Alpha", { exitAltFt: 9000 })],
    failingSql: "INTO profiles",
  };

  test("the dialog keeps the name for another try", async () => {
    const app = await launchApp(options);
    await saveProfileAs("Sunday");
    expect(screen.getByText(/profile could not be saved/)).toBeOnTheScreen();
    app.controls.failingSql = "";

    await pressControl("Save");

    expect(screen.getByRole("button", { name: "Sunday" })).toBeOnTheScreen();
  });

  test("a rename leaves the old name", async () => {
    await launchApp(options);
    await pressControl("Profiles");
    await pressControl("Rename or delete Alpha");
    await pressControl("Rename");
    fireEvent.changeText(screen.getByLabelText("Profile name"), "Bravo");

    await pressControl("Save");
    await pressControl("Cancel");

    expect(screen.getByText("Alpha")).toBeOnTheScreen();
  });

  test("it still loads", async () => {
    await launchApp(options);

    await pressControl("Alpha");

    expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /9,000/ });
  });
});

describe("a failed deletion keeps the data and says so for", () => {
  const options = {
    profiles: [createProfile("Alpha")],
    dives: [createDive()],
    failingSql: "DELETE",
  };
  const MESSAGE = "Nothing was deleted. Please try again.";

  test("a profile", async () => {
    await launchApp(options);
    await pressControl("Profiles");
    await pressControl("Rename or delete Alpha");
    await pressControl("Delete");

    await pressControl("Delete");

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText("Alpha")).toBeOnTheScreen();
  });

  test("a log entry", async () => {
    await launchApp(options);
    await openTab("Log");
    await pressControl("4:03");
    await pressControl("Delete this dive");

    await pressControl("Delete");

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText("Use this setup")).toBeOnTheScreen();
  });

  test("all data", async () => {
    const app = await launchApp({ ...options, failingSql: 'DROP TABLE "dives"' });
    await openTab("Settings");
    await pressControl("Delete all data");

    await pressControl("Delete");

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(await app.readStoredProfiles()).toHaveLength(1);
  });
});
