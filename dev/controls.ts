import type { FakeAdControls } from "./ads-fake";
import type { FaultControls } from "./faulty-connection";
import type { Seed } from "./seed-database";

type DevControls = FakeAdControls &
  FaultControls & {
    systemVolume: number;
    /** Stored at start-up if the database has no settings yet. */
    seed?: Seed;
  };

declare global {
  var devControls: DevControls;
}

const DEFAULT_CONTROLS: DevControls = { adMode: "ok", systemVolume: 1 };

/**
 * The switches of the stand-ins. Edit DEFAULT_CONTROLS, or assign to `devControls` in the debugger's
 * console. The browser tests define that global before the app loads.
 */
export const devControls: DevControls = { ...DEFAULT_CONTROLS, ...globalThis.devControls };
globalThis.devControls = devControls;
