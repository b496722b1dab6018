import { useAppStores, useConfig, useSettings } from "@/src/features/stores/stores-context";

import { convertToControlValue, convertToStoredValue, type NumericField } from "./control-values";

type NumericFieldBinding = {
  /** In feet, or feet per second. */
  storedValue: number;
  /** In the displayed unit. */
  value: number;
  /** Takes a value in the displayed unit and returns whether the stored value changed. */
  setValue(value: number): boolean;
};

/** Binds a control to one field of the setup form, so that no other field's change renders it. */
export function useNumericField(field: NumericField): NumericFieldBinding {
  const { settings } = useAppStores();
  const unit = useSettings((state) => state.unit);
  const storedValue = useConfig((config) => config[field]);

  function setValue(value: number): boolean {
    const nextStoredValue = convertToStoredValue(field, value, unit);
    const hasChanged = nextStoredValue !== settings.getState().settings.currentConfig[field];
    if (hasChanged) settings.getState().updateConfig({ [field]: nextStoredValue });
    return hasChanged;
  }

  return { storedValue, value: convertToControlValue(field, storedValue, unit), setValue };
}
