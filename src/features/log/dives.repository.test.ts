import { initializeDatabase } from "@/src/database/database";
import { openMemoryConnection } from "@/tests/support/memory-storage";
import { createDive, subtractHours } from "@/tests/support/records";

import { readDives, readScoredDrills, readStatistics, saveDive } from "./dives.repository";

async function createDatabase(dives) {
  const database = await initializeDatabase(await openMemoryConnection());
  for (const dive of dives) await saveDive(database, dive);
  return database;
}

async function readWeekCounts(dives, today) {
  const { week } = await readStatistics(await createDatabase(dives), today);
  return week.map((day) => day.diveCount);
}

test("a dive reads back as it was saved", async () => {
  const dive = createDive({ config: { practiceMode: "holdToReveal" }, tapErrorsS: { pull: 1 } });

  expect(await readDives(await createDatabase([dive]), 10)).toEqual([dive]);
});

test("pages neither skip nor repeat dives that share a start time", async () => {
  const database = await createDatabase([createDive(), createDive(), createDive()]);

  const firstPage = await readDives(database, 2);
  const secondPage = await readDives(database, 2, firstPage[1]);

  expect([...firstPage, ...secondPage]).toEqual(await readDives(database, 10));
});

test("the week ends at midnight on Sunday, local time", async () => {
  const dives = [new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 0)].map((startedAt) =>
    createDive({ startedAt }),
  );

  expect(await readWeekCounts(dives, "2027-01-10")).toEqual([0, 0, 0, 0, 0, 0, 1]);
  expect(await readWeekCounts(dives, "2027-01-11")).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test.each([
  ["23", 2, 14, "2027-03-14"],
  ["25", 10, 7, "2027-11-07"],
])(
  "a Sunday of %s hours keeps both its ends in its week",
  async (_hourCount, monthIndex, day, today) => {
    const dives = [
      new Date(2027, monthIndex, day, 0, 5),
      new Date(2027, monthIndex, day, 23, 55),
    ].map((startedAt) => createDive({ startedAt }));

    expect(await readWeekCounts(dives, today)).toEqual([0, 0, 0, 0, 0, 0, 2]);
  },
);

test("a dive keeps the date of the time zone in which it started", async () => {
  // Monday morning in Auckland, which is Sunday in UTC and in the time zone of this test.
  const aucklandDive = {
    ...createDive({ startedAt: new Date("2027-01-10T19:00Z") }),
    localDate: "2027-01-11",
  };

  expect(await readWeekCounts([aucklandDive], "2027-01-11")).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test("days practised counts the dates of completed dives in all weeks", async () => {
  const database = await createDatabase([
    createDive(),
    createDive(),
    createDive({ startedAt: subtractHours(9000) }),
    createDive({ startedAt: subtractHours(48), abortedAtS: 5 }),
  ]);

  expect((await readStatistics(database, "2027-01-09")).practisedDayCount).toBe(2);
});

test("every query of the log uses an index and sorts nothing", async () => {
  const database = await createDatabase([]);
  const selectRows = jest.spyOn(database, "selectRows");
  await readDives(database, 30);
  await readDives(database, 30, createDive());
  await readStatistics(database, "2027-01-09");
  await readScoredDrills(database, 20);

  const plans = await Promise.all(
    selectRows.mock.calls.map(([sql, parameters]) =>
      database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  expect(plans).toEqual(
    Array(5).fill([
      expect.objectContaining({ detail: expect.stringMatching(/USING (COVERING )?INDEX/) }),
    ]),
  );
});

test("scored drills leave out aborted drills and drills with no tap", async () => {
  const config = { practiceMode: "dialOnly" };
  const scoredDrill = createDive({ config, tapErrorsS: { pull: 1 } });
  const database = await createDatabase([
    scoredDrill,
    createDive({ config }),
    createDive({ config, tapErrorsS: { breakoff: 1 }, abortedAtS: 55 }),
  ]);

  expect(await readScoredDrills(database, 20)).toEqual([scoredDrill]);
});
