import { aJetting } from '../../../test/support/builders';
import { deltas } from './deltas';
import { ATOMISERS, DEFAULT_BOX, seriesOf } from './parts';
import { nextSize, sizesOf } from './stepping';

const offerOf = (parts, series = 'DP') => ({
  parts: { ...DEFAULT_BOX, ...parts },
  series,
  lastGroove: 4,
});

it('steps through the box, and stops at its ends', () => {
  const offer = offerOf({});
  expect([1, -1].map((step) => nextSize('mainJet', 182, step, offer))).toEqual([185, 180]);
  expect([1, -1].map((step) => nextSize('clipPos', 4, step, offer))).toEqual([undefined, 3]);
});

it('leaves the other series of atomiser to the picker', () => {
  const offer = offerOf({ atomisers: ['DP268', 'DQ264'] });
  expect(nextSize('atomiser', 'DP268', 1, offer)).toBeUndefined();
  expect(sizesOf('atomiser', offer)).toEqual(['DP268', 'DQ264']);
});

it('goes richer from a quarter throttle up with each + on the atomiser', () => {
  const steps = ATOMISERS.flatMap((atomiser) => {
    const next = nextSize('atomiser', atomiser, 1, offerOf({}, seriesOf(atomiser)));
    return next ? deltas(aJetting({ atomiser: next }), aJetting({ atomiser })).slice(1) : [];
  });
  expect(steps).toHaveLength(36 * 4);
  expect(Math.min(...steps.map(({ pct }) => pct))).toBeGreaterThan(0);
});
