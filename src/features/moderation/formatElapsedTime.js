import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hidamari/functions/domain/durations.js';

const UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

/** The time since `instant` in its largest whole unit, as in "2 hours ago". */
export function formatElapsedTime(t, instant, now = Date.now()) {
  const elapsedMs = now - instant;
  const unit = UNITS.find(([, unitMs]) => elapsedMs >= unitMs);
  if (!unit) return t('moderation.elapsed.justNow');
  const [unitName, unitMs] = unit;
  return t(`moderation.elapsed.${unitName}`, { count: Math.floor(elapsedMs / unitMs) });
}
