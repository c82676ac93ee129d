import { expect, type Locator, type Page } from "@playwright/test";

import type { DevControls } from "../../dev/devControls";

const DRAG_STEP_COUNT = 12;

function matchLeadingName(name: string) {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(,|$)`);
}

/** Drives the preview through its accessible names and `window.devControls`. */
export class AppDriver {
  /** Calls the function of the same name on the page's `window.devControls`. */
  readonly dev = new Proxy({} as DevControls, {
    get: (_target, name: string) => (argument: unknown) =>
      // Playwright serializes a large array far more slowly than a JSON string.
      this.page.evaluate(
        ([name, json]) => window.devControls[name as "listTasks"](...(JSON.parse(json) as [])),
        [name, JSON.stringify([argument])] as const,
      ),
  });

  constructor(readonly page: Page) {}

  async launch(url = "/") {
    await this.page.goto(url);
    await this.page.waitForFunction(() => "devControls" in window);
  }

  getButton(name: string) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Finds a row, a section header or an editor field by the part of its name before the comma. */
  getRow(name: string) {
    return this.page.getByRole("button", { name: matchLeadingName(name) });
  }

  getCheckbox(title: string) {
    return this.page.getByRole("checkbox", { name: title, exact: true });
  }

  getTextbox(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getSwitch(name: string) {
    return this.page.getByRole("switch", { name });
  }

  getHeading(name: string) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getDialog(name: string) {
    return this.page.getByRole("dialog", { name, exact: true });
  }

  getText(text: string) {
    return this.page.getByText(text, { exact: true });
  }

  getDay(date: string) {
    return this.page.getByTestId(`calendar-day-${date}`).and(this.page.getByRole("button"));
  }

  async openTab(name: string) {
    await this.page.getByRole("tab", { name }).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async quickAddTask(title: string) {
    await this.getTextbox("Add a task for today").fill(title);
    await this.page.keyboard.press("Enter");
  }

  async startNewTask(title: string) {
    await this.getButton("Add task").click();
    await this.getTextbox("Title").fill(title);
  }

  async saveTask(scopeLabel?: string) {
    await this.getButton("Save").click();
    if (scopeLabel !== undefined) {
      await this.getButton(scopeLabel).click();
    }
    await expect(this.page.getByLabel("Title", { exact: true })).toHaveCount(0);
  }

  /** Checks an open task, and waits until the list has regrouped. */
  async completeTask(title: string) {
    await this.page.getByRole("checkbox", { name: title, exact: true, checked: false }).click();
    await this.dev.listTasks();
    await expect(this.page.getByRole("checkbox", { name: title, checked: true })).toHaveCount(0);
  }

  async pickDate(fieldName: string, date: string) {
    await this.getRow(fieldName).click();
    await this.getDay(date).click();
  }

  async pickRepeat(frequency: string, interval = "1") {
    await this.getRow("Repeat").click();
    await this.selectOption(frequency);
    await this.getTextbox("Repeat interval").fill(interval);
    await this.getButton("Done").click();
  }

  /** Presses the mouse at the center of `target` and moves it, without releasing it. */
  async startDrag(target: Locator, deltaX: number, deltaY = 0) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
      steps: DRAG_STEP_COUNT,
    });
  }

  async swipeHorizontally(target: Locator, deltaX = -160) {
    await this.startDrag(target, deltaX);
    await this.page.mouse.up();
  }

  async swipeByTouch(target: Locator, deltaX: number, deltaY: number) {
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const progress = step / DRAG_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [
          { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
        ],
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  /** Maps each mounted section's title to its task titles, in visual order. */
  async readSections() {
    const entries = await this.page
      .getByRole("checkbox")
      .or(this.page.getByRole("button").and(this.page.locator("[aria-expanded]")))
      .evaluateAll((elements) =>
        elements
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((element) => ({ role: element.role, name: element.ariaLabel! })),
      );
    const sections: Record<string, string[]> = {};
    let titles: string[] = [];
    for (const { role, name } of entries) {
      if (role === "checkbox") {
        titles.push(name);
      } else {
        titles = sections[name.split(",")[0]!] = [];
      }
    }
    return sections;
  }

  async expectSections(expected: Record<string, string[]>) {
    await expect
      .poll(async () => Object.entries(await this.readSections()))
      .toEqual(Object.entries(expected));
  }

  /** Lists the stored tasks as sorted "status dueDate" strings. */
  async listOccurrences() {
    return (await this.dev.listTasks()).map((task) => `${task.status} ${task.dueDate}`).sort();
  }

  async listFireTimes() {
    return (await this.dev.listScheduledNotifications()).map(({ fireAt }) => fireAt);
  }
}
