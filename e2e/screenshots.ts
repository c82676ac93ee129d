import { copyFile, mkdir } from "node:fs/promises";

import { test } from "./support/fixtures";
import { SAMPLE_TIME, visitScreenStates } from "./support/screenStates";

const README_FILE_NAMES = [
  "tasks-light.png",
  "editor-light.png",
  "calendar-dark.png",
  "settings-dark.png",
];
const README_WIDTH = 390;
const README_DIRECTORY = "docs/screenshots";
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: README_WIDTH, height: 844 },
  { width: 820, height: 1024 },
  { width: 1024, height: 768 },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ["light", "dark"] as const) {
    test.describe(() => {
      test.use({ viewport, colorScheme, startTime: SAMPLE_TIME });

      test(`writes ${colorScheme} screenshots at width ${viewport.width}`, async ({
        app,
        page,
      }) => {
        await mkdir(README_DIRECTORY, { recursive: true });
        await visitScreenStates(app, async (stateName) => {
          const fileName = `${stateName}-${colorScheme}.png`;
          const path = `dist/screenshots/${viewport.width}/${fileName}`;
          await page.screenshot({ path, style: "* { outline: none !important }" });
          if (viewport.width === README_WIDTH && README_FILE_NAMES.includes(fileName)) {
            await copyFile(path, `${README_DIRECTORY}/${fileName}`);
          }
        });
      });
    });
  }
}
