// The sign in an `Etc/GMT` name is inverted: Etc/GMT+3 is 3 hours behind UTC.
const hoursBehindUtc = new Date().getUTCHours() - 12;

/** A zone where it is about noon, so that no day, week or month ends during a test. */
export const NOON_TIME_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
