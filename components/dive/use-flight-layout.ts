import { useWindowDimensions } from "react-native";

import { useScreenInsets } from "@/components/ui/screen";

const TOOLBAR_HEIGHT = 44;
const HORIZONTAL_MARGIN = 32;
const MAX_DIAL_SIZE = 440;
/** Two alert labels above the fast-forward button. */
const MIN_STATUS_HEIGHT = 132;
const MIN_TALL_HEIGHT = 700;

type FlightLayout = {
  phaseHeight: number;
  dialSize: number;
  /** The height of the readout or, in a drill, of the tap buttons. */
  panelHeight: number;
};

/** Fixes every size for the whole dive, so the dial and the buttons never move. */
export function useFlightLayout(): FlightLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useScreenInsets();
  const availableHeight = height - top - bottom;
  const isTall = availableHeight >= MIN_TALL_HEIGHT;
  const phaseHeight = isTall ? 88 : 56;
  const panelHeight = isTall ? 116 : 80;
  const remainingHeight =
    availableHeight - TOOLBAR_HEIGHT - phaseHeight - panelHeight - MIN_STATUS_HEIGHT;
  const dialSize = Math.floor(Math.min(width - HORIZONTAL_MARGIN, remainingHeight, MAX_DIAL_SIZE));
  return { phaseHeight, dialSize, panelHeight };
}
