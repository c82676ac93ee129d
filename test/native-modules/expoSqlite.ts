/** A mock of expo-sqlite on real SQLite. Import it before the modules under test. */
import { WasmSqlConnection } from "../logic/WasmSqlConnection";

let connection: WasmSqlConnection;

/** As in SQLite, a statement that has failed repeats its error. */
async function prepareStatement(sql: string) {
  let lastResult = Promise.resolve([]);
  return {
    async executeAsync(parameters) {
      lastResult = lastResult.then(() => connection.getAllAsync(sql, parameters));
      const rows = await lastResult;
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: () => lastResult,
  };
}

export const mockDatabase = {
  execAsync: (sql: string) => connection.execAsync(sql),
  prepareAsync: jest.fn(prepareStatement),
};

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

beforeEach(() => {
  connection = new WasmSqlConnection();
  mockDatabase.prepareAsync.mockReset().mockImplementation(prepareStatement);
});
afterEach(() => connection.close());
