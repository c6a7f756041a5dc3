import { nameField } from "@/domain/numbers/fields";

/** `wanted` as a name that may be saved: cut short if too long, and numbered if taken. */
export function freeName(wanted: string, taken: readonly { name: string }[]): string {
  const takenNames = new Set(taken.map(({ name }) => name.toLowerCase()));
  for (let number = 1; ; number++) {
    const ending = number > 1 ? ` (${number})` : "";
    const letters = [...wanted];
    let name = wanted + ending;
    while (!nameField.safeParse(name).success && letters.pop())
      name = `${letters.join("").trimEnd()}…${ending}`;
    if (!takenNames.has(name.toLowerCase())) return name;
  }
}
