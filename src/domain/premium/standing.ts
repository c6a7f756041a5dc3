import { differenceInHours } from "date-fns/differenceInHours";
import { format } from "date-fns/format";
import { isBefore } from "date-fns/isBefore";
import { hasPremium, type Plan } from "./plan";

/** What this phone knows of the account's subscription. */
export interface Subscription {
  plan: Plan;
  /** When Premium ends, or last ended. */
  endsAt: string | null;
  hasUncheckedReceipt: boolean;
  /** When the store last answered, since launch. */
  checkedAt: Date | null;
}

export interface Standing {
  stage: "free" | "confirming" | "active" | "renewing" | "ended";
  note: string | null;
}

const DAY_HOURS = 24;
/** Either store can still revive a subscription this long after a failed payment. */
const LONGEST_LAPSE_HOURS = 60 * DAY_HOURS;

const wasCheckedSince = (moment: string, { checkedAt }: Subscription): boolean =>
  checkedAt !== null && !isBefore(checkedAt, moment);

export function standingOf(subscription: Subscription, now: Date): Standing {
  const { plan, endsAt } = subscription;
  const date = endsAt && format(endsAt, "MMMM d, yyyy");
  if (hasPremium(plan, now)) return { stage: "active", note: date && `Active until ${date}.` };
  if (subscription.hasUncheckedReceipt)
    return { stage: "confirming", note: "Your purchase is not confirmed yet." };
  if (!endsAt) return { stage: "free", note: null };
  return plan.premium && !wasCheckedSince(endsAt, subscription)
    ? { stage: "renewing", note: `Premium ran until ${date}. A renewal is not confirmed yet.` }
    : { stage: "ended", note: `Premium ended on ${date}.` };
}

/** At launch and daily, for refunds. For renewals, as the end passes and hourly for a day on either side. */
export function isCheckDue(subscription: Subscription, now: Date): boolean {
  const { endsAt, checkedAt } = subscription;
  if (!endsAt || differenceInHours(now, endsAt) > LONGEST_LAPSE_HOURS) return false;
  if (!checkedAt || (!isBefore(now, endsAt) && !wasCheckedSince(endsAt, subscription))) return true;
  const isNearEnd = Math.abs(differenceInHours(now, endsAt)) < DAY_HOURS;
  return differenceInHours(now, checkedAt) >= (isNearEnd ? 1 : DAY_HOURS);
}
