import { ALERT_KINDS, type Alert, type JumpConfig } from "@/src/types/jump";

/** Returns the four alerts in firing order: highest first, ties in the order of ALERT_KINDS. */
export function listAlerts(config: JumpConfig): Alert[] {
  return ALERT_KINDS.map((kind) => ({ kind, altFt: config[`${kind}Ft`] })).sort(
    (first, second) =>
      second.altFt - first.altFt ||
      ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind),
  );
}

/** Returns the alerts with previousAltFt > altFt >= currentAltFt, in the order of `alerts`. */
export function findCrossedAlerts(
  alerts: Alert[],
  previousAltFt: number,
  currentAltFt: number,
): Alert[] {
  "worklet";
  return alerts.filter(({ altFt }) => previousAltFt > altFt && altFt >= currentAltFt);
}
