import { importPKCS8, SignJWT } from "jose";
import { z } from "zod";
import { PREMIUM_PRODUCT_ID } from "../_shared/purchaseShapes.ts";
import { Refusal } from "../_shared/refusal.ts";
import { requiredSecret } from "../_shared/server.ts";
import { askStore, callStore, unknownReceipt, type Verdict, verdictOf } from "./verdict.ts";

const API_URL = "https://androidpublisher.googleapis.com";
const TOKEN_URL = "https://oauth2.googleapis.com/token";
// A cancelled subscription runs to the end of the period paid for.
const ENTITLED = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

async function accessToken(): Promise<string> {
  const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(requiredSecret("GOOGLE_CLIENT_EMAIL"))
    .setAudience(TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(requiredSecret("GOOGLE_PRIVATE_KEY"), "RS256"));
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
  const bearer = await accessToken();
  const subscription = await askStore(
    `${app}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
    bearer,
    subscriptionSchema,
  );
  const premium = subscription.lineItems.find((item) => item.productId === PREMIUM_PRODUCT_ID);
  if (!premium) throw unknownReceipt();
  if (!premium.expiryTime)
    throw new Refusal(402, "The payment is still pending. Try Restore later.");

  // A subscription does not say that it was refunded; its order does.
  const orderId = premium.latestSuccessfulOrderId;
  const order = orderId
    ? await askStore(`${app}/orders/${orderId}`, bearer, z.object({ state: z.string() }))
    : null;
  return verdictOf(purchaseToken, new Date(premium.expiryTime), {
    isEntitled: ENTITLED.test(subscription.subscriptionState),
    isRefunded: order?.state === "REFUNDED",
  });
}
