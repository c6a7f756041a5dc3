/** Whatever has a name and can tell whose it is: a food or a part, a Loggable, or an entry. */
export type Named = { name: string } & (
  { source: string } | { isOwn: boolean } | { refId: string | null }
);

/** A data type and a code. The ids of own foods and meals are UUIDs. */
const USDA_ID = /^[a-z]+-(fdc)?\d+$/;

export function isUsdaNamed(named: Named): boolean {
  if ("isOwn" in named) return !named.isOwn;
  return "source" in named ? named.source === "usda" : USDA_ID.test(named.refId ?? "");
}
