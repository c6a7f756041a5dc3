import { everydayWords } from "./everydayWords";
import { isUsdaNamed, type Named } from "./named";
import { shownName } from "./shownName";

/** Null where a short name would mislead, and for what the user named. */
export const everydayName = (named: Named): string | null =>
  isUsdaNamed(named) ? everydayWords(shownName(named)) : null;

/** As in "½ cup of green beans" and "with white rice instead". */
export const spokenName = (named: Named): string => everydayName(named) ?? `“${shownName(named)}”`;

/** As in "the baked potato". A name in quotes takes no article. */
export function definiteName(named: Named): string {
  const everyday = everydayName(named);
  return everyday ? `the ${everyday}` : spokenName(named);
}
