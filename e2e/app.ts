import { expect, type Page, test as base } from "@playwright/test";
import { delay } from "es-toolkit";
import { dayOf, shiftDay } from "@/domain/diary/days";
import { datedGoals, DEFAULT_GOALS } from "@/domain/goals/goals";
import { catalogItems, newUser, seed, type TestUser } from "@testing/backend";
import { entryOf } from "@testing/builders";

export { expect };

/** USDA 2709610, with 400 mg of potassium per 100 g. */
export const GREENS = "Mustard greens, fresh, cooked, fat added";
export const GREENS_ID = 2709610;
export const WORKED_DINNER = [
  [171477, 86],
  [170093, 173],
  [169141, 62.5],
  [171265, 244],
];

export const daysAgo = (days) => shiftDay(dayOf(new Date()), -days);

/** Each row is [fdcId, grams, other fields]; entries go to today's dinner unless told otherwise. */
export async function seedEntries(user, rows) {
  const items = await catalogItems();
  await seed(
    user,
    "log_entries",
    rows.map(([fdcId, grams, fields]) =>
      entryOf(items.get(fdcId), grams, { date: daysAgo(0), ...fields }),
    ),
  );
}

/** The app as a user drives it: by roles, names and visible text. */
class App {
  constructor(readonly page: Page) {}

  role(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === "string" });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  field(name) {
    return this.page
      .getByLabel(name, { exact: typeof name === "string" })
      .filter({ visible: true });
  }

  tap(name, role = "button") {
    return this.role(role, name).click();
  }

  /** Two touches at one spot, whatever comes to be there. Their own time stamps keep a slow machine from parting them. */
  async doubleTap(locator, gapMs) {
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const devtools = await this.page.context().newCDPSession(this.page);
    const touch = (time) =>
      Promise.all(
        [
          ["touchStart", [{ x: x + width / 2, y: y + height / 2 }]],
          ["touchEnd", []],
        ].map(([type, touchPoints]) =>
          devtools.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: time / 1000 }),
        ),
      );
    const start = Date.now();
    await Promise.all([touch(start), delay(gapMs).then(() => touch(start + gapMs))]);
    await this.page.waitForTimeout(500);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** As the browser's font size setting does. */
  async scaleText(scale) {
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
  }

  async expectTaps(count, errand) {
    await this.page.evaluate(() => {
      window.taps = 0;
      window.onpointerdown = () => void (window.taps += 1);
    });
    await errand();
    expect(await this.page.evaluate(() => window.taps)).toBe(count);
  }

  tab(name) {
    return this.tap(name, "tab");
  }

  async fill(values) {
    for (const [name, text] of Object.entries(values)) await this.field(name).fill(String(text));
  }

  async submitSignIn({ email, password }) {
    await this.fill({ Email: email, Password: password });
    await this.tap("Sign in");
  }

  async signIn(user) {
    await this.page.goto("/");
    await this.submitSignIn(user);
    await this.expectSynced();
  }

  async pick(name, query = name) {
    await this.fill({ "Search foods": query });
    await this.id("result-name").getByText(name, { exact: true }).first().click();
  }

  async openFood(name, meal = "Dinner") {
    await this.tap(`Add to ${meal}`);
    await this.pick(name);
  }

  async logShown(meal = "Dinner") {
    await this.tap("Log");
    await this.tap(`Log to ${meal}`);
    await expect(this.role("button", "+ Fluid")).toBeVisible();
  }

  async log(name, amount, unit = "g") {
    await this.openFood(name);
    await this.tap(unit, "radio");
    await this.fill({ Quantity: amount });
    await this.logShown();
  }

  expectBar(nutrient, start) {
    const literal = start.replace(/[.]/g, "\\.");
    return expect(this.role("progressbar", nutrient)).toHaveAttribute(
      "aria-valuetext",
      new RegExp(`^${literal}`),
    );
  }

  expectBarColor(nutrient, hex) {
    const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
    return expect(this.role("progressbar", nutrient).getByTestId("bar-fill")).toHaveCSS(
      "background-color",
      `rgb(${channels.join(", ")})`,
    );
  }

  expectSynced() {
    return expect(this.id("sync-line")).toHaveText(/^Last synced [^·]*$/);
  }

  /** Reads as a person would, with a space where the layout has a gap. */
  expectWords(locator, words) {
    return expect(locator).toContainText(words, { useInnerText: true });
  }

  stored(key) {
    return this.page.evaluate(
      (name) =>
        new Promise((resolve) => {
          indexedDB.open("keyval-store").onsuccess = ({ target }) => {
            const reading = target.result.transaction("keyval").objectStore("keyval").get(name);
            reading.onsuccess = () => resolve(reading.result);
          };
        }),
      key,
    );
  }

  /** Writes straight to the browser's device store. */
  store(key, text) {
    return this.page.evaluate(
      ([name, value]) =>
        new Promise((resolve) => {
          indexedDB.open("keyval-store").onsuccess = ({ target }) => {
            const transaction = target.result.transaction("keyval", "readwrite");
            transaction.objectStore("keyval").put(value, name);
            transaction.oncomplete = () => resolve(null);
          };
        }),
      [key, text],
    );
  }
}

export const test = base.extend<{ app: App; secondPhone: App; user: TestUser }>({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new App(await context.newPage()));
    await context.close();
  },
  // Playwright reads a fixture's needs from this pattern, so it has to be there even when empty.
  // eslint-disable-next-line no-empty-pattern
  user: async ({}, provide) => {
    const user = await newUser();
    await seed(user, "goals", [datedGoals("2020-01-01", DEFAULT_GOALS)]);
    await provide(user);
  },
});
