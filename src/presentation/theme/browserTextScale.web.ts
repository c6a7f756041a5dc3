const USUAL_FONT_SIZE = 16;

/** React Native for Web sizes text in pixels, which ignore the browser's font size setting. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
