import { failure, type Result, success } from "@/core/result";

export const LONGEST_NAME = 80;

/** Postgres refuses NUL and half an emoji, which pasted text can hold. */
const SPACING = /[\s\u0000-\u001f\u007f-\u009f\ud800-\udfff]+/gu;
const INVISIBLE = /[\s\u2800\p{Default_Ignorable_Code_Point}]/gu;
const QUOTES = /['"`´‘-‟′″ʹ-ʽ«»‹›＇＂]/g;

interface OwnNamed {
  id: string;
  name: string;
  deletedAt: string | null;
}

/** The same for names that differ only by case, quotes or spacing. */
export const nameKey = (name: string): string =>
  name
    .replace(QUOTES, "")
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .replace(/[‐-―−]/g, "-")
    .toLowerCase();

/** `own` is the user's foods, or their meals. A name that the item already has stays, whatever it is. */
export function parseOwnName(
  typed: string,
  id: string,
  own: readonly OwnNamed[],
  noun: "food" | "meal",
): Result<string> {
  if (own.some((item) => item.id === id && item.name === typed)) return success(typed);
  const name = typed.replace(SPACING, " ").normalize().trim();
  if (name === "") return failure("Enter a name.");
  if (name.replace(INVISIBLE, "") === "")
    return failure("Enter a name. This one has only invisible characters.");
  if ([...name].length > LONGEST_NAME)
    return failure(`The name can have at most ${LONGEST_NAME} characters.`);

  const key = nameKey(name);
  const twin = own.find((item) => item.id !== id && !item.deletedAt && nameKey(item.name) === key);
  if (!twin) return success(name);
  const advice =
    twin.name === name
      ? "Choose another name."
      : "Names must differ by more than capitals, quotes or spaces.";
  return failure(`You already have a ${noun} named “${twin.name}”. ${advice}`);
}
