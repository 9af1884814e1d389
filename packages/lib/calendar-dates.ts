// Dates are `yyyy-mm-dd` and months are `yyyy-mm`, so both compare as strings.
// The arithmetic runs in UTC, which has no daylight saving time.

import { getLocalTime } from './local-time';

export const DAYS_PER_WEEK = 7;

function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** The current date in the phone's time zone. */
export function getLocalDate(): string {
  return getLocalTime().date;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return formatIsoDate(result);
}

export function addMonths(month: string, monthCount: number): string {
  const result = new Date(`${month}-01`);
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  return getMonth(formatIsoDate(result));
}

export function getWeekStart(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

/** Every date from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = getWeekStart(date);
  return listDates(monday, addDays(monday, DAYS_PER_WEEK - 1));
}

export function listMonthDates(month: string): string[] {
  return listDates(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
}

/** The whole weeks that contain the ascending `dates`. */
export function listWeeks(dates: string[]): string[][] {
  return [...new Set(dates.map(getWeekStart))].map(listWeekDates);
}
