import { aJetting } from '../../../test/support/builders';
import { aJudgedRun } from '../../../test/support/jetting';
import { deltaPct } from './deltas';
import { equivalentMainJet, jetCard, mainJetByAir } from './jetCard';
import { DEFAULT_BOX } from './parts';

const reference = aJetting({}, 1.2);
const basis = { reference, parts: DEFAULT_BOX };
const rad = (density) => Number((density / 0.01225).toFixed(6));

it('covers the air asked for in whole points of RAD, with the reference’s parts in its own air', () => {
  const rows = jetCard(basis, { min: 1.16, max: 1.24 });
  expect(
    rows.map(({ densities, carb }) => [rad(densities.min), rad(densities.max), carb.mainJet]),
  ).toEqual([
    [94, 96, 178],
    [96, 98, 180],
    [98, 100, 182],
    [100, 102, 185],
  ]);
  expect(rows[1].carb).toEqual(reference.carb);
  expect(jetCard(basis, { min: 1.225, max: 1.225 })).toHaveLength(1);
});

it('gives the exact main jet by air, between the sizes that are 2 % off', () => {
  const [{ exact, min, max }] = mainJetByAir({ reference: aJetting({}, 1.225) }, [1.225 * 1.1]);
  expect([min, exact, max].map((size) => size.toFixed(1))).toEqual(['186.9', '188.8', '190.7']);
  const [learnt] = mainJetByAir({ reference, runs: [aJudgedRun({ main: 'lean' })] }, [1.2]);
  expect(learnt.exact).toBeCloseTo(182.4, 1);
});

it('places a run at the jet that gives its mixture with the reference’s other parts', () => {
  expect(equivalentMainJet(aJetting({ mainJet: 172 }, 1.1), basis)).toBeCloseTo(172);
  const run = {
    ...aJetting({ mainJet: 172, needle: 'K24' }, 1.1),
    fuel: { fuelDensity: 0.72, oilMixPct: 5 },
  };
  expect(deltaPct(aJetting({ mainJet: equivalentMainJet(run, basis) }, 1.1), run, 100)).toBeCloseTo(
    0,
  );
});
