import { createLocale } from '../i18n/locale';
import { BLANK_RUN } from '../logbook/run';
import { describeMixture, describeRunTime, describeSession } from './describeRun';

const [english, italian] = ['en', 'it'].map((language) =>
  createLocale({ language, units: 'metric' }, ['en-GB']),
);

it('words a session in the user’s language, unless it has a label', () => {
  const heat = { kind: 'heat', number: 3, label: '' };
  expect([describeSession(heat, english), describeSession(heat, italian)]).toEqual([
    'Heat 3',
    'Manche 3',
  ]);
  expect(describeSession({ ...heat, label: 'Prefinal' }, italian)).toBe('Prefinal');
});

test.each([
  [{}, undefined],
  [{ piston: 'lean', detonation: 'light' }, 'Detonation'],
  [{ piston: 'lean', plug: 'lean' }, 'Lean piston'],
  [{ piston: 'rich', feel: { idle: 'lean' }, surface: 'wet' }, 'Lean low'],
  [{ plug: 'rich', surface: 'wet' }, 'Wet'],
  [{ piston: 'good', feel: { needle: 'rich' } }, 'Rich mid'],
  [{ piston: 'good', plug: 'rich', detonation: 'none' }, 'Good'],
])('a run with %j reads %s', (signs, label) => {
  const run = { ...BLANK_RUN, ...signs, feel: { ...BLANK_RUN.feel, ...signs.feel } };
  expect(describeMixture(run, english)?.label).toBe(label);
});

it('tells the days by the calendar', () => {
  const now = new Date('2026-06-01T00:10');
  const words = ['06-01T00:05', '05-31T23:55', '05-30T23:55'].map((time) =>
    describeRunTime(new Date(`2026-${time}`).toISOString(), now, english),
  );
  expect(words).toEqual(['today, 00:05', 'yesterday, 23:55', '30 May 2026, 23:55']);
});
