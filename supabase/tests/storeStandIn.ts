import { createPrivateKey, createPublicKey } from "node:crypto";
import { jwtVerify, UnsecuredJWT } from "jose";
import { serveStandIn } from "@testing/standIn";
import { readEnvFile } from "../../scripts/lib/settings";
import { TEST_APP_ID, TEST_PORTS, TEST_SECRETS_FILE } from "../../scripts/lib/testEmulator";

const GOOGLE_ACCESS = "access-token";

function isSignedWith(secret, token, audience) {
  const body = readEnvFile(TEST_SECRETS_FILE)[secret].replace(/-----.*?-----/g, "");
  const key = createPrivateKey({ key: Buffer.from(body, "base64"), format: "der", type: "pkcs8" });
  return jwtVerify(token, createPublicKey(key), { audience }).then(Boolean, () => false);
}

function appleAnswer({ id, app, productId, expiresAt, state }) {
  const info = {
    bundleId: app,
    productId,
    expiresDate: expiresAt.getTime(),
    ...(state === "refunded" && { revocationDate: Date.now() }),
  };
  const status = { active: 1, expired: 2, refunded: 5 }[state];
  return {
    data: [
      {
        lastTransactions: [
          {
            status,
            originalTransactionId: id,
            signedTransactionInfo: new UnsecuredJWT(info).encode(),
          },
        ],
      },
    ],
  };
}

const googleAnswer = ({ id, productId, expiresAt, state }) => ({
  subscriptionState:
    state === "active" ? "SUBSCRIPTION_STATE_ACTIVE" : "SUBSCRIPTION_STATE_EXPIRED",
  lineItems: [{ productId, expiryTime: expiresAt, latestSuccessfulOrderId: id }],
});

/** Apple's and Google's purchase APIs as their docs describe them, over `sold`: subscriptions by token. */
export const serveStores = (sold) =>
  serveStandIn(TEST_PORTS.stores, async ({ url, headers }, body) => {
    const bearer = headers.authorization?.replace("Bearer ", "");
    const subscription = sold.get(url.split("/").at(-1));
    if (subscription?.state === "outage") return [503, {}];
    if (url === "/token") {
      const isOurs = await isSignedWith(
        "GOOGLE_PRIVATE_KEY",
        new URLSearchParams(body).get("assertion"),
        "https://oauth2.googleapis.com/token",
      );
      return isOurs ? [200, { access_token: GOOGLE_ACCESS }] : [400, { error: "invalid_grant" }];
    }
    if (url.startsWith("/inApps/v1/subscriptions/")) {
      if (!(await isSignedWith("APPLE_PRIVATE_KEY", bearer, "appstoreconnect-v1")))
        return [401, {}];
      return subscription ? [200, appleAnswer(subscription)] : [404, { errorCode: 4040010 }];
    }
    if (bearer !== GOOGLE_ACCESS) return [401, {}];
    if (
      subscription?.app !== TEST_APP_ID ||
      !url.startsWith(`/androidpublisher/v3/applications/${TEST_APP_ID}/`)
    )
      return [400, {}];
    const order = { state: subscription.state === "refunded" ? "REFUNDED" : "PROCESSED" };
    return [200, url.includes("/orders/") ? order : googleAnswer(subscription)];
  });
