import { mockDatabase } from "../../test/native-modules/expoSqlite";

import { openDatabaseAsync } from "expo-sqlite";

import { openDeviceConnection } from "@/storage/openDeviceConnection";

test("opens a connection of its own", async () => {
  await openDeviceConnection();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith("dayleaf.db", { useNewConnection: true });
});

test("prepares a statement once", async () => {
  const connection = await openDeviceConnection();

  expect(await connection.getAllAsync("SELECT ? AS value", [1])).toEqual([{ value: 1 }]);
  expect(await connection.getAllAsync("SELECT ? AS value", [2])).toEqual([{ value: 2 }]);
  expect(mockDatabase.prepareAsync).toHaveBeenCalledTimes(1);
});

test("runs a statement again after it has failed", async () => {
  const connection = await openDeviceConnection();
  const sql = "SELECT json(?) AS value";

  await expect(connection.getAllAsync(sql, ["{"])).rejects.toThrow("malformed JSON");
  expect(await connection.getAllAsync(sql, ["{}"])).toEqual([{ value: "{}" }]);
});
