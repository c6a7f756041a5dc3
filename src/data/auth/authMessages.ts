import { type AuthError, isAuthSessionMissingError } from "@supabase/supabase-js";
import { UNREACHABLE } from "@/data/supabase/callFunction";
import { countOf } from "@/domain/numbers/numberText";

export const ALREADY_REGISTERED = "This email already has an account. Sign in instead.";
const NEEDS_A_CODE = 'This change needs a code by email. Sign out, then tap "Forgot password?".';

const MESSAGES: Record<string, string> = {
  invalid_credentials: "The email or password is wrong. Check them and try again.",
  user_already_exists: ALREADY_REGISTERED,
  email_exists: ALREADY_REGISTERED,
  otp_expired: "That code is wrong or has expired. Try again, or send a new code.",
  over_request_rate_limit: "Too many tries from this network. Wait a few minutes, then try again.",
  reauthentication_needed: NEEDS_A_CODE,
  current_password_required: NEEDS_A_CODE,
};

/** One code covers both the pause between mails to one address and the project's hourly limit. Only the text tells them apart. */
function mailLimitMessage({ message }: AuthError): string {
  const seconds = /after (\d+) seconds/.exec(message)?.[1];
  // Auth rounds the seconds down.
  return seconds
    ? `A code was sent to this address just now. You can ask for another in ${countOf(Number(seconds) + 1, "second")}.`
    : "No code was sent: the app has reached its limit of emails for now. Try again in an hour.";
}

export function messageFor(error: AuthError): string {
  const { status, code = "", message } = error;
  if (!status) return UNREACHABLE;
  if (status >= 500) return "The server has a problem. Try again later.";
  if (code === "over_email_send_rate_limit") return mailLimitMessage(error);
  if (isAuthSessionMissingError(error)) return "You were signed out. Sign in again, then retry.";
  if (MESSAGES[code]) return MESSAGES[code];
  if (status === 429) return "The server is busy. Try again later.";
  return `${message.replace(/\.$/, "")}. Please try again.`;
}
