import { speak } from "./speak";

/** Outlasts a keystroke, and the change of screen that would cut the reader off. */
const SETTLE_MS = 500;

const waiting = new Set<{ text: string }>();

/**
 * The one way to tell a screen reader something: live regions are silent on iOS, and would repeat it elsewhere.
 * Gives a function that withdraws the text, and tells whether that was in time.
 */
export function announce(text: string): () => boolean {
  const turn = { text };
  waiting.add(turn);
  setTimeout(() => {
    if (!waiting.has(turn)) return;
    // One failure can show both in a form and as a message.
    for (const other of waiting) if (other.text === text) waiting.delete(other);
    speak(text);
  }, SETTLE_MS);
  return () => waiting.delete(turn);
}
