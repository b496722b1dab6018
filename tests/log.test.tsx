import { act, screen } from "@testing-library/react-native";

import { setAppState } from "./support/device-events";
import { launchApp } from "./support/launch-app";
import { createDive, SHORT_JUMP, subtractHours } from "./support/records";
import { flyToSummary, getSlider, openTab, pressControl, startDive } from "./support/user-actions";

async function launchLog(dives, options = {}) {
  const app = await launchApp({ dives, ...options });
  await openTab(options.settings?.language === "de" ? "Sprungbuch" : "Log");
  return app;
}

function listStripSegments() {
  return screen.getAllByTestId(/phase-strip/, { includeHiddenElements: true });
}

describe("the list", () => {
  test("shows a loading state until the first read ends", async () => {
    await launchLog([], { hangingSql: "FROM dives" });

    expect(screen.getByRole("progressbar", { name: "Loading your dives" })).toBeOnTheScreen();
  });

  test("leads from the empty state to Setup", async () => {
    await launchLog([]);

    await pressControl("Go to Setup");

    expect(screen.getByRole("tab", { name: "Setup" })).toBeSelected();
  });

  test("groups dives by day", async () => {
    await launchLog(
      [1, 2, 24, 72, 720].map((hourCount) => createDive({ startedAt: subtractHours(hourCount) })),
    );

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings.slice(-4)).toEqual([
      "Today",
      "Yesterday",
      expect.stringMatching(/^Wed,? 6 Jan$/),
      "10 Dec 2026",
    ]);
  });

  test("formats dates and numbers in the app's language", async () => {
    await launchLog([createDive({ startedAt: subtractHours(720) })], {
      settings: { language: "de" },
    });

    expect(screen.getByText("10. Dez. 2026")).toBeOnTheScreen();
    expect(screen.getByText("14.000 ft")).toBeOnTheScreen();
  });

  test("loads the next page at its end", async () => {
    await launchLog(
      Array.from({ length: 45 }, (_, index) => createDive({ startedAt: subtractHours(index) })),
    );
    const getList = () => screen.getByTestId("log-list");
    expect(getList().props.data).toHaveLength(30);

    await act(() => getList().props.onEndReached());

    expect(getList().props.data).toHaveLength(45);
  });

  test("draws every phase at least 6 px wide", async () => {
    await launchLog([createDive()]);

    expect(listStripSegments().map((segment) => segment.props.style.flexBasis)).toEqual([
      6, 6, 6, 6,
    ]);
  });

  test("draws the rest of an aborted dive as one remainder", async () => {
    await launchLog([createDive({ abortedAtS: 31 })]);

    expect(listStripSegments().map((segment) => segment.props.testID)).toEqual([
      "phase-strip-exit",
      "phase-strip-freefall",
      "phase-strip-remainder",
    ]);
  });
});

describe("the statistics", () => {
  const MONDAY = new Date(2027, 0, 11, 0, 1);

  test("refresh on focus", async () => {
    await launchLog([createDive()]);
    await openTab("Setup");
    jest.setSystemTime(MONDAY);

    await openTab("Log");

    expect(screen.getByText("This week: 0 practices")).toBeOnTheScreen();
  });

  test("refresh on return to the foreground", async () => {
    await launchLog([createDive()]);
    await setAppState("background");
    jest.setSystemTime(MONDAY);

    await setAppState("active");

    expect(screen.getByText("This week: 0 practices")).toBeOnTheScreen();
  });

  test("date a dive that crosses midnight by its start", async () => {
    const app = await launchApp({ config: SHORT_JUMP });
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 55));

    await startDive();
    await flyToSummary();

    expect(await app.readStoredDives()).toMatchObject([{ localDate: "2027-01-10" }]);
  });
});

describe("an entry", () => {
  test("shows the crossing times", async () => {
    await launchLog([createDive()]);

    await pressControl("4:03");

    expect(screen.getAllByText(/^\d:\d\d\.\d$/).map((text) => text.props.children[0])).toEqual([
      "0:50.3",
      "1:01.7",
      "1:49.7",
      "2:56.4",
    ]);
  });

  test("loads its setup into Setup", async () => {
    await launchLog([createDive({ config: { exitAltFt: 9000 } })]);
    await pressControl("9,000 ft");

    await pressControl("Use this setup");

    expect(getSlider("Exit altitude")).toHaveAccessibilityValue({ text: /9,000/ });
  });

  test("leaves the list and the statistics once its deletion is confirmed", async () => {
    await launchLog([createDive()]);
    await pressControl("4:03");

    await pressControl("Delete this dive");
    await pressControl("Delete");

    expect(screen.getByText("No dives yet. Start one from Setup.")).toBeOnTheScreen();
    expect(screen.getByText("Days practised: 0")).toBeOnTheScreen();
  });
});
