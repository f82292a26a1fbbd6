import fc from 'fast-check';
import { anyConditions, anyJetting, anyParts } from '../../../test/support/arbitraries';
import { aJetting, aWeather, CLUB_BOX } from '../../../test/support/builders';
import { airDensity } from '../weather/air';
import { adapt } from './adapt';
import { isImplausible, isLean, planAdaptation } from './adaptation';
import { advise } from './advise';
import { deltaPct } from './deltas';
import { CATALOGUE, MAIN_JETS } from './parts';
import {
  ENGINE_BRANDS,
  RECOMMENDATIONS,
  recommendationsOf,
  scaleRecommendation,
} from './recommendations';

const density = (tempC, humidityPct, pressureHpa) =>
  aWeather({ tempC, humidityPct, pressureHpa }).airDensity;
const plan = (reference, target, parts = {}) =>
  planAdaptation({ reference, airDensity: target, parts: { ...CATALOGUE, ...parts } });
const COLD_DAY = density(6, 80, 1020);

function isLeanerThanAllowed(jetting, reference) {
  const at = (x) => deltaPct(jetting, reference, x) + 1e-9;
  return at(100) < -2 || Array.from({ length: 21 }, (_, i) => at(i * 5)).some((pct) => pct < -4);
}

describe('the rule', () => {
  it('takes 140, groove 3 and 1.5 turns from 1.225 to 1.100', () => {
    const { idealMainJet, carb } = adapt(aJetting({ mainJet: 140 }, 1.225), 1.1, MAIN_JETS);
    expect(idealMainJet).toBeCloseTo(132.7, 1);
    expect(carb).toMatchObject({ mainJet: 133, clipPos: 2, airScrewTurns: 2.75 });
  });

  it('gives a tie to the richer jet, and takes no idle jet for a main jet', () => {
    expect(adapt(aJetting({ mainJet: 101 }, 1.2), 1.2, [102, 80, 100]).carb.mainJet).toBe(102);
    expect(adapt(aJetting({ mainJet: 100 }, 1.2), 0.9, [80, 150]).carb.mainJet).toBe(150);
  });

  it('keeps the fitted jet when none is enabled', () => {
    expect(adapt(aJetting(), 1.1, []).carb.mainJet).toBe(180);
  });

  it('moves the clip only beyond 4 %', () => {
    expect(adapt(aJetting({}, 1.04), 1, MAIN_JETS).carb.clipPos).toBe(3);
    expect(adapt(aJetting({}, 1.041), 1, MAIN_JETS).carb.clipPos).toBe(2);
  });

  it('stays at an end stop and says so', () => {
    expect(adapt(aJetting({ clipPos: 1, airScrewTurns: 3.75 }), 1.05, MAIN_JETS)).toMatchObject({
      carb: { clipPos: 1, airScrewTurns: 4 },
      isClipAtStop: true,
      isAirScrewAtStop: true,
    });
  });
});

describe('in the field', () => {
  it('offers a cautious first run on a trip to altitude', () => {
    const { proposal, options, selected } = plan(
      aJetting({ mainJet: 175 }, density(25, 20, 971.9)),
      density(25, 20, 835.2),
      CLUB_BOX,
    );
    expect(proposal.idealMainJet).toBeCloseTo(162.2, 1);
    expect(proposal.neighbouringJets).toEqual([162, 165]);
    expect(selected).toMatchObject({ kind: 'proposal', carb: { mainJet: 162 } });
    expect(options.map(({ kind }) => kind)).toEqual(['proposal', 'bestMatch', 'cautious']);
    expect(options[2].carb.mainJet).toBe(168);
  });

  it('follows the air over lunch', () => {
    const morning = aJetting({}, density(16, 92, 1013));
    const afternoon = density(28, 50, 1013);
    expect(deltaPct({ ...morning, airDensity: afternoon }, morning, 100)).toBeCloseTo(4.2, 1);
    expect(plan(morning, afternoon).proposal.idealMainJet).toBeCloseTo(176.3, 1);
  });

  it('changes nothing when nothing has moved', () => {
    expect(plan(aJetting(), density(16, 100, 1002)).options.map(({ carb }) => carb)).toEqual([
      aJetting().carb,
    ]);
  });

  it('shows the nearest of few jets as lean, and selects the richer', () => {
    const { options, selected } = plan(aJetting(), COLD_DAY, { mainJets: [180, 192] });
    expect(options[0]).toMatchObject({
      kind: 'proposal',
      carb: { mainJet: 180 },
      leanBands: ['main'],
    });
    expect(selected).toMatchObject({ kind: 'richerJet', carb: { mainJet: 192 } });
  });

  it('changes the atomiser when no groove is left', () => {
    const { options, selected } = plan(aJetting({ needle: 'K22', clipPos: 4 }), COLD_DAY);
    expect(options.map(({ carb }) => carb.clipPos)).not.toContain(5);
    expect(selected).toMatchObject({ kind: 'bestMatch', leanBands: [] });
    expect([selected.carb.needle, selected.carb.atomiser]).not.toEqual(['K22', 'DP268']);
  });

  it('names the part needed when the box holds nothing safe', () => {
    const { selected, missingPart } = plan(aJetting(), COLD_DAY, {
      mainJets: [180],
      needles: [],
      atomisers: [],
    });
    expect(isLean(selected)).toBe(true);
    expect(missingPart).toEqual({ part: 'mainJet', size: '186' });
  });

  it('doubts a change of more than 15 %', () => {
    expect([833, 870].map((hpa) => isImplausible(aJetting(), density(20, 50, hpa)))).toEqual([
      true,
      false,
    ]);
  });
});

it('never selects a lean option while the box holds a safe one, and always flags a lean one', () => {
  const kinds = new Set();
  fc.assert(
    fc.property(anyJetting, anyConditions, anyParts, (reference, conditions, parts) => {
      const move = { reference, airDensity: airDensity(conditions), parts };
      const { options, selected } = planAdaptation(move);
      kinds.add(selected.kind);
      expect(options).toContainEqual(selected);
      for (const option of options)
        expect(isLean(option)).toBe(isLeanerThanAllowed(option, reference));
      if (!isLean(options[0])) expect(selected).toEqual(options[0]);
      if (!isLean(selected)) return;

      expect(advise(move)).toEqual([]);
      const withEachJet = parts.mainJets.map((mainJet) => ({
        ...selected,
        carb: { ...selected.carb, mainJet },
      }));
      expect(withEachJet.filter((jetting) => !isLeanerThanAllowed(jetting, reference))).toEqual([]);
    }),
    { numRuns: 300 },
  );
  expect(kinds).toEqual(new Set(['proposal', 'richerJet', 'bestMatch']));
});

describe('recommendations', () => {
  it('cover the 27 engines with one starting point', () => {
    expect(ENGINE_BRANDS.map((brand) => [brand, recommendationsOf(brand).length])).toEqual([
      ['TM', 7],
      ['Modena', 4],
      ['Vortex', 7],
      ['Maxter', 5],
      ['IAME', 4],
    ]);
    for (const row of RECOMMENDATIONS) expect(row).toMatchObject(aJetting({}, 1.199));
  });

  it('are never lean once scaled, whatever the weather and the box', () => {
    const [row] = RECOMMENDATIONS;
    fc.assert(
      fc.property(anyConditions, anyParts, (conditions, parts) => {
        expect(
          isLeanerThanAllowed(scaleRecommendation(row, airDensity(conditions), parts), row),
        ).toBe(false);
      }),
    );
  });
});
