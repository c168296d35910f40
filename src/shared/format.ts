import dayjs from 'dayjs';

const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

export const numberText = (value: number) => numbers.format(value);

/** A date without a time is read as a local one, so it never shifts with the time zone. */
export const dayText = (date: string | number) => dayjs(date).format('D MMM YYYY');

export const momentText = (moment: string | number) => dayjs(moment).format('D MMM YYYY, HH:mm');

/** The time alone for a moment today, and the date with it for any other. */
export const recentMomentText = (moment: number, now: number) =>
  dayjs(moment).isSame(now, 'day') ? dayjs(moment).format('HH:mm') : momentText(moment);

/** Joins the parts of a second line, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Joins the parts of a screen reader's label with pauses, leaving out the empty ones. */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');
