import { LONGEST_NAME, nameKey } from "./ownName";

function shortened(name: string, room: number): string {
  const letters = [...name];
  if (letters.length <= room) return name;
  // The last word may be cut through, so it goes whole where there is more than one.
  const start = letters.slice(0, room).join("");
  return `${start.replace(/[\s,;:]+[^\s,;:]{0,20}$|.$/u, "")}…`;
}

/** `wanted` as a name that may be saved: cut short if too long, and numbered if taken. */
export function freeName(wanted: string, taken: readonly { name: string }[]): string {
  const takenKeys = new Set(taken.map(({ name }) => nameKey(name)));
  for (let number = 1; ; number++) {
    const ending = number > 1 ? ` (${number})` : "";
    const name = shortened(wanted, LONGEST_NAME - ending.length) + ending;
    if (!takenKeys.has(nameKey(name))) return name;
  }
}
