import { useEffect, type ReactElement } from "react";

import { DiveSummary } from "@/components/dive/dive-summary";
import { FlightView } from "@/components/dive/flight-view";
import { useFlightLayout } from "@/components/dive/use-flight-layout";
import { ModalToastHost } from "@/components/notices/toast-host";
import { OverlayHost } from "@/components/ui/overlay-host";
import { Screen, useScreenInsets } from "@/components/ui/screen";
import { useDiveClock } from "@/src/features/dive/use-dive-clock";
import { useDiveLifecycle } from "@/src/features/dive/use-dive-lifecycle";
import { useSurpriseWait } from "@/src/features/dive/use-surprise-wait";
import { isDrill } from "@/src/features/drills/scoring";
import { useAppStores, useDive } from "@/src/features/stores/stores-context";
import type { JumpConfig } from "@/src/types/jump";

/** Done and Again, with their margin. The toast sits above the buttons. */
const SUMMARY_BUTTONS_HEIGHT = 60;

function DiveRun({ config }: { config: JumpConfig }): ReactElement {
  const { checkVolume } = useAppStores();
  const hasLanded = useDive((state) => state.phase === "landed");
  const clock = useDiveClock(config);
  const { finishDive } = useDiveLifecycle(clock.timeS);
  useSurpriseWait();

  useEffect(() => {
    void checkVolume();
  }, [checkVolume]);

  return hasLanded ? (
    <DiveSummary onDone={finishDive} />
  ) : (
    <FlightView config={config} clock={clock} />
  );
}

export function DiveScreen(): ReactElement | null {
  const diveId = useDive((state) => state.dive?.id);
  const config = useDive((state) => state.dive?.config);
  const { bottom } = useScreenInsets();
  const { panelHeight } = useFlightLayout();
  const hasLanded = useDive((state) => state.phase === "landed");
  if (!config) return null;

  const flightButtonsHeight = isDrill(config) ? panelHeight + 8 : 0;
  const buttonsHeight = hasLanded ? SUMMARY_BUTTONS_HEIGHT : flightButtonsHeight;
  return (
    <>
      <OverlayHost>
        <Screen>
          {/* Again starts a dive with a new id, which resets the clock. */}
          <DiveRun key={diveId} config={config} />
        </Screen>
      </OverlayHost>
      <ModalToastHost bottomOffset={bottom + buttonsHeight} />
    </>
  );
}
