import { ALERT_KINDS, type JumpConfig } from "@/src/types/jump";

import type { SliderField } from "./control-values";

/** `field` must be lower than the altitude in `limitField`. */
type Rule = { field: SliderField; limitField: "exitAltFt" | "openingFt" };

/** In the order of the form. */
const RULES: Rule[] = [
  ...ALERT_KINDS.map((kind): Rule => ({ field: `${kind}Ft`, limitField: "exitAltFt" })),
  { field: "canopyCheckFt", limitField: "openingFt" },
  { field: "openingFt", limitField: "exitAltFt" },
];

/** Returns the first rule that `config` violates, among those of `field` if it is given. */
export function findViolatedRule(config: JumpConfig, field?: SliderField): Rule | undefined {
  const rules = field ? RULES.filter((rule) => rule.field === field) : RULES;
  return rules.find((rule) => config[rule.field] >= config[rule.limitField]);
}

export function hasOrderWarning({ breakoffFt, pullFt, hardDeckFt }: JumpConfig): boolean {
  return breakoffFt <= pullFt || pullFt <= hardDeckFt;
}
