import type { AuthError, Session, SupabaseClient, User } from "@supabase/supabase-js";
import { z } from "zod";
import { failure, type Result, success } from "@/core/result";
import type { CodeKind, Credentials, SignInMethod } from "@/domain/account/credentials";
import { ALREADY_REGISTERED, messageFor } from "./authMessages";

export const identitySchema = z.object({ id: z.string(), email: z.string().default("") });

export type Identity = z.infer<typeof identitySchema>;

export type SignInRequest =
  | ({ method: SignInMethod } & Credentials)
  | { method: CodeKind; email: string }
  | { method: "verify"; kind: CodeKind; email: string; code: string };

interface Answer {
  data: { session?: Session | null; user?: User | null } | null;
  error: AuthError | null;
}

function send({ auth }: SupabaseClient, request: SignInRequest): Promise<Answer> {
  const { email } = request;
  switch (request.method) {
    case "password":
      return auth.signInWithPassword({ email, password: request.password });
    case "signUp":
      return auth.signUp({ email, password: request.password });
    case "code":
      return auth.signInWithOtp({ email });
    case "confirmation":
      // A one-time code would confirm the address too, but Auth then erases the chosen password.
      return auth.resend({ email, type: "signup" });
    case "recovery":
      return auth.resetPasswordForEmail(email);
    case "verify":
      return auth.verifyOtp({
        email,
        token: request.code,
        type: request.kind === "recovery" ? "recovery" : "email",
      });
  }
}

/** Succeeds with null when a code was mailed, which has to be entered next. */
export async function requestSignIn(
  client: SupabaseClient,
  request: SignInRequest,
): Promise<Result<Identity | null>> {
  const { data, error } = await send(client, request);
  if (error?.code === "email_not_confirmed" && request.method === "password")
    return requestSignIn(client, { method: "confirmation", email: request.email });
  if (error) return failure(messageFor(error));
  if (data?.session) return success(identitySchema.parse(data.session.user));
  // With confirmation on, Auth answers a taken address with a made-up user, and mails nothing.
  return data?.user?.identities?.length === 0 ? failure(ALREADY_REGISTERED) : success(null);
}

/** The password that the account already has counts as saved, so a lost reply can be retried. */
export async function savePassword({ auth }: SupabaseClient, password: string): Promise<Result> {
  const { error } = await auth.updateUser({ password });
  return error && error.code !== "same_password" ? failure(messageFor(error)) : success(undefined);
}
