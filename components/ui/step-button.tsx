import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import type { Glyph } from "./icon";
import { IconButton } from "./icon-button";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

type Props = { label: string; glyph: Glyph; isDisabled: boolean; onStep(): void };

/** Calls `onStep` once for a tap, and repeatedly while held. */
export function StepButton({ label, glyph, isDisabled, onStep }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  // A button that becomes disabled under the finger may receive no onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      label={label}
      glyph={glyph}
      isFilled
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
