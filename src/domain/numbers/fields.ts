import { z } from "zod";
import type { Result } from "@/core/result";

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
