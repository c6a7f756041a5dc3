import { SignJWT } from "jose";
import { z } from "zod";
import { PREMIUM_PRODUCT_ID } from "../_shared/purchaseShapes.ts";
import { Refusal } from "../_shared/refusal.ts";
import { requiredSecret } from "../_shared/server.ts";
import { answerOf, callStore, privateKey, storeFailed } from "./storeApi.ts";
import { unknownReceipt, type Verdict, verdictOf } from "./verdict.ts";

const API_URL = "https://androidpublisher.googleapis.com";
const TOKEN_URL = "https://oauth2.googleapis.com/token";
// A cancelled subscription runs to the end of the period paid for.
const ENTITLED = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

const orderSchema = z.object({ state: z.string() });

async function accessToken(): Promise<string> {
  const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(requiredSecret("GOOGLE_CLIENT_EMAIL"))
    .setAudience(TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await privateKey("GOOGLE_PRIVATE_KEY", "RS256"));
  const response = await callStore(Deno.env.get("GOOGLE_TOKEN_URL") ?? TOKEN_URL, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
  });
  if (!response.ok) throw new Refusal(502, "The server could not sign in to Google Play.");
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
}

export async function verifyWithGoogle(purchaseToken: string): Promise<Verdict> {
  // The package name in the path is what ties the token to this app.
  const app = `${Deno.env.get("GOOGLE_API_URL") ?? API_URL}/androidpublisher/v3/applications/${requiredSecret("GOOGLE_PACKAGE_NAME")}`;
  const headers = { authorization: `Bearer ${await accessToken()}` };
  const ask = async <Answer>(path: string, schema: z.ZodType<Answer>): Promise<Answer> =>
    answerOf(await callStore(`${app}/${path}`, { headers }), schema);

  async function acknowledge(): Promise<void> {
    const response = await callStore(
      `${app}/purchases/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`,
      { method: "POST", headers: { ...headers, "content-type": "application/json" }, body: "{}" },
    );
    if (!response.ok) throw storeFailed();
  }

  const subscription = await ask(
    `purchases/subscriptionsv2/tokens/${purchaseToken}`,
    subscriptionSchema,
  );
  const premium = subscription.lineItems.find((item) => item.productId === PREMIUM_PRODUCT_ID);
  if (!premium) throw unknownReceipt();
  if (subscription.subscriptionState === "SUBSCRIPTION_STATE_PENDING")
    throw new Refusal(402, "The payment is still pending.");
  if (!premium.expiryTime) throw new Refusal(410, "That purchase was never paid for.");

  // A subscription does not say that it was refunded; its order does.
  const orderId = premium.latestSuccessfulOrderId;
  const order = orderId ? await ask(`orders/${orderId}`, orderSchema) : null;
  const verdict = verdictOf(purchaseToken, new Date(premium.expiryTime), {
    isEntitled: ENTITLED.test(subscription.subscriptionState),
    isRefunded: order?.state === "REFUNDED",
  });
  // Google refunds a purchase that is not acknowledged within three days. A renewal needs none.
  const isAwaited = subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
  return isAwaited && verdict.status === "active" ? { ...verdict, acknowledge } : verdict;
}
