import type { SupabaseClient } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { callFunction, type FunctionResult, UNREACHABLE } from "@/data/supabase/callFunction";
import { purchaseStatusSchema, type Receipt, receiptSchema } from "@shared/purchaseShapes";

const verdictSchema = z.object({ status: purchaseStatusSchema, expiresAt: z.string() });

export const verifyReceipt = (
  client: SupabaseClient,
  receipt: Receipt,
): Promise<FunctionResult<z.infer<typeof verdictSchema>>> =>
  callFunction(client, "verify-purchase", receipt, verdictSchema);

/** Both stores can be asked by the id that the server keeps, so a phone that did not buy can follow a renewal too. */
export async function recordedReceipts(client: SupabaseClient): Promise<Result<Receipt[]>> {
  const { data, error } = await client
    .from("purchases")
    .select("store, productId:product_id, token:transaction_id")
    .neq("store", "local")
    .order("expires_at", { ascending: false })
    .limit(1)
    .retry(false);
  return error ? failure(UNREACHABLE) : success(receiptSchema.array().parse(data));
}
