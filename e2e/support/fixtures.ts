import { test as base, expect, type BrowserContext } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { startPreviewServer } from "../../scripts/startPreviewServer";
import { NOW } from "../../test/scenario";

const STATIC_PATH_PATTERN = /^\/(_expo\/static\/|assets\/|favicon\.ico$)/;

/** Returns a live list of the context's console errors and of its requests for non-static files. */
export function recordViolations(context: BrowserContext, previewUrl: string) {
  const violations: string[] = [];
  context.on("request", (request) => {
    const { origin, pathname } = new URL(request.url());
    const isStatic = request.isNavigationRequest() || STATIC_PATH_PATTERN.test(pathname);
    if (origin !== previewUrl || request.method() !== "GET" || !isStatic) {
      violations.push(`Request: ${request.method()} ${request.url()}`);
    }
  });
  context.on("page", (page) =>
    page.on("websocket", (socket) => violations.push(`WebSocket: ${socket.url()}`)),
  );
  context.on("weberror", (webError) => violations.push(`Uncaught: ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error") {
      violations.push(`Console: ${message.text()}`);
    }
  });
  return violations;
}

export const test = base.extend<{ app: AppDriver; startTime: string }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  startTime: [NOW, { option: true }],

  context: async ({ context, previewUrl }, provide) => {
    const violations = recordViolations(context, previewUrl);
    await provide(context);
    expect(violations).toEqual([]);
  },

  /** A fresh install whose clock runs from `startTime`. */
  app: async ({ page, startTime }, provide) => {
    await page.clock.install({ time: startTime });
    const app = new AppDriver(page);
    await app.launch();
    await provide(app);
  },
});

export { expect };
