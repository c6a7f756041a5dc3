import { FunctionsHttpError, type SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { isNetworkFault } from "./networkFault";

export const UNREACHABLE = "The server could not be reached. Check your connection and try again.";

const refusalSchema = z.object({ message: z.string() });

/** `refusedWith` is the HTTP status, when the function itself said no. */
export type FunctionResult<Answer> = Result<Answer> & { refusedWith?: number };

/** Rejects only on a bug. */
export async function callFunction<Answer>(
  client: SupabaseClient,
  name: "delete-account" | "verify-purchase",
  body: Record<string, unknown>,
  schema: z.ZodType<Answer>,
): Promise<FunctionResult<Answer>> {
  const { data, error } = await client.functions.invoke(name, { body });
  if (!error) return success(schema.parse(data));
  if (!isNetworkFault(error)) throw error;
  if (!(error instanceof FunctionsHttpError)) return failure(UNREACHABLE);
  const response: Response = error.context;
  const refusal = refusalSchema.safeParse(await response.json().catch(() => null)).data;
  return refusal
    ? { ...failure(refusal.message), refusedWith: response.status }
    : failure(UNREACHABLE);
}
