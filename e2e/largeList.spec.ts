import { expect, test } from "./support/fixtures";
import { BENCHMARK_TIME, generateTasks } from "../bench/generateTasks";

const MAX_MOUNTED_ROW_COUNT = 60;

test.use({ startTime: BENCHMARK_TIME });

test("stays usable with 2,000 open tasks, 200 series and 20,000 done tasks", async ({
  app,
  page,
}) => {
  async function expectFilledViewport() {
    const listBlankOffsets = () =>
      page.evaluate(() =>
        Array.from({ length: 10 }, (_, index) => 150 + index * 50).filter((y) =>
          [y, y + 3].every((probeY) => !document.elementFromPoint(200, probeY)?.closest("button")),
        ),
      );
    await expect.poll(listBlankOffsets).toEqual([]);
    expect(await page.locator("[role=checkbox]").count()).toBeLessThanOrEqual(
      MAX_MOUNTED_ROW_COUNT,
    );
  }

  await app.dev.setNotificationPermission("granted");
  await app.dev.seedTasks(generateTasks("large-list", 2000));
  expect(await app.listFireTimes()).toHaveLength(50);

  await test.step("scrolling leaves no blank rows", async () => {
    await page.mouse.move(200, 400);
    for (const deltaY of [0, 900, 40_000, 60_000, -25_000]) {
      await page.mouse.wheel(0, deltaY);
      await page.clock.runFor(300);
      await expectFilledViewport();
    }
  });

  await test.step("a new task and the Completed section scroll into view", async () => {
    await app.quickAddTask("Walk the dog");
    await expect(app.getRow("Walk the dog")).toBeInViewport({ ratio: 1 });
    await app.getSwitch("Show completed").click();
    await expect(app.getRow("Completed")).toBeInViewport({ ratio: 0.9 });
    await expectFilledViewport();
    await app.getSwitch("Show completed").press("Space");
    await expect(app.getRow("Overdue")).toBeInViewport();
    await expectFilledViewport();
  });

  await test.step("the calendar shows history and projections", async () => {
    await app.openTab("Calendar");
    await app.getButton("Previous month").click();
    await expect(app.getDay("2026-12-15")).toHaveAccessibleName(/all done$/);
    await app.getButton("Next month").click({ clickCount: 10 });
    await expect(app.getDay("2027-10-15")).toHaveAccessibleName(/open tasks$/);
    expect(await page.locator("[role=checkbox]").count()).toBeLessThanOrEqual(
      MAX_MOUNTED_ROW_COUNT,
    );
  });
});
