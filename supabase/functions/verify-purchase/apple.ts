import { decodeJwt, SignJWT } from "jose";
import { z } from "zod";
import { PREMIUM_PRODUCT_ID } from "../_shared/purchaseShapes.ts";
import { requiredSecret } from "../_shared/server.ts";
import { answerOf, callStore, privateKey } from "./storeApi.ts";
import { unknownReceipt, type Verdict, verdictOf } from "./verdict.ts";

const PRODUCTION_URL = "https://api.storekit.apple.com";
const SANDBOX_URL = "https://api.storekit-sandbox.apple.com";
const TRANSACTION_NOT_FOUND = 4040010;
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

const notFoundSchema = z.object({ errorCode: z.literal(TRANSACTION_NOT_FOUND) });

/** App Review and TestFlight buy in the sandbox. Until an app's first release, production answers 401 to everything. */
const mayBeInSandbox = async (response: Response): Promise<boolean> =>
  response.status === 401 ||
  notFoundSchema.safeParse(
    await response
      .clone()
      .json()
      .catch(() => null),
  ).success;

async function findSubscription(transactionId: string, bearer: string): Promise<Response> {
  const ask = (host: string): Promise<Response> =>
    callStore(`${host}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { authorization: `Bearer ${bearer}` },
    });
  const production = await ask(Deno.env.get("APPLE_API_URL") ?? PRODUCTION_URL);
  if (!(await mayBeInSandbox(production))) return production;
  const sandbox = await ask(Deno.env.get("APPLE_SANDBOX_API_URL") ?? SANDBOX_URL);
  // A purchase is unknown only if production, too, has said so.
  return sandbox.status === 404 ? production : sandbox;
}

export async function verifyWithApple(transactionId: string): Promise<Verdict> {
  const bundleId = requiredSecret("APPLE_BUNDLE_ID");
  const bearer = await new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: "ES256", kid: requiredSecret("APPLE_KEY_ID"), typ: "JWT" })
    .setIssuer(requiredSecret("APPLE_ISSUER_ID"))
    .setAudience("appstoreconnect-v1")
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await privateKey("APPLE_PRIVATE_KEY", "ES256"));

  const { data } = await answerOf(await findSubscription(transactionId, bearer), statusesSchema);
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
