import { QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";

import { SEED } from "../../test/logic/arbitraries";
import { Breakpoint } from "../../test/logic/Breakpoint";
import { commandTemplateArbitrary, resolveCommand } from "../../test/logic/randomCommands";
import { launchApp } from "../../test/logic/TestApp";
import { BINS, DENTIST, MILK, PILL, RENT, TODAY, TRAIN } from "../../test/scenario";

const INITIAL_TASKS = [BINS, DENTIST, MILK, PILL, RENT, TRAIN];

test.each([SEED, SEED + 1, SEED + 2])(
  "200 commands issued without waiting match the same commands one at a time (seed %i)",
  async (seed) => {
    const sequentialApp = await launchApp(INITIAL_TASKS);
    const commands = [];
    const expectedResults = [];
    for (const template of fc.sample(commandTemplateArbitrary, { seed, numRuns: 200 })) {
      const command = resolveCommand(template, sequentialApp.readTaskRows());
      commands.push(command);
      expectedResults.push(await sequentialApp.runCommand(command.name, ...command.parameters));
    }
    const app = await launchApp(INITIAL_TASKS);
    await app.readCachedLists();

    const results = await Promise.all(
      commands.map(({ name, parameters }) => app.runCommand(name, ...parameters)),
    );

    expect(results).not.toContain(null);
    expect(results).toEqual(expectedResults);
    expect(app.connection.readTables()).toEqual(sequentialApp.connection.readTables());
    expect(await app.readCachedLists()).toEqual(await app.readStoredLists());
  },
);

test("a list whose first read returns after a command includes that command", async () => {
  const app = await launchApp([MILK]);
  const { taskCache } = app.runtime;
  const filter = { type: "completedSince", date: TODAY };
  const staleResult = await app.repository.listTasks(filter);
  const breakpoint = new Breakpoint();
  jest
    .spyOn(app.repository, "listTasks")
    .mockImplementationOnce(() => breakpoint.suspend().then(() => staleResult));
  const observer = new QueryObserver(taskCache.queryClient, taskCache.getListQuery(filter));
  const onResult = jest.fn();
  observer.subscribe(onResult);

  await breakpoint.reached;
  const { after } = await app.runCommand("completeTask", MILK.id);
  breakpoint.resume();
  await app.waitUntilIdle();

  expect(onResult).toHaveBeenLastCalledWith(expect.objectContaining({ data: after }));
});
