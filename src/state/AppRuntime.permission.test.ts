import { buildFields } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp } from "../../test/logic/TestApp";
import { DENTIST } from "../../test/scenario";

async function requestPermission(app) {
  app.runtime.permission.request();
  await app.waitUntilIdle();
}

test("the permission is not requested at launch or on foreground", async () => {
  const app = await launchApp([DENTIST], { permission: "undetermined" });

  await app.enterForeground();

  expect(await app.notifier.getPermission()).toBe("undetermined");
});

test.each(["denied", "undetermined"])(
  "a task saves while the permission is %s",
  async (permission) => {
    const app = await launchApp([], { permission });

    await app.runCommand("addTask", buildFields(DENTIST));

    expect(app.readTaskRows()).toMatchObject([buildFields(DENTIST)]);
    expect(app.runtime.permission.store.getState()).toBe(permission);
    expect(await app.repository.listScheduledNotifications()).toEqual([]);
  },
);

describe.each([
  ["granted", [DENTIST.id]],
  ["denied", []],
])("once the permission is %s, the pending tasks are %j", (permission, expectedTaskIds) => {
  test.each([
    [
      "at the prompt",
      async (app) => {
        app.notifier.promptResult = permission;
        await requestPermission(app);
      },
    ],
    [
      "in the system settings",
      async (app) => {
        app.notifier.setPermission(permission);
        await app.enterForeground();
      },
    ],
  ])("%s", async (_description, changePermission) => {
    const app = await launchApp([DENTIST], { permission: "undetermined" });

    await changePermission(app);

    expect(app.runtime.permission.store.getState()).toBe(permission);
    expect(app.listPendingTaskIds()).toEqual(expectedTaskIds);
  });
});

test.each(["granted", "denied"])(
  "a request shows no prompt once the permission is %s",
  async (permission) => {
    const app = await launchApp([], { permission });
    jest.spyOn(app.notifier, "requestPermission");

    await requestPermission(app);

    expect(app.notifier.requestPermission).not.toHaveBeenCalled();
  },
);

test("a failed request can be repeated", async () => {
  spyOnWarnings();
  const app = await launchApp([DENTIST], { permission: "undetermined" });
  jest
    .spyOn(app.notifier, "requestPermission")
    .mockRejectedValueOnce(new Error("Injected prompt failure"));

  await requestPermission(app);
  expect(app.runtime.permission.store.getState()).toBe("undetermined");

  await requestPermission(app);
  expect(app.listPendingTaskIds()).toEqual([DENTIST.id]);
});

test("a second request while the permission prompt is open shows no second prompt", async () => {
  const app = await launchApp([], { permission: "undetermined" });
  // Android reports the first refusal as undetermined, and treats a second one as permanent.
  app.notifier.promptResult = "undetermined";
  jest.spyOn(app.notifier, "requestPermission");

  app.runtime.permission.request();
  app.runtime.permission.request();
  await app.waitUntilIdle();

  expect(app.notifier.requestPermission).toHaveBeenCalledTimes(1);
});
