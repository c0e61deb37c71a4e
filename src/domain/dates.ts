import dayjs from 'dayjs';

/** A date without a time zone, as `YYYY-MM-DD`. It never passes through UTC. */
export type CalendarDate = string;

/** Returns the date that the device's clock shows at `moment`. */
export function toCalendarDate(moment: dayjs.ConfigType): CalendarDate {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** Noon stays on the same date when the platform and JavaScript disagree on a historical UTC offset. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

// On Hermes, each new Intl.DateTimeFormat makes slow calls into the platform.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getToday(timeZone: string, now: Date = new Date()): CalendarDate {
  const format =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatsByTimeZone.set(timeZone, format);
  const [month, day, year] = format.format(now).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(dayCount, 'day'));
}
