import { randomUUID } from "node:crypto";
import { anonymousClient, sql } from "@testing/backend";

export const authRefusal = (status, code, msg) =>
  Response.json({ code: status, error_code: code, msg }, { status });

/**
 * A phone's network on which the emulator answers as Supabase Auth does with confirmation on,
 * after signup.go, resend.go and magic_link.go in supabase/auth.
 */
export function confirmingAuth() {
  const unconfirmed = new Set();

  async function answerAndMailCode(email, body) {
    await anonymousClient().auth.signInWithOtp({ email });
    return Response.json(body);
  }

  return async (send, url, { body }) => {
    const route = /\/auth\/v1\/(\w+)/.exec(url)?.[1];
    const email = route && body && JSON.parse(body).email;
    if (route === "signup") {
      if ((await send()).ok) unconfirmed.add(email);
      const user = { id: randomUUID(), email };
      return unconfirmed.has(email)
        ? answerAndMailCode(email, { ...user, identities: [{ provider: "email" }] })
        : Response.json({ ...user, identities: [] });
    }
    if (!unconfirmed.has(email)) return send();
    if (route === "resend") return answerAndMailCode(email, {});
    if (route === "otp")
      await sql("update auth.users set encrypted_password = null where email = $1", email);

    const response = await send();
    if (response.ok && route === "verify") unconfirmed.delete(email);
    return response.ok && route === "token"
      ? authRefusal(400, "email_not_confirmed", "Email not confirmed")
      : response;
  };
}
