import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import type { Glyph } from "@/components/ui/icon";
import type { BodyPosition } from "@/src/types/jump";

type Figure = { head: [x: number, y: number]; torso: string; limbs: string };

function createPictogram({ head, torso, limbs }: Figure): Glyph {
  return function Pictogram({ size, color }): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 36 36"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={head[0]} cy={head[1]} r={3.2} fill={color} />
        <Path d={torso} stroke={color} strokeWidth={4.2} />
        <Path d={limbs} stroke={color} strokeWidth={2.6} />
      </Svg>
    );
  };
}

export const POSITION_PICTOGRAMS: Record<BodyPosition, Glyph> = {
  belly: createPictogram({
    head: [26, 14.2],
    torso: "M13.5 22 Q18.5 23.6 23 20.2",
    limbs: "M13.5 22 L6.5 19.5 L3.5 11.5 M23 20.5 L29 22.5 L33.5 18",
  }),
  tracking: createPictogram({
    head: [30.5, 22],
    torso: "M15.5 17.5 L24.5 20",
    limbs: "M15.5 17.5 L2.5 14.5 M24.5 19.5 L15.5 11.8",
  }),
  sitfly: createPictogram({
    head: [16, 5.8],
    torso: "M16 12.5 L15.5 21.5",
    limbs: "M4.5 9 L9.5 12.5 L22.5 12.5 L28 9 M15.5 22.3 L24.5 22.3 L24.5 31.5 L27.5 31.5",
  }),
  headdown: createPictogram({
    head: [18, 30.5],
    torso: "M18 15 L18 23.5",
    limbs: "M10 3.5 L12.5 9.5 L18 15 L23.5 9.5 L26 3.5 M6 19 L11.5 23.5 L24.5 23.5 L30 19",
  }),
};
