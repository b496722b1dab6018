import { useTranslation } from "react-i18next";

import { formatLocalDate } from "@/lib/format-date";
import { formatDuration, formatNumber } from "@/lib/format-number";
import { addDays } from "@/lib/local-date";
import { convertFromFeet } from "@/lib/units";
import { useSettings } from "@/src/features/stores/stores-context";
import type { Unit } from "@/src/types/jump";
import type { Language } from "@/src/types/settings";

/** Formatters bound to the user's unit and language. */
type Format = {
  unit: Unit;
  language: Language;
  unitSymbol: string;
  rateSymbol: string;
  /** "14,000" */
  formatAltitude(altFt: number): string;
  /** "14,000 ft" */
  formatAltitudeWithUnit(altFt: number): string;
  /** "15" or "4.6" */
  formatRate(rateFps: number): string;
  /** "4:03", or "0:50.3" with one fraction digit */
  formatClock(durationS: number, fractionDigits?: number): string;
  /** "1.2 s" */
  formatSeconds(durationS: number): string;
  /** "Today", "Yesterday" or the date, relative to the local date `today` */
  formatDay(localDate: string, today: string): string;
};

export function useFormat(): Format {
  const { t } = useTranslation();
  const unit = useSettings((settings) => settings.unit);
  const language = useSettings((settings) => settings.language);
  const unitSymbol = t(`units.symbol.${unit}`);

  function formatAltitude(altFt: number): string {
    return formatNumber(convertFromFeet(altFt, unit), language);
  }

  return {
    unit,
    language,
    unitSymbol,
    rateSymbol: t(`units.rateSymbol.${unit}`),
    formatAltitude,
    formatAltitudeWithUnit: (altFt) => `${formatAltitude(altFt)}\u00A0${unitSymbol}`,
    formatRate(rateFps) {
      const rate = convertFromFeet(rateFps, unit);
      return formatNumber(rate, language, unit === "ft" && Number.isInteger(rate) ? 0 : 1);
    },
    formatClock: (durationS, fractionDigits) => formatDuration(durationS, language, fractionDigits),
    formatSeconds: (durationS) =>
      t("units.seconds", { value: formatNumber(durationS, language, 1) }),
    formatDay(localDate, today) {
      if (localDate === today) return t("common.today");
      if (localDate === addDays(today, -1)) return t("common.yesterday");
      const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
      return formatLocalDate(localDate, language, isSameYear ? "day" : "dayWithYear");
    },
  };
}
