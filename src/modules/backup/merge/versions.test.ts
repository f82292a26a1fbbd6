import { addRunOn, aLog, anAir, OWN_NEEDLE } from '../../../../test/support/builders';
import { STANDARD_CARB, withNeedle } from '../../jetting/carb';
import { airOfDensity } from '../../weather/airValue';
import { latestVersions } from './versions';

const [RUN] = Object.values(aLog([{}], addRunOn('id-1')).logbook.runs);

/** Each letter of `history` is one save. */
const version = (history, fields = {}) => ({
  ...RUN,
  id: 'run',
  revisions: [...history],
  ...fields,
});

/** The result, which must be the same whichever side each version is from. */
function latestOf(...versions) {
  const latest = latestVersions(versions, 'run');
  expect(latestVersions([...versions].reverse(), 'run')).toEqual(latest);
  return latest;
}

const onNeedle = (needle) => ({ carb: withNeedle(STANDARD_CARB, { ...OWN_NEEDLE, ...needle }) });
const fetched = (pressureHpa, reportedHpa) => ({
  air: anAir({ pressureHpa, reported: { pressureHpa: reportedHpa, atM: 0 } }),
});

test.each([
  ['the shape of an own needle', onNeedle({ tipMm: 1.7 }), onNeedle({ tipMm: 1.2 })],
  ['having air', { air: null }, {}],
  ['the temperature', { air: anAir({ tempC: 9 }) }, {}],
  ['a typed pressure', { air: anAir({ pressureHpa: 990 }) }, {}],
  ['a reported pressure', fetched(990, 1013), fetched(990, 1020)],
  ['a gauge’s density', { air: airOfDensity(1.1) }, { air: airOfDensity(1.2) }],
])('keeps two versions with one history that differ in %s', (_value, a, b) => {
  expect(latestOf(version('a', a), version('a', b))).toMatchObject([
    { id: 'run', clashOf: null },
    { clashOf: 'run' },
  ]);
});

test.each([
  ['the name of an own needle', onNeedle({}), onNeedle({ name: 'Mine (2)' })],
  ['the height that a fetched pressure was moved to', fetched(990, 1013), fetched(960, 1013)],
  ['the track that an upgrade found', { trackId: 'x' }, { trackId: 'y' }],
])('joins two versions of the same saves that differ in %s', (_value, a, b) => {
  expect(latestOf(version('abc', a), version('acb', b))).toHaveLength(1);
});

it('leaves air in doubt if either device’s upgrade doubted it', () => {
  for (const [doubting, other] of ['xy', 'yx'])
    expect(
      latestOf(
        version('a', { trackId: doubting, isAirAssumed: true }),
        version('a', { trackId: other }),
      ),
    ).toMatchObject([{ isAirAssumed: true }]);
});

it('leaves each version an id that it has', () => {
  const copy = (id) => version('ab', { id, clashOf: 'run', text: 'Copy' });
  expect(latestOf(copy('copy-2'), copy('copy-1'), version('ac'))).toMatchObject([
    { id: 'copy-1', text: 'Copy' },
    { id: 'run', text: RUN.text },
  ]);
});
