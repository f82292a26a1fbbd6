import { BLANK_RUN } from './run';
import { ranLean, verdictsOf } from './verdicts';

test.each([
  [{}, null],
  [{ main: 'rich' }, 'rich'],
  [{ main: 'rich', plug: 'good' }, 'good'],
  [{ main: 'good', plug: 'good', piston: 'rich' }, 'rich'],
  [{ main: 'lean', plug: 'good', piston: 'rich' }, 'lean'],
  [{ main: 'rich', plug: 'lean', piston: 'good' }, 'lean'],
  [{ main: 'rich', plug: 'good', piston: 'lean' }, 'lean'],
  [{ piston: 'good', detonation: 'light' }, 'lean'],
  [{ piston: 'rich', detonation: 'heavy' }, 'lean'],
  [{ piston: 'good', detonation: 'none' }, 'good'],
])('reads the top end of %j as %s', ({ main = null, ...signs }, verdict) => {
  const run = { ...BLANK_RUN, ...signs, feel: { idle: 'rich', needle: 'good', main } };
  expect(verdictsOf(run)).toEqual({ idle: 'rich', needle: 'good', main: verdict });
  expect(ranLean(run)).toBe(verdict === 'lean');
});
