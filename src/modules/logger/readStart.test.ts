import { readStart } from './readStart';

test.each(['en-US', 'en-GB', 'it', 'es', 'fr', 'de'])('reads every month in %s', (locale) => {
  for (let month = 0; month < 12; month++) {
    const date = new Date(Date.UTC(2026, month, 3));
    for (const length of ['long', 'short']) {
      const parts = { weekday: length, month: length, day: 'numeric', year: 'numeric' };
      const text = date.toLocaleDateString(locale, { ...parts, timeZone: 'UTC' });
      expect([text, readStart(text, '0:00').startedAt]).toEqual([
        text,
        date.toISOString().slice(0, 16),
      ]);
    }
  }
});

test.each([
  ['2026-06-05', '3:42 PM', '2026-06-05T15:42'],
  ['05.06.26', '12:10 AM', '2026-06-05T00:10'],
  ['05-06-2026', '12:10\u202fp. m.', '2026-06-05T12:10'],
  ['5-Jun-26', '9:07:35 am', '2026-06-05T09:07'],
  ['13/06/2026', '14:14 popiet', '2026-06-13T14:14'],
  ['6/13/26', '14.14', '2026-06-13T14:14'],
  ['06/06/26', '17H02', '2026-06-06T17:02'],
])('is sure of %s %s', (date, time, startedAt) => {
  expect(readStart(date, time)).toEqual({ startedAt, unsureStart: null });
});

test.each([
  ['June 13, 2026', '2:14 popiet', ['2026-06-13'], ['14:14', '02:14']],
  ['08/01/14', '10:30 vorm.', ['2014-08-01', '2014-01-08'], ['10:30', '22:30']],
  ['2026 m. birželio 13 d.', '14:14', [], ['14:14']],
  ['31-02-2026', '25:00', [], []],
  ['January 1, 1970', '0.5931', [], []],
])('asks about %s %s', (date, time, days, times) => {
  const unsureStart = { text: `${date} ${time}`, days, times };
  expect(readStart(date, time)).toEqual({ startedAt: null, unsureStart });
});
