/** A reader hears only changes to a live region that it already knows. */
const REGION_KNOWN_AFTER_MS = 100;
const REGION_KEPT_FOR_MS = 7000;

function speakThroughRegion(text: string): void {
  const region = document.createElement("div");
  region.setAttribute("aria-live", "polite");
  region.style.cssText = "position: fixed; width: 1px; height: 1px; clip-path: inset(50%)";
  // While a dialog is open, readers ignore what is outside it.
  (document.querySelector("[role=dialog]") ?? document.body).append(region);
  setTimeout(() => (region.textContent = text), REGION_KNOWN_AFTER_MS);
  setTimeout(() => region.remove(), REGION_KEPT_FOR_MS);
}

/** React Native's announcements do nothing in a browser. */
export function speak(text: string): void {
  const page: Document & { ariaNotify?(text: string): void } = document;
  if (page.ariaNotify) page.ariaNotify(text);
  else speakThroughRegion(text);
}
