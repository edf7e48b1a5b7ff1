import {t} from 'i18next';

export const formatDay = (instant: string) =>
  new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

/** The local calendar date, as `2027-03-28`. */
export const calendarDay = (moment: Date) =>
  new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** Noon, so that the day stays the same in nearby time zones. */
export const noonOf = (day: string) => new Date(`${day}T12:00:00`).toISOString();

export function formatMinutes(total: number) {
  const whole = Math.round(total);
  const parts = {hours: Math.floor(whole / 60), minutes: whole % 60};
  if (parts.hours === 0) return t('common.duration.minutes', parts);
  return t(parts.minutes === 0 ? 'common.duration.hours' : 'common.duration.both', parts);
}
