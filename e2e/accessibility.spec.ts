import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
import { SAMPLE_TIME, visitScreenStates } from "./support/screenStates";

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, startTime: SAMPLE_TIME });

    test("no screen or sheet has a serious or critical axe violation", async ({ app, page }) => {
      test.slow();
      await visitScreenStates(app, async (stateName) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const descriptions = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(descriptions, stateName).toEqual([]);
      });
    });
  });
}
