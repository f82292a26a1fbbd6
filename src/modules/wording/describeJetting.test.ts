import fc from 'fast-check';
import { anyCarb } from '../../../test/support/arbitraries';
import { createLocale } from '../i18n/locale';
import { NO_WISH } from '../jetting/advisor/wish';
import { STANDARD_CARB } from '../jetting/carb';
import { changedSettings } from '../jetting/differences';
import { describeCarb, describeSetting, describeTurns, describeValue } from './describeJetting';
import { describeSteps } from './describeSteps';

const locale = createLocale({ language: 'en', units: 'metric' });
const carbWith = (parts) => ({ ...STANDARD_CARB, ...parts });

it('writes turns as fractions', () =>
  expect([0, 0.25, 1, 1.5, 2.75].map(describeTurns)).toEqual(['0', '¼', '1', '1½', '2¾']));

test.each([
  ['airScrewTurns', 1.5, '1½ turns out from closed'],
  ['airScrewTurns', 0.75, '¾ turn out from closed'],
  ['airScrewTurns', 0, 'Fully closed'],
  ['clipPos', 2, 'Groove 2 from the top'],
  ['clipShim', false, 'No shim under the clip'],
  ['mainJet', 180, null],
])('%s at %s reads %s', (setting, value, words) =>
  expect(describeSetting(setting, carbWith({ [setting]: value }), locale)).toBe(words),
);

test.each([
  [STANDARD_CARB, '180, groove 3, 1½ turns'],
  [null, '180, K98, groove 3, DP268, idle 60, 1½ turns'],
  [
    [carbWith({ clipShim: true }), carbWith({ idleJet: 55, slideCutaway: '40' })],
    '180, groove 3 without shim, idle 60, 1½ turns, slide 50',
  ],
])('a carburettor is described against what it is compared with (%#)', (other, words) =>
  expect(describeCarb(STANDARD_CARB, other, locale)).toBe(words),
);

it('leaves out no part that differs', () =>
  fc.assert(
    fc.property(anyCarb, anyCarb, (carb, other) => {
      for (const setting of changedSettings(other, carb).filter((each) => carb[each] !== null)) {
        const word =
          setting === 'clipShim' ? 'shim' : describeValue(setting, carb[setting], locale);
        expect(describeCarb(carb, other, locale)).toContain(word);
      }
    }),
  ));

it('gives each step its true size, and names a side effect', () =>
  expect(
    describeSteps({ idle: 0.3, needle: 1.2, main: -3.83 }, { ...NO_WISH, main: -2 }, locale),
  ).toBe('1.2 % richer in the mid range · 3.8 % leaner at full throttle'));
