const SHORT_PHRASE = /^[a-z-]+( [a-z-]+){0,3}$/;

/** A name on screen as it would be said, or null where a short name would mislead. */
export function everydayWords(shown: string): string | null {
  const [head = ""] = shown.toLowerCase().split(", ");
  return SHORT_PHRASE.test(head) && !shown.includes(", and ") ? head : null;
}
