import fc from "fast-check";

import { planNotifications } from "./notificationPlan";
import { createOpenTasksArbitrary, SEED, timeArbitrary } from "../../test/logic/arbitraries";
import {
  listExpectedNotifications,
  sortNotifications,
  toInstant,
} from "../../test/logic/temporalOracle";

// The tested time zones change their offsets in the weeks after these dates.
test.each(["2027-03-27", "2027-09-04", "2027-10-02"])(
  "the plan on %s agrees with the Temporal oracle",
  (today) => {
    fc.assert(
      fc.property(createOpenTasksArbitrary(today, 30), timeArbitrary, (tasks, time) => {
        const now = new Date(toInstant(`${today}T${time}`));
        const plan = planNotifications(tasks, now).map(({ task, fireAtMs }) => ({
          taskId: task.id,
          fireAt: new Date(fireAtMs).toISOString(),
          title: task.title,
        }));

        expect(sortNotifications(plan)).toEqual(listExpectedNotifications(tasks, now));
      }),
      { seed: SEED, numRuns: 40 },
    );
  },
);
