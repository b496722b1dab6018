/** NativeWind compiles class names differently for a phone than for the preview. */
import { screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { Platform, StyleSheet } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { launchApp } from "./support/launch-app";
import { visitAllScreens } from "./support/visit-screens";

const COMPILER_OPTIONS = { inlineRem: 16 };

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli.js"), "--input", "global.css", "--no-autoprefixer"],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, COMPILER_OPTIONS);
});

test("every class name on screen yields a native style", async () => {
  const { rules } = cssToReactNativeRuntime(css, COMPILER_OPTIONS);
  const classNames = new Set<string>();
  await visitAllScreens(() => {
    for (const { props } of screen.UNSAFE_root.findAll(
      ({ props }) => props?.className ?? props?.contentContainerClassName,
    )) {
      (props.className ?? props.contentContainerClassName)
        .split(" ")
        .forEach((name) => classNames.add(name));
    }
  });

  // Lucide gives its icons class names of its own.
  const ownNames = [...classNames].filter((name) => !name.startsWith("lucide"));
  expect(ownNames.length).toBeGreaterThan(100);
  expect(
    ownNames.filter((name) => !rules[name]?.n?.length || rules[name].warnings?.length),
  ).toEqual([]);
});

test("no class name that changes after mount remounts its view", async () => {
  // NativeWind reports such a remount through console.log.
  const logMessage = jest.spyOn(console, "log");

  await visitAllScreens();

  expect(logMessage).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});

test.each([
  ["day", "rgba(11, 99, 229, 1)"],
  ["night", "rgba(106, 173, 255, 1)"],
])("a colour class resolves to the %s token", async (theme, expectedColor) => {
  await launchApp({ settings: { theme } });

  expect(
    StyleSheet.flatten(screen.getByRole("button", { name: "Start" }).props.style).backgroundColor,
  ).toBe(expectedColor);
});
