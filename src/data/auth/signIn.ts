import {
  type AuthError,
  isAuthRetryableFetchError,
  type Session,
  type SupabaseClient,
} from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import { UNREACHABLE } from "@/data/supabase/callFunction";
import type { Credentials, SignInMethod } from "@/domain/account/credentials";

export const identitySchema = z.object({ id: z.string(), email: z.string().default("") });

export type Identity = z.infer<typeof identitySchema>;

export type SignInRequest =
  ({ method: SignInMethod } & Credentials) | { method: "verify"; email: string; code: string };

const ALREADY_REGISTERED = "This email already has an account. Sign in instead.";
const MESSAGES: Record<string, string> = {
  invalid_credentials: "The email or password is wrong. Check them and try again.",
  user_already_exists: ALREADY_REGISTERED,
  email_exists: ALREADY_REGISTERED,
  otp_expired: "That code is wrong or has expired. Try again, or send a new code.",
};

function messageFor(error: AuthError): string {
  if (error.status === 429) return "Too many tries. Wait a minute, then try again.";
  if (isAuthRetryableFetchError(error) || !error.status || error.status >= 500) return UNREACHABLE;
  return MESSAGES[error.code ?? ""] ?? `${error.message.replace(/\.$/, "")}. Please try again.`;
}

function send(
  { auth }: SupabaseClient,
  request: SignInRequest,
): Promise<{ data: { session: Session | null }; error: AuthError | null }> {
  const { email } = request;
  switch (request.method) {
    case "password":
      return auth.signInWithPassword({ email, password: request.password });
    case "signUp":
      return auth.signUp({ email, password: request.password });
    case "code":
      return auth.signInWithOtp({ email });
    case "verify":
      return auth.verifyOtp({ email, token: request.code, type: "email" });
  }
}

/** Succeeds with null when a code was mailed, which has to be entered next. */
export async function requestSignIn(
  client: SupabaseClient,
  request: SignInRequest,
): Promise<Result<Identity | null>> {
  const { data, error } = await send(client, request);
  if (error?.code === "email_not_confirmed" && request.method === "password") {
    return requestSignIn(client, { ...request, method: "code" });
  }
  if (error) return failure(messageFor(error));
  return success(data.session ? identitySchema.parse(data.session.user) : null);
}
