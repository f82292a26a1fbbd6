import fc from 'fast-check';
import { aJetting, OWN_NEEDLE } from '../../../../test/support/builders';
import { middlesOf } from '../../../../test/support/exhaustiveSearch';
import {
  anyClubJetting,
  anyMove,
  anyShare,
  anySparseBox,
  EMPTY_BOX,
  noted,
} from '../../../../test/support/jetting';
import { createJudge } from '../../../../test/support/judge';
import { needleOf } from '../carb';
import { withFitted } from '../choices';
import { CATALOGUE, DEFAULT_BOX, MAIN_JETS } from '../parts';
import { createTarget } from '../target';
import { chooseBuild } from './chooseBuild';
import { createNeedleCircuit } from './needleCircuit';

const boxOf = (parts, { reference }) => withFitted({ ...EMPTY_BOX, ...parts }, reference.carb);
const choose = (aim, parts) =>
  chooseBuild(createTarget({ airDensity: 1.2, ...aim }), boxOf(parts, aim));
const circuitOf = (aim, parts) => createNeedleCircuit(createTarget(aim), boxOf(parts, aim));
const named = ({ needle, atomiser, clipPos }) => `${needle.name ?? needle}/${clipPos} ${atomiser}`;
const TWIN = { ...needleOf({ needle: 'K98' }), name: 'Twin' };

describe('the needle circuit', () => {
  const aim = { reference: aJetting({ clipPos: 4 }, 1.2), airDensity: 1.2 };

  it('lists exactly the settings that are not lean, closest first', () => {
    fc.assert(
      fc.property(anyMove(anyClubJetting, anySparseBox), (move) => {
        const { isLean, worstError } = createJudge(move);
        const expected = middlesOf(move)
          .map((middle) => ({ ...move.reference.carb, ...middle }))
          .filter((carb) => !isLean(carb, 25, 70));
        const settings = [...circuitOf(move, move.parts).safeSettings()];
        expect(settings.map(named).sort()).toEqual(expected.map(named).sort());
        expect(settings.map(({ errorPct }) => errorPct)).toEqual(
          expected
            .map((carb) => worstError(carb, 25, 70))
            .sort((a, b) => a - b)
            .map((pct) => expect.closeTo(pct, 6)),
        );
      }),
    );
  });

  it('puts the richer of two that are equally close first', () => {
    const [first, second] = circuitOf({ ...aim, airDensity: 1.2 * 1.02 }, {}).safeSettings();
    expect([named(first), named(second)]).toEqual(['K98/5 DP268', 'K98/4 DP268']);
    expect(first.errorPct).toBe(second.errorPct);
  });

  it('goes richer by grooves, and then by larger atomisers only', () => {
    const settings = circuitOf(aim, { atomisers: ['DP269', 'DP267'] }).richerSettings(
      aim.reference.carb,
    );
    expect([...settings].map(named).slice(0, 3)).toEqual([
      'K98/4 DP268',
      'K98/5 DP268',
      'K98/1 DP269',
    ]);
  });

  it('gives the richest setting of each needle that fits, least lean first', () => {
    const fat = { ...OWN_NEEDLE, shankMm: 2.7 };
    const parts = { needles: ['K21', fat.name, 'K23'], ownNeedles: [fat], atomisers: ['DP269'] };
    expect(circuitOf(aim, parts).richestSettings().map(named)).toEqual([
      'K23/4 DP269',
      'K98/5 DP269',
      'K21/4 DP269',
    ]);
  });
});

describe('where no jet can mend the blend of two bands', () => {
  const aimOn = (clipPos) => ({
    reference: aJetting({ idleJet: 35, airScrewTurns: 0, clipPos }, 1.2),
    shiftPct: { idle: 12, needle: 0, main: 0 },
  });

  it('a richer groove does', () => {
    expect(noted(choose(aimOn(3), { idleJets: [37] }).carb)).toBe('180 K98/4 DP268 37 0');
  });

  it('or else a needle that is richer there', () => {
    const parts = { idleJets: [37], needles: ['K23', 'K28'] };
    expect(choose(aimOn(5), parts)).toMatchObject({ carb: { needle: 'K28' }, isLean: false });
  });
});

it('keeps a lean needle unless another is less lean', () => {
  const aim = { reference: aJetting({ clipPos: 5 }, 1.12) };
  const parts = { mainJets: MAIN_JETS, needles: ['K24', TWIN.name], ownNeedles: [TWIN] };
  expect(choose(aim, parts)).toMatchObject({ carb: { needle: 'K98' }, isLean: true });
});

it('takes the largest main jet when none is safe, though a smaller one is nearer', () => {
  const reference = { ...aJetting({ clipPos: 5 }, 1.2), fuel: { fuelDensity: 0.74, oilMixPct: 0 } };
  const { carb, lean } = choose(
    { reference, fuel: { fuelDensity: 0.74, oilMixPct: 10 } },
    { mainJets: [190, 192] },
  );
  expect(carb.mainJet).toBe(192);
  expect(lean).toContainEqual({
    band: 'main',
    under: 'secondOpinion',
    pct: expect.closeTo(4.4, 0),
  });
});

it('never makes the top end lean by changing the needle', () => {
  let swaps = 0;
  const anyNeedles = fc.shuffledSubarray([...CATALOGUE.needles], { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(
      anyNeedles,
      fc.constantFrom(110, 140, 180),
      anyShare(1.025, 1.1),
      ([needle, ...needles], mainJet, ratio) => {
        const reference = aJetting(
          { mainJet, needle, clipPos: needleOf({ needle }).grooves },
          1.2 / ratio,
        );
        // The smallest jet that is safe beside the reference's needle.
        const mainJets = [Math.ceil(mainJet * Math.sqrt(ratio * 0.98))];
        const { carb } = choose({ reference }, { needles, mainJets });
        if (carb.needle !== needle) swaps++;
        expect(createJudge({ reference, airDensity: 1.2 }).isLean(carb, 80, 100)).toBe(false);
      },
    ),
    { numRuns: 400 },
  );
  expect(swaps).toBeGreaterThan(200);
});

it('keeps a lean needle rather than take one that is leaner where it blends with a jet', () => {
  const reference = aJetting({ needle: 'K23', clipPos: 4 }, 1.2);
  const box = { ...DEFAULT_BOX, needles: ['K15'], atomisers: [] };
  const { carb, lean } = choose({ reference, airDensity: 1.26 }, box);
  expect(named(carb)).toBe('K23/4 DP268');
  expect(lean).toMatchObject([{ band: 'needle', pct: expect.closeTo(4.76) }]);
});
