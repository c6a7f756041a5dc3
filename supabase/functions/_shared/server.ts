import {
  createClient,
  isAuthRetryableFetchError,
  type SupabaseClient,
} from "@supabase/supabase-js";
import { Refusal } from "./refusal.ts";
import { withBoundedBody } from "./requestBody.ts";
import { defaultSecretKey } from "./secretKey.ts";

const CORS = {
  "access-control-allow-origin": "*",
  "access-control-allow-headers": "authorization, apikey, content-type, x-client-info",
  "access-control-allow-methods": "POST",
};

const reply = (status: number, body: unknown): Response =>
  Response.json(body, { status, headers: CORS });

export function requiredSecret(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Refusal(412, `The server is not configured for this: ${name} is not set.`);
  return value;
}

/** Serves one POST route with a service-role client, answering in JSON. */
export function servePost(
  handle: (request: Request, database: SupabaseClient) => Promise<unknown>,
): void {
  Deno.serve(async (request) => {
    if (request.method === "OPTIONS") return new Response(null, { status: 204, headers: CORS });
    if (request.method !== "POST") return reply(405, { message: "Use POST." });
    try {
      const database = createClient(
        requiredSecret("SUPABASE_URL"),
        defaultSecretKey(Deno.env.get("SUPABASE_SECRET_KEYS")) ??
          requiredSecret("SUPABASE_SERVICE_ROLE_KEY"),
        {
          auth: { persistSession: false, autoRefreshToken: false },
        },
      );
      return reply(200, await handle(await withBoundedBody(request), database));
    } catch (error) {
      if (error instanceof Refusal) return reply(error.status, { message: error.message });
      console.error(error);
      return reply(500, { message: "The server failed. Try again." });
    }
  });
}

export async function callerId(request: Request, database: SupabaseClient): Promise<string> {
  const bearer = request.headers.get("authorization")?.replace(/^Bearer /i, "");
  const { data, error } = await database.auth.getUser(bearer);
  // Auth being down is no reason to sign in again.
  if (isAuthRetryableFetchError(error)) throw error;
  if (!data.user) throw new Refusal(401, "Sign in again, then retry.");
  return data.user.id;
}
