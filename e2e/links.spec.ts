import { expect, test } from "./support/fixtures";
import { MILK } from "../test/scenario";

test("opens a linked task above the Tasks tab", async ({ app }) => {
  await app.dev.seedTasks([MILK]);
  await app.launch(`/task/${MILK.id}`);
  await expect(app.getTextbox("Title")).toHaveValue("Buy milk");

  await app.getButton("Cancel").click();
  await app.expectSections({ Today: ["Buy milk"] });
});

test("replaces an invalid date in a link with today", async ({ app }) => {
  await app.launch("/task/new?date=2027-02-30");
  await expect(app.getButton("Due date, Thu, Jan 7")).toBeVisible();
});

for (const [url, heading] of Object.entries({
  "/task/unknown": "Task not found",
  "/unknown": "Page not found",
  "/_sitemap": "Page not found",
})) {
  test(`leads back to the Tasks tab from ${url}`, async ({ app }) => {
    await app.launch(url);
    await expect(app.getHeading(heading)).toBeVisible();

    await app.getButton("Go to Tasks").click();
    await app.getButton("Add task").click();
    await expect(app.getHeading("New task")).toBeVisible();
  });
}
