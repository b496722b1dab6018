import type { Locator, Page } from "@playwright/test";

import { NOW } from "@/tests/support/records";

/** The time that a control's animation and the SQLite worker get to finish. */
const WRITE_SETTLE_MS = 1000;

export type Controls = Partial<typeof globalThis.devControls>;
type Point = { x: number; y: number };

/** Sets the stand-ins' controls for every load of `page`. Ads are off unless requested. */
export function setInitialControls(page: Page, controls: Controls) {
  return page.addInitScript(
    (values) => {
      // A reload keeps window.name, and must find only what the app stored.
      globalThis.devControls = window.name ? { ...values, seed: undefined } : values;
      window.name = "launched";
    },
    { adMode: "refuses", ...controls },
  );
}

/** Opens the preview at NOW, with a clock that tests can advance. */
export async function openPreview(page: Page, controls: Controls = { seed: {} }) {
  await setInitialControls(page, controls);
  await page.clock.install({ time: NOW });
  await page.goto("/");
  await page.getByRole("button").first().waitFor();
}

export async function reloadPreview(page: Page) {
  await page.waitForTimeout(WRITE_SETTLE_MS);
  await page.reload();
}

export function setControls(page: Page, controls: Controls) {
  return page.evaluate((values) => void Object.assign(globalThis.devControls, values), controls);
}

/** After this, time passes only in `page.clock.runFor`. */
export async function freezeClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns a touch screen that takes several fingers, which Playwright's own does not. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map<number, Point>();

  function dispatchTouch(type: "touchStart" | "touchMove", id: number, point: Point) {
    fingers.set(id, point);
    const touchPoints = [...fingers].map(([fingerId, position]) => ({ id: fingerId, ...position }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  const pressFinger = (id: number, point: Point) => dispatchTouch("touchStart", id, point);

  function liftFinger(id: number) {
    const touchPoints = [{ id, ...fingers.get(id)! }];
    fingers.delete(id);
    return session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints });
  }

  async function moveFinger(id: number, offset: Point, stepCount = 12) {
    const start = fingers.get(id)!;
    for (let step = 1; step <= stepCount; step += 1) {
      const ratio = step / stepCount;
      await dispatchTouch("touchMove", id, {
        x: start.x + offset.x * ratio,
        y: start.y + offset.y * ratio,
      });
    }
  }

  /** Drags one finger and rests before lifting it, so that the release is no fling. */
  async function dragFinger(start: Point, offset: Point) {
    await pressFinger(0, start);
    await moveFinger(0, offset);
    await page.waitForTimeout(350);
    await moveFinger(0, { x: 0, y: 0.01 }, 1);
    await liftFinger(0);
  }

  return { pressFinger, moveFinger, liftFinger, dragFinger };
}
