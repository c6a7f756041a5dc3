import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./app";
import { layoutFaults } from "./layoutFaults";

const LOOKS = [
  { name: "light", colorScheme: "light", width: 390, textScale: 1 },
  { name: "dark", colorScheme: "dark", width: 390, textScale: 1 },
  { name: "narrow", colorScheme: "dark", width: 320, textScale: 1 },
  { name: "large", colorScheme: "light", width: 320, textScale: 2 },
];

/** Defines tests once for each look. Their `check` takes a screenshot, and runs axe and the layout checks. */
export function inEveryLook(defineTests) {
  for (const { name: look, colorScheme, width, textScale } of LOOKS) {
    test.describe(`${look}: ${width} wide, ${textScale * 100}% text`, () => {
      test.use({ colorScheme, viewport: { width, height: 844 } });
      test.slow();
      test.beforeEach(({ app }) => app.scaleText(textScale));

      defineTests(async ({ page }, screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        await page.screenshot({ path: `.tmp/screens/${look}-${screen}.png` });
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      }, textScale);
    });
  }
}
