import { z } from "zod";

export const SHORTEST_PASSWORD = 8;
// The limit of bcrypt, which Supabase Auth uses.
const LONGEST_PASSWORD = 72;

/** What a mailed code is for: signing in, confirming a sign-up, or replacing a forgotten password. */
export type CodeKind = "code" | "confirmation" | "recovery";

export type SignInMethod = "password" | "signUp" | CodeKind;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .pipe(z.email("Enter an email address, like name@example.com."));

const newPassword = z
  .string()
  .min(SHORTEST_PASSWORD, `Choose a password of at least ${SHORTEST_PASSWORD} characters.`)
  .max(LONGEST_PASSWORD, `A password can have at most ${LONGEST_PASSWORD} characters.`);

const PASSWORD_RULES: Partial<Record<SignInMethod, z.ZodString>> = {
  password: z.string().min(1, "Enter your password."),
  signUp: newPassword,
};

export interface Credentials {
  email: string;
  password: string;
}

export const credentialsSchema = (method: SignInMethod): z.ZodType<Credentials, Credentials> =>
  z.object({ email, password: PASSWORD_RULES[method] ?? z.string() });

export const newPasswordSchema = z.object({ password: newPassword });

/** A password leads to a code only while its address is unconfirmed. */
export const codeSentBy = (method: SignInMethod): CodeKind =>
  method === "password" || method === "signUp" ? "confirmation" : method;

export const codeSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, ""))
    .pipe(z.string().regex(/^\d{6,10}$/, "The code has 6 to 10 digits.")),
});
