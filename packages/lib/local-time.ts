interface LocalTime {
  /** `yyyy-mm-dd` */
  date: string;
  /** 0 to 23 */
  hour: number;
}

// Hermes keeps the time zone at launch in `Date`'s getters, whereas `Intl` follows a change.
function readLocalTime(): LocalTime {
  const now = new Date();
  const [month, day, year] = now
    .toLocaleDateString('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  const hour = now.toLocaleTimeString('en-GB', { hour: '2-digit', hourCycle: 'h23' });
  return { date: `${year}-${month}-${day}`, hour: parseInt(hour, 10) };
}

let cache: { epochMinute: number; localTime: LocalTime } | undefined;

/** The date and hour in the phone's time zone. `Intl` is slow, so it is read once a minute. */
export function getLocalTime(): LocalTime {
  const epochMinute = Math.floor(Date.now() / 60_000);
  if (cache?.epochMinute !== epochMinute) cache = { epochMinute, localTime: readLocalTime() };
  return cache.localTime;
}
