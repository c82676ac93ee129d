/** @jest-environment-options {"timeZone": "America/New_York"} */
import { createDraft } from "@/domain/taskDraft";

import { launchApp } from "../../test/logic/TestApp";
import { TODAY } from "../../test/scenario";

test.each(["00:30", "23:30"])(
  "at %s in America/New_York, today is the local date",
  async (time) => {
    const app = await launchApp([], { now: `${TODAY}T${time}-05:00` });
    const now = app.runtime.clock.store.getState();

    await app.runCommand("addTask", createDraft("Buy milk", now.date));

    expect(now).toEqual({ date: TODAY, time });
    expect(app.readTaskRows()).toMatchObject([{ dueDate: TODAY }]);
    expect(app.getDueGroups().today).toEqual(app.readTaskRows());
  },
);
