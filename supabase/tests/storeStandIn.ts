import { createPrivateKey, createPublicKey } from "node:crypto";
import { jwtVerify, UnsecuredJWT } from "jose";
import { serveStandIn } from "@testing/standIn";
import { readEnvFile } from "../../scripts/lib/settings";
import { TEST_APP_ID, TEST_PORTS, TEST_SECRETS_FILE } from "../../scripts/lib/testEmulator";

const GOOGLE_ACCESS = "access-token";
const GOOGLE_APP = `/androidpublisher/v3/applications/${TEST_APP_ID}`;

function isSignedWith(secret, token, audience) {
  const body = readEnvFile(TEST_SECRETS_FILE)[secret].replace(/-----.*?-----|\\n/g, "");
  const key = createPrivateKey({ key: Buffer.from(body, "base64"), format: "der", type: "pkcs8" });
  return jwtVerify(token, createPublicKey(key), { audience }).then(Boolean, () => false);
}

function appleAnswer(subscription, asksSandbox) {
  if (subscription?.isUnreleased && !asksSandbox) return [401];
  if (!subscription || Boolean(subscription.isInSandbox) !== asksSandbox)
    return [404, { errorCode: 4040010, errorMessage: "Transaction id not found." }];

  const { id, app, productId, expiresAt, state } = subscription;
  const info = {
    bundleId: app,
    productId,
    expiresDate: expiresAt.getTime(),
    ...(state === "refunded" && { revocationDate: Date.now() }),
  };
  const transaction = {
    status: { active: 1, expired: 2, refunded: 5 }[state],
    originalTransactionId: id,
    signedTransactionInfo: new UnsecuredJWT(info).encode(),
  };
  return [200, { data: [{ lastTransactions: [transaction] }] }];
}

function googleAnswer(subscription, request) {
  if (subscription?.app !== TEST_APP_ID) return [400, {}];
  const { id, productId, expiresAt, state, acknowledgements } = subscription;
  switch (request) {
    case `GET ${GOOGLE_APP}/purchases/subscriptionsv2/tokens/${id}`:
      return [
        200,
        {
          subscriptionState: `SUBSCRIPTION_STATE_${state === "refunded" ? "EXPIRED" : state.toUpperCase()}`,
          acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgements ? "ACKNOWLEDGED" : "PENDING"}`,
          lineItems: [
            state.startsWith("pending")
              ? { productId }
              : { productId, expiryTime: expiresAt, latestSuccessfulOrderId: id },
          ],
        },
      ];
    case `GET ${GOOGLE_APP}/orders/${id}`:
      return [200, { state: state === "refunded" ? "REFUNDED" : "PROCESSED" }];
    case `POST ${GOOGLE_APP}/purchases/subscriptions/${productId}/tokens/${id}:acknowledge`:
      if (subscription.failsToAcknowledge) return [503, {}];
      subscription.acknowledgements += 1;
      return [200];
    default:
      return [404, {}];
  }
}

/** Apple's and Google's purchase APIs as their docs describe them, over `sold`: subscriptions by token. */
export const serveStores = (sold) =>
  serveStandIn(TEST_PORTS.stores, async ({ method, url, headers }, body) => {
    const bearer = headers.authorization?.replace("Bearer ", "");
    const subscription = sold.get(url.split("/").at(-1).split(":")[0]);
    if (subscription?.state === "outage") return [503, {}];
    if (url === "/token") {
      const isOurs = await isSignedWith(
        "GOOGLE_PRIVATE_KEY",
        new URLSearchParams(body).get("assertion"),
        "https://oauth2.googleapis.com/token",
      );
      return isOurs ? [200, { access_token: GOOGLE_ACCESS }] : [400, { error: "invalid_grant" }];
    }
    if (url.includes("/inApps/v1/subscriptions/")) {
      const isOurs = await isSignedWith("APPLE_PRIVATE_KEY", bearer, "appstoreconnect-v1");
      return isOurs ? appleAnswer(subscription, url.startsWith("/sandbox/")) : [401];
    }
    return bearer === GOOGLE_ACCESS ? googleAnswer(subscription, `${method} ${url}`) : [401, {}];
  });
