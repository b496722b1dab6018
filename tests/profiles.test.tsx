import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { pressAndroidBack } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { createDive, createProfile, subtractHours } from "./support/records";
import {
  adjustSlider,
  getSlider,
  openTab,
  pressControl,
  doublePressButton,
  saveProfileAs,
} from "./support/user-actions";

const PROFILES = [
  createProfile("Alpha", {}, subtractHours(1)),
  createProfile("Bravo", { exitAltFt: 9000 }, subtractHours(2)),
];

function listVisibleNames() {
  return screen.queryAllByText(/^(Alpha|Bravo)/).map((text) => text.props.children);
}

async function openProfileAction(name, action) {
  await pressControl("Profiles");
  await pressControl(`Rename or delete ${name}`);
  await pressControl(action);
}

async function renameProfile(name, newName) {
  await openProfileAction(name, "Rename");
  fireEvent.changeText(screen.getByLabelText("Profile name"), newName);
  await pressControl("Save");
}

describe("saving", () => {
  test.each([
    ["   ", "Enter a name."],
    ["x".repeat(31), "Use at most 30 characters."],
  ])("refuses %j and says why", async (name, expectedMessage) => {
    const app = await launchApp();

    await saveProfileAs(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await app.readStoredProfiles()).toEqual([]);
  });

  test.each(["'); DROP TABLE dives;--", '<b>"Hop" & pop</b>', "🪂 Höhe"])(
    "returns %j as typed after a restart",
    async (name) => {
      const app = await launchApp();
      await saveProfileAs(name);

      await app.restartApp();

      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );

  test("adds a suffix to a duplicate name", async () => {
    await launchApp({ profiles: PROFILES });

    await saveProfileAs(" alpha ");

    expect(screen.getByRole("button", { name: "alpha (2)" })).toBeOnTheScreen();
  });

  test("keeps the typed name when the window shrinks", async () => {
    await launchApp();
    act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));
    await pressControl("Save as profile");
    fireEvent.changeText(screen.getByLabelText("Profile name"), "Sunday");

    act(() => Dimensions.set({ window: { width: 390, height: 500, scale: 2, fontScale: 1 } }));
    await pressControl("Save");

    expect(screen.getByRole("button", { name: "Sunday" })).toBeOnTheScreen();
  });

  test("acts once on a double tap", async () => {
    const app = await launchApp();
    await pressControl("Save as profile");
    fireEvent.changeText(screen.getByLabelText("Profile name"), "Sunday");

    await doublePressButton("Save");

    expect(await app.readStoredProfiles()).toHaveLength(1);
  });
});

describe("the chips", () => {
  test("select a profile only while it equals the setup", async () => {
    await launchApp({ profiles: PROFILES });
    expect(screen.getByRole("button", { name: "Alpha" })).toBeSelected();

    await adjustSlider("Pull", 1);

    expect(screen.getByRole("button", { name: "Alpha" })).not.toBeSelected();
  });

  test("keep their order until Setup is left", async () => {
    await launchApp({ profiles: PROFILES });

    await pressControl("Bravo");
    expect(listVisibleNames()).toEqual(["Alpha", "Bravo"]);

    await openTab("Log");
    await openTab("Setup");
    expect(listVisibleNames()).toEqual(["Bravo", "Alpha"]);
  });
});

describe("the sheet", () => {
  test("sorts by most recent use", async () => {
    await launchApp({ profiles: PROFILES });
    await pressControl("Bravo");

    await pressControl("Profiles");

    expect(listVisibleNames()).toEqual(["Bravo", "Alpha"]);
  });

  test("loads a profile in one tap and closes", async () => {
    await launchApp({ profiles: PROFILES });
    await pressControl("Profiles");

    await pressControl("Bravo");

    expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /9,000/ });
  });

  test("renames a profile under the duplicate rule", async () => {
    await launchApp({ profiles: PROFILES });

    await renameProfile("Bravo", "Alpha");

    expect(listVisibleNames()).toEqual(["Alpha", "Alpha (2)"]);
  });

  test("does not treat a profile as its own duplicate", async () => {
    const app = await launchApp({ profiles: PROFILES });

    await renameProfile("Alpha", "ALPHA");

    expect((await app.readStoredProfiles())[0].name).toBe("ALPHA");
  });

  test("keeps a profile whose deletion is cancelled", async () => {
    const app = await launchApp({ profiles: PROFILES });
    await openProfileAction("Alpha", "Delete");

    await pressControl("Cancel");

    expect(await app.readStoredProfiles()).toHaveLength(2);
  });

  test("deletes a profile and leaves the log alone", async () => {
    const app = await launchApp({ profiles: PROFILES, dives: [createDive()] });
    await openProfileAction("Alpha", "Delete");

    await pressControl("Delete");

    expect(await app.readStoredProfiles()).toMatchObject([{ name: "Bravo" }]);
    expect(await app.readStoredDives()).toHaveLength(1);
  });

  test("stays open when Android back closes a dialog above it", async () => {
    await launchApp({ profiles: PROFILES });
    await openProfileAction("Alpha", "Rename");

    await pressAndroidBack();

    expect(screen.queryByText("Rename profile")).toBeNull();
    expect(screen.getByRole("heading", { name: "Profiles" })).toBeOnTheScreen();
  });
});
