/** Runs in the page: text that leaves the screen or its box, words broken in two, and small targets. */
export function layoutFaults() {
  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const box = node.parentElement.closest("div, h1, h2")?.getBoundingClientRect();
    for (const word of node.data.matchAll(/\d[\d,.]*|[A-Za-z]{2,11}\b/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.some(({ left, right }) => left < 0 || right > Math.min(innerWidth, box.right + 1)))
        faults.push(`clipped: ${word[0]}`);
      if (lines.length > 1 && !node.data.includes("@"))
        faults.push(`broken: ${word[0]} in "${node.data}"`);
    }
  }
  for (const control of document.querySelectorAll(
    "button, input, [role=tab], [role=radio], [role=switch]",
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.9)
      faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
}
