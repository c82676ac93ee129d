import { chromium } from "@playwright/test";

import { AppDriver } from "./support/AppDriver";
import { expect, recordViolations, test } from "./support/fixtures";
import { MILK } from "../test/scenario";

test("keeps a task when the browser is killed as the editor closes", async ({
  launchOptions,
  previewUrl,
}, testInfo) => {
  async function launchBrowser() {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath("profile"),
      launchOptions,
    );
    const violations = recordViolations(context, previewUrl);
    const app = new AppDriver(await context.newPage());
    await app.launch(previewUrl);
    return { context, violations, app };
  }

  const first = await launchBrowser();
  const session = await first.context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const browserProcess = processInfo.find(({ type }) => type === "browser")!;
  await first.app.startNewTask("Buy milk");
  await first.app.saveTask();
  const closeEvent = first.context.waitForEvent("close");
  process.kill(browserProcess.id, "SIGKILL");
  await closeEvent;

  const second = await launchBrowser();
  await expect(second.app.getCheckbox("Buy milk")).toBeVisible();
  expect([...first.violations, ...second.violations]).toEqual([]);
  await second.context.close();
});

test("explains a database that does not open, and opens it on retry", async ({
  app,
  page,
  context,
}) => {
  await app.dev.seedTasks([MILK]);
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.page.goto("/");
  await expect(
    secondApp.getText("Dayleaf is open in another tab. Close that tab first."),
  ).toBeVisible();

  await page.close();
  await secondApp.getButton("Try again").click();

  await secondApp.expectSections({ Today: ["Buy milk"] });
});
