import { screen } from "@testing-library/react-native";

import { launchApp } from "./support/launch-app";
import { createDive, subtractHours } from "./support/records";
import { openTab, pressControl } from "./support/user-actions";

describe("the log", () => {
  function createDrill(hourCount, tapErrorsS) {
    return createDive({
      startedAt: subtractHours(hourCount),
      config: { practiceMode: "dialOnly" },
      tapErrorsS,
    });
  }

  test("marks the taps on the altitude chart", async () => {
    await launchApp({ dives: [createDrill(1, { pull: 1 })] });

    await openTab("Log");
    await pressControl(/Eyes only/);

    expect(screen.getAllByTestId(/chart-tap/)).toHaveLength(1);
  });

  test("gives the debrief in metres", async () => {
    await launchApp({ settings: { unit: "m" }, dives: [createDrill(1, { breakoff: -1 })] });

    await openTab("Log");
    await pressControl(/Eyes only/);

    expect(screen.getByText("54 m high · 1.0 s early")).toBeOnTheScreen();
  });

  test("has no trend for a single drill", async () => {
    await launchApp({ dives: [createDrill(1, { pull: 1 })] });

    await openTab("Log");

    expect(screen.queryByText("Timing accuracy")).toBeNull();
  });

  test("charts the mean error of each drill and marks a miss", async () => {
    await launchApp({
      dives: [createDrill(2, { breakoff: -1, pull: 2 }), createDrill(1, { pull: 0.5 })],
    });

    await openTab("Log");

    expect(screen.getByLabelText(/first: 1.5 s; 0.5 s \(With a missed tap\)$/)).toBeOnTheScreen();
  });

  test("charts only the last 20 drills", async () => {
    const dives = Array.from({ length: 21 }, (_, index) =>
      createDrill(index, { breakoff: index / 10, pull: index / 10 }),
    );
    await launchApp({ dives });

    await openTab("Log");

    expect(screen.getByLabelText(/first: 1.9 s; 1.8 s;/)).toBeOnTheScreen();
  });
});
