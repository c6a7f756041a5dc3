import { FunctionsHttpError, type SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { isNetworkFault } from "./networkFault";

export const UNREACHABLE = "The server could not be reached. Check your connection and try again.";

const refusalSchema = z.object({ message: z.string() });

/** Rejects only on a bug. */
export async function callFunction<Answer>(
  client: SupabaseClient,
  name: "delete-account" | "verify-purchase",
  body: Record<string, unknown>,
  schema: z.ZodType<Answer>,
): Promise<Result<Answer>> {
  const { data, error } = await client.functions.invoke(name, { body });
  if (!error) return success(schema.parse(data));
  if (!isNetworkFault(error)) throw error;
  const refusal: unknown =
    error instanceof FunctionsHttpError ? await error.context.json().catch(() => null) : null;
  return failure(refusalSchema.safeParse(refusal).data?.message ?? UNREACHABLE);
}
