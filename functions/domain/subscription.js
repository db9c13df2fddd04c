import { TZDateMini } from '@date-fns/tz/date/mini';
import { addMonths } from 'date-fns/addMonths';

export const SUBSCRIPTION_PLANS = [
  { plan: 'm1', monthCount: 1, priceYen: 3400 },
  { plan: 'm3', monthCount: 3, priceYen: 8700 },
  { plan: 'm6', monthCount: 6, priceYen: 14400 },
  { plan: 'm12', monthCount: 12, priceYen: 19800 },
];

export const EXPIRY_REMINDER_DAY_COUNT = 3;

export function findSubscriptionPlan(plan) {
  return SUBSCRIPTION_PLANS.find((entry) => entry.plan === plan);
}

/**
 * Adds the plan's calendar months, in Japan time and clamped to the end of the month, to the later
 * of `currentEndsAt` and `now`. `currentEndsAt` is a Date, epoch milliseconds or null.
 */
export function calculateSubscriptionEnd({ plan, currentEndsAt, now }) {
  const planEntry = findSubscriptionPlan(plan);
  if (!planEntry) throw new RangeError(`plan must be m1, m3, m6 or m12, got ${plan}`);
  const periodStart = new TZDateMini(Math.max(currentEndsAt ?? 0, now), '+09:00');
  return new Date(addMonths(periodStart, planEntry.monthCount).getTime());
}

/** `subscription` may be null; its `endsAt` is a Date or epoch milliseconds. */
export function isSubscriptionActive(subscription, now) {
  return Boolean(subscription?.active) && subscription.endsAt > now;
}
