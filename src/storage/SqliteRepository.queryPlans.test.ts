import { Database } from "./Database";
import { SqliteRepository } from "./SqliteRepository";
import { buildTasks } from "../../test/logic/builders";
import { offsetDate } from "../../test/logic/temporalOracle";
import { insertTasks } from "../../test/logic/testDatabase";
import { WasmSqlConnection } from "../../test/logic/WasmSqlConnection";
import { TODAY } from "../../test/scenario";

const TASKS_PER_DATE = 20;
const HISTORY_DATES = Array.from({ length: 1000 }, (_date, index) =>
  offsetDate(TODAY, index - 999),
);

const SERIES_HEADS = buildTasks("Series", 200, () => ({ dueDate: TODAY, repeatRule: "daily" }));
/** Each date has one undated task, and the others are due on it. */
const DONE_TASKS = buildTasks("Done", HISTORY_DATES.length * TASKS_PER_DATE, (index) => {
  const date = HISTORY_DATES[Math.floor(index / TASKS_PER_DATE)];
  return {
    dueDate: index % TASKS_PER_DATE === 0 ? null : date,
    completedAt: `${date}T12:00:00.000Z`,
    seriesId: SERIES_HEADS[index % SERIES_HEADS.length].seriesId,
  };
});

const CALENDAR_SEARCHES = [
  expect.stringMatching(/^SEARCH .* INDEX .*dueDate>\? AND dueDate<\?/),
  expect.stringMatching(/^SEARCH .* INDEX .*completedAt>\? AND completedAt<\?/),
];

describe("with 200 series and 20,000 done tasks", () => {
  // The tests only read, so they share one database.
  const connection = new WasmSqlConnection();
  const repository = new SqliteRepository(new Database(async () => connection));

  /** Returns the result of `read`, the rows that SQLite returned for it, and its table accesses. */
  async function profileRead(read) {
    let result;
    const statements = await connection.recordStatements(async () => (result = await read()));
    const tableAccesses = statements
      .flatMap(({ sql, parameters }) =>
        connection.sqlite.all(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      )
      .map(({ detail }) => detail)
      .filter((detail) => /^(SCAN|SEARCH) /.test(detail));
    const rowCount = statements.reduce((sum, statement) => sum + statement.rowCount, 0);
    return { result, rowCount, tableAccesses };
  }

  beforeAll(async () => {
    await repository.open();
    await insertTasks(repository, [...SERIES_HEADS, ...DONE_TASKS]);
  });

  afterAll(() => connection.close());

  test("a month's done dates come from index ranges, with at most two rows per date", async () => {
    const range = { start: "2026-06-01", end: "2026-07-05" };
    const expected = HISTORY_DATES.filter((date) => date >= range.start && date <= range.end);

    const profile = await profileRead(() => repository.listDoneDates(range));

    expect(profile.result).toEqual(expected);
    expect(profile.rowCount).toBeLessThanOrEqual(2 * expected.length);
    expect(profile.tableAccesses).toEqual(CALENDAR_SEARCHES);
  });

  test.each([
    [{ type: "doneOnCalendarDate", date: "2026-06-15" }, TASKS_PER_DATE, CALENDAR_SEARCHES],
    [
      { type: "completedSince", date: "2027-01-01" },
      7 * TASKS_PER_DATE,
      [expect.stringMatching(/^SEARCH .* INDEX .*completedAt>\?/)],
    ],
    [
      { type: "open" },
      SERIES_HEADS.length,
      [expect.stringMatching(/^SEARCH .* INDEX .*status=\?/)],
    ],
  ])(
    "the list %j reads only its %i rows, through an index",
    async (filter, rowCount, tableAccesses) => {
      const { result, ...cost } = await profileRead(() => repository.listTasks(filter));

      expect(result.tasks).toHaveLength(rowCount);
      expect(cost).toEqual({ rowCount, tableAccesses });
    },
  );
});
