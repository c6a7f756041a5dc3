import { toColumns } from "../_shared/columns.ts";
import { PREMIUM_PRODUCT_ID, receiptSchema } from "../_shared/purchaseShapes.ts";
import { Refusal } from "../_shared/refusal.ts";
import { callerId, servePost } from "../_shared/server.ts";
import { verifyWithApple } from "./apple.ts";
import { verifyWithGoogle } from "./google.ts";
import { verifyLocally } from "./local.ts";

const VERIFIERS = { apple: verifyWithApple, google: verifyWithGoogle, local: verifyLocally };

servePost(async (request, database) => {
  const userId = await callerId(request, database);
  const receipt = receiptSchema.safeParse(await request.json().catch(() => null));
  if (receipt.data?.productId !== PREMIUM_PRODUCT_ID)
    throw new Refusal(400, "That is not a receipt for Premium.");

  const { store, productId, token } = receipt.data;
  const { acknowledge, ...verdict } = await VERIFIERS[store](token);
  const { data: isRecorded } = await database
    .rpc("record_purchase", { purchase: toColumns({ userId, productId, store, ...verdict }) })
    .throwOnError();
  if (!isRecorded) throw new Refusal(409, "This purchase belongs to another account.");
  // Only what was granted is acknowledged. If this fails, the app sends the receipt again.
  await acknowledge?.();
  return { status: verdict.status, expiresAt: verdict.expiresAt };
});
