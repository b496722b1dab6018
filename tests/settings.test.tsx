import { screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { THEME_COLORS } from "@/src/theme/tokens";

import { launchApp } from "./support/launch-app";
import { createProfile } from "./support/records";
import { getSlider, openTab, pressControl } from "./support/user-actions";

async function launchSettings(options = {}) {
  const app = await launchApp(options);
  await openTab("Settings");
  return app;
}

async function deleteAllData() {
  await pressControl("Delete all data");
  await pressControl("Delete");
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue("light"));

test("a first launch uses feet, the system theme, vibration and the first supported language", async () => {
  const app = await launchApp({ isFreshInstall: true, languageCodes: ["nl", "fr", "de"] });

  await pressControl("J’ai compris");

  expect(await app.readStoredSettings()).toMatchObject({
    unit: "ft",
    theme: "system",
    vibration: true,
    language: "fr",
    adConsent: "unknown",
  });
});

test("the disclaimer does not return after a restart", async () => {
  const app = await launchApp({ isFreshInstall: true });
  await pressControl("I understand");

  await app.restartApp();

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("the disclaimer reopens from Settings", async () => {
  await launchSettings();

  await pressControl("Simulator warning");

  expect(screen.getByText("Never use it on a real jump")).toBeOnTheScreen();
});

test("the unit applies at once", async () => {
  await launchSettings();

  await pressControl("Metres", "radio");

  await openTab("Setup");
  expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /4,267\sm/ });
});

test.each([
  ["Night", "light", "night"],
  ["Day", "dark", "day"],
  ["System", "dark", "night"],
])("the %s theme on a %s device uses the %s colours", async (name, colorScheme, expectedTheme) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  await launchSettings();

  await pressControl(name, "radio");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: THEME_COLORS[expectedTheme].foreground,
  });
});

test("a language, listed in its own name, applies at once", async () => {
  await launchSettings();
  await pressControl("Language");

  await pressControl("Español", "radio");

  expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
});

test("the volume preview does not vibrate once vibration is off", async () => {
  const { services, tones } = await launchSettings();
  await pressControl("Vibration", "switch");

  await pressControl("Preview alert volume");
  await openTab("Setup");

  expect(tones).toHaveLength(1);
  expect(services.haptics.playImpact).not.toHaveBeenCalled();
});

describe("Delete all data", () => {
  test("does nothing when it is cancelled", async () => {
    const app = await launchSettings({ profiles: [createProfile("Sunday")] });
    await pressControl("Delete all data");

    await pressControl("Cancel");

    expect(await app.readStoredProfiles()).toHaveLength(1);
  });

  test("leaves no profile name in the database bytes", async () => {
    const app = await launchSettings({ profiles: [createProfile("Secret Sunday")] });

    await deleteAllData();

    expect(Buffer.from(app.exportBytes()).includes("Secret Sunday")).toBe(false);
  });

  test("resets the settings in memory", async () => {
    await launchSettings({
      settings: { unit: "m" },
      config: { exitAltFt: 9000 },
      languageCodes: ["de"],
    });

    await deleteAllData();

    await pressControl("Verstanden");
    expect(getSlider("Absprunghöhe")).toHaveAccessibilityValue({ text: /14.000\sft/ });
  });

  test("withdraws the ad consent", async () => {
    const { adCalls } = await launchSettings({ settings: { adConsent: "granted" } });

    await deleteAllData();

    expect(adCalls.at(-1)).toBe("setConsent unknown");
  });
});
