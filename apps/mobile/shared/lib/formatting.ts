import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const LOCALE = 'en-US';
const NO_BREAK_SPACE = '\u00A0';

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });
const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const monthFormat = new Intl.DateTimeFormat(LOCALE, {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Returns "1,200 mg", or a dash when `value` is null. */
export function formatAmount(value: number | null, unit: string): string {
  return value === null ? '–' : `${numberFormat.format(value)}${NO_BREAK_SPACE}${unit}`;
}

/** Returns "1 review" or "18 reviews"; `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "soy, egg and fish". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Returns "April 2026", in UTC so that a date with no time keeps its month in every time zone. */
export function formatMonth(isoDate: string): string {
  return monthFormat.format(new Date(isoDate));
}

/** Returns "2 hours ago" or "Yesterday" within the last week, and "Apr 3, 2026" before it. */
export function formatTimeAgo(isoTimestamp: string): string {
  const now = new Date();
  const date = new Date(isoTimestamp);
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;
  if (dayCount <= 1) return 'Yesterday';
  return dayCount < 7 ? `${dayCount} days ago` : dateFormat.format(date);
}
