import { addDays, getMonday } from "@/lib/local-date";
import type { Database } from "@/src/database/database";
import type { DiveLog } from "@/src/types/dive-log";

type JsonColumn = "config" | "phaseDurations" | "alertsFired" | "taps";
type DiveRow = Omit<DiveLog, JsonColumn> & Record<JsonColumn, string>;

export type DayCount = { localDate: string; diveCount: number };

export type Statistics = {
  /** Completed dives on each day of the week, Monday first. */
  week: DayCount[];
  practisedDayCount: number;
};

function parseRow(row: DiveRow): DiveLog {
  return {
    ...row,
    config: JSON.parse(row.config),
    phaseDurations: JSON.parse(row.phaseDurations),
    alertsFired: JSON.parse(row.alertsFired),
    taps: JSON.parse(row.taps),
  };
}

export function saveDive(database: Database, dive: DiveLog): Promise<void> {
  const row: DiveRow = {
    ...dive,
    config: JSON.stringify(dive.config),
    phaseDurations: JSON.stringify(dive.phaseDurations),
    alertsFired: JSON.stringify(dive.alertsFired),
    taps: JSON.stringify(dive.taps),
  };
  return database.upsertRow("dives", row);
}

export function deleteDive(database: Database, id: string): Promise<void> {
  return database.runStatement("DELETE FROM dives WHERE id = ?", [id]);
}

/** Resolves to at most `limit` dives, newest first, that follow `cursor` in that order. */
export async function readDives(
  database: Database,
  limit: number,
  cursor?: DiveLog,
): Promise<DiveLog[]> {
  const condition = cursor ? "WHERE (localDate, startedAt, id) < (?, ?, ?)" : "";
  const cursorValues = cursor ? [cursor.localDate, cursor.startedAt, cursor.id] : [];
  const rows = await database.selectRows<DiveRow>(
    `SELECT * FROM dives ${condition} ORDER BY localDate DESC, startedAt DESC, id DESC LIMIT ?`,
    [...cursorValues, limit],
  );
  return rows.map(parseRow);
}

/** Resolves to the last `limit` completed drills that have a tap, oldest first. */
export async function readScoredDrills(database: Database, limit: number): Promise<DiveLog[]> {
  const rows = await database.selectRows<DiveRow>(
    `SELECT * FROM dives WHERE status = 'completed' AND taps <> '[]'
     ORDER BY startedAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseRow).reverse();
}

/** Counts completed dives. The week is the one that contains the local date `today`. */
export async function readStatistics(database: Database, today: string): Promise<Statistics> {
  const monday = getMonday(today);
  const dayCounts = await database.selectRows<DayCount>(
    `SELECT localDate, COUNT(*) AS diveCount FROM dives
     WHERE status = 'completed' AND localDate BETWEEN ? AND ? GROUP BY localDate`,
    [monday, addDays(monday, 6)],
  );
  const [total] = await database.selectRows<{ dayCount: number }>(
    "SELECT COUNT(DISTINCT localDate) AS dayCount FROM dives WHERE status = 'completed'",
  );
  const week = Array.from({ length: 7 }, (_, dayIndex) => {
    const localDate = addDays(monday, dayIndex);
    return dayCounts.find((day) => day.localDate === localDate) ?? { localDate, diveCount: 0 };
  });
  return { week, practisedDayCount: total?.dayCount ?? 0 };
}
