import { decodeJwt, importPKCS8, SignJWT } from "jose";
import { z } from "zod";
import { PREMIUM_PRODUCT_ID } from "../_shared/purchaseShapes.ts";
import { requiredSecret } from "../_shared/server.ts";
import { askStore, unknownReceipt, type Verdict, verdictOf } from "./verdict.ts";

const PRODUCTION_URL = "https://api.storekit.apple.com";
const STATUS = { active: 1, gracePeriod: 4, revoked: 5 };

// The payloads come straight from Apple over TLS, never from the caller, so decoding is enough.
const signed = z.string().transform((jws): unknown => decodeJwt(jws));

const subscriptionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
    }),
  ),
  signedRenewalInfo: signed
    .pipe(z.object({ gracePeriodExpiresDate: z.number().optional() }))
    .optional(),
});

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

export async function verifyWithApple(transactionId: string): Promise<Verdict> {
  const bundleId = requiredSecret("APPLE_BUNDLE_ID");
  const bearer = await new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: "ES256", kid: requiredSecret("APPLE_KEY_ID"), typ: "JWT" })
    .setIssuer(requiredSecret("APPLE_ISSUER_ID"))
    .setAudience("appstoreconnect-v1")
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(requiredSecret("APPLE_PRIVATE_KEY"), "ES256"));

  const url = `${Deno.env.get("APPLE_API_URL") ?? PRODUCTION_URL}/inApps/v1/subscriptions/${transactionId}`;
  const { data } = await askStore(url, bearer, statusesSchema);
  const premium = data
    .flatMap((group) => group.lastTransactions)
    .find(
      ({ signedTransactionInfo: info }) =>
        info.bundleId === bundleId && info.productId === PREMIUM_PRODUCT_ID,
    );
  if (!premium) throw unknownReceipt();

  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = premium;
  const graceEnd = status === STATUS.gracePeriod ? renewal?.gracePeriodExpiresDate : undefined;
  return verdictOf(premium.originalTransactionId, new Date(graceEnd ?? transaction.expiresDate), {
    isEntitled: status === STATUS.active || status === STATUS.gracePeriod,
    isRefunded: status === STATUS.revoked || transaction.revocationDate !== undefined,
  });
}
