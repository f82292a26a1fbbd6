export interface WallClock {
  /** As `2026-06-05`. */
  day: string;
  /** As `08:00`. */
  time: string;
}

function atOffset(epochMs: number, utcOffsetS: number): WallClock {
  const iso = new Date(epochMs + utcOffsetS * 1000).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function deviceWallClock(date: Date): WallClock {
  return atOffset(date.getTime(), -60 * date.getTimezoneOffset());
}

/**
 * What the clocks show in a time zone, also on the Sunday when they change. The fixed offset
 * serves on a device that does not know the zone.
 */
export function wallClockIn(timeZone: string, utcOffsetS: number): (epochMs: number) => WallClock {
  try {
    const digits = '2-digit';
    const clock = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hourCycle: 'h23',
    });
    return (epochMs) => {
      const [day, month, year, hour, minute] = clock.format(epochMs).split(/\D+/);
      return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
    };
  } catch {
    return (epochMs) => atOffset(epochMs, utcOffsetS);
  }
}
