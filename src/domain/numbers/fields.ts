import { z } from "zod";
import type { Result } from "@/core/result";

const LONGEST_NAME = 80;

/** Float error allowed when a computed amount meets a limit or a goal. */
export const TOLERANCE = 1e-7;

/** Inside a form's schema: the value, or an error beside the field at `path`. */
export function valueOrIssue<Value>(
  result: Result<Value>,
  context: z.RefinementCtx,
  path: PropertyKey[] = [],
): Value {
  if (result.ok) return result.value;
  context.addIssue({ code: "custom", message: result.message, path });
  return z.NEVER;
}

export const parsedField = <Value>(
  parse: (text: string) => Result<Value>,
): z.ZodType<Value, string> =>
  z.string().transform((text, context) => valueOrIssue(parse(text), context));

export const nameField = z
  .string()
  // Postgres refuses NUL and half an emoji, which pasted text can hold.
  .transform((name) =>
    name
      .replace(/[\u0000-\u001f\ud800-\udfff]/gu, " ")
      .normalize()
      .trim(),
  )
  .refine((name) => name !== "", "Enter a name.")
  .refine(
    (name) => [...name].length <= LONGEST_NAME,
    `The name can have at most ${LONGEST_NAME} characters.`,
  );
