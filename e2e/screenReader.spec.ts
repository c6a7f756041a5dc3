import { expect, GREENS, test } from "./app";

for (const way of ["ariaNotify", "a live region"]) {
  test(`a screen reader hears an alert and each answer once, through ${way}`, async ({
    app,
    user,
  }) => {
    const said = [];
    const heard = (words) => expect.poll(() => said.filter((text) => words.test(text)));
    await app.page.exposeFunction("hear", (text) => said.push(text));
    await app.page.addInitScript((hasAriaNotify) => {
      document.ariaNotify = hasAriaNotify ? window.hear : undefined;
      new MutationObserver((changes) =>
        changes.forEach(({ target }) => target.ariaLive && window.hear(target.textContent)),
      ).observe(document, { subtree: true, childList: true });
    }, way === "ariaNotify");

    await app.signIn(user);
    await app.log(GREENS, 525);
    await app.tap("See why");
    await heard(/^Potassium.*brought all of it/).toHaveLength(1);
    await app.tap(/^Sodium/, "radio");
    await heard(/^Sodium/).toHaveLength(1);
    await heard(/is over your goal/).toEqual([
      "Potassium is over your goal. Potassium: 2,100 of 2,000 mg",
    ]);
    expect(said).toEqual([...new Set(said)]);
  });
}
