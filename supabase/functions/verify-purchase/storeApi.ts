import { importPKCS8, type KeyLike } from "jose";
import type { z } from "zod";
import { Refusal } from "../_shared/refusal.ts";
import { requiredSecret } from "../_shared/server.ts";
import { unknownReceipt } from "./verdict.ts";

const STORE_TIMEOUT_MS = 8000;

export const storeFailed = (): Refusal =>
  new Refusal(502, "The store could not check the purchase. Try again later.");

/** A key copied out of a JSON file has a backslash and an n for each line break. */
export const privateKey = (secret: string, algorithm: "ES256" | "RS256"): Promise<KeyLike> =>
  importPKCS8(requiredSecret(secret).replaceAll("\\n", "\n").trim(), algorithm).catch(() => {
    throw new Refusal(
      412,
      `The server is not configured for this: ${secret} is not a PKCS #8 key.`,
    );
  });

export const callStore = (url: string, init: RequestInit): Promise<Response> =>
  fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });

export async function answerOf<Answer>(
  response: Response,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  if ([400, 404, 410].includes(response.status)) throw unknownReceipt();
  if (!response.ok) throw storeFailed();
  return schema.parse(await response.json());
}
