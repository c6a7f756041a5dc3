import { z } from "zod";

export const PREMIUM_PRODUCT_ID = "premium_monthly";

export const receiptSchema = z.object({
  store: z.enum(["apple", "google", "local"]),
  productId: z.string(),
  /** Apple's transaction id, Google's purchase token, or the local store's own. */
  token: z.string().regex(/^\w[\w.-]{0,1999}$/),
});

export const purchaseStatusSchema = z.enum(["active", "expired", "refunded"]);

export type Receipt = z.infer<typeof receiptSchema>;
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;
