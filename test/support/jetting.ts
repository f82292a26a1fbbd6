import fc from 'fast-check';
import { canBeAssembled } from '../../src/modules/jetting/carb';
import { changedSettings } from '../../src/modules/jetting/differences';
import {
  AIR_SCREW_TURNS,
  CATALOGUE,
  IDLE_DIFFUSERS,
  SLIDES,
} from '../../src/modules/jetting/parts';
import { airDensity } from '../../src/modules/weather/air';
import { aJetting, CLUB_BOX } from './builders';

export const EMPTY_BOX = { mainJets: [], idleJets: [], needles: [], atomisers: [] };

export const densityOf = (tempC, humidityPct = 50, pressureHpa = 1013) =>
  airDensity({ tempC, humidityPct, pressureHpa });

/** A carburettor as a mechanic notes it: "180 K98/3 DP268 60 1.5". */
export const noted = ({ mainJet, needle, clipPos, atomiser, idleJet, airScrewTurns }) =>
  `${mainJet} ${needle}/${clipPos} ${atomiser} ${idleJet} ${airScrewTurns}`;

export const changesFrom = (from, to) =>
  Object.fromEntries(changedSettings(from, to).map((part) => [part, to[part]]));

/** Unless given another jetting, it ran the standard carburettor at 1.2 kg/m³. */
export const aJudgedRun = (verdicts, run = {}) => ({
  ...aJetting({}, 1.2),
  verdicts: { idle: null, needle: null, main: null, ...verdicts },
  detonated: false,
  ...run,
});

/** Evenly spread over the range, in steps of 0.0001. */
export const anyShare = (min, max) =>
  fc
    .noBias(fc.integer({ min: Math.round(min * 1e4), max: Math.round(max * 1e4) }))
    .map((n) => n / 1e4);

const oneOf = (values) => fc.constantFrom(...values);

export const anyFuel = fc.record({ fuelDensity: anyShare(0.68, 0.8), oilMixPct: anyShare(0, 10) });

/** Anything that can be assembled, however unlikely. */
export const anyJetting = fc.record({
  carb: fc
    .record({
      mainJet: oneOf(CATALOGUE.mainJets),
      idleJet: oneOf(CATALOGUE.idleJets),
      idleDiffuser: fc.option(oneOf(IDLE_DIFFUSERS)),
      needle: oneOf(CATALOGUE.needles),
      clipPos: oneOf([1, 2, 3, 4, 5]),
      clipShim: fc.boolean(),
      atomiser: oneOf(CATALOGUE.atomisers),
      airScrewTurns: oneOf(AIR_SCREW_TURNS),
      slideCutaway: fc.option(oneOf(SLIDES)),
      floatLevelMm: fc.option(anyShare(0, 30)),
    })
    .filter(canBeAssembled)
    .map((carb) => aJetting(carb).carb),
  fuel: anyFuel,
  airDensity: anyShare(0.9, 1.35),
});

export const anyClubJetting = fc
  .record({
    mainJet: oneOf([158, 165, 170, 175, 180]),
    needle: oneOf(['K22', 'K98', 'K24', 'K21']),
    clipPos: oneOf([1, 2, 3, 4]),
    clipShim: fc.boolean(),
    airScrewTurns: oneOf([0.75, 1.5, 2.5]),
  })
  .map((carb) => aJetting(carb, 1.2));

export const anySparseBox = fc.record({
  mainJets: fc.subarray([160, 165, 168, 170, 172, 175, 178, 180, 182, 185, 188, 190, 195], {
    maxLength: 9,
  }),
  idleJets: fc.subarray([50, 55, 58, 62, 70], { maxLength: 2 }),
  needles: fc.subarray([...CLUB_BOX.needles, 'K15', 'K100'], { maxLength: 3 }),
  atomisers: fc.subarray(['DP266', 'DP267', 'DP269', 'DP271', 'DQ270'], { maxLength: 3 }),
});

const anyVerdict = oneOf(['lean', 'good', 'good', 'rich', null]);

/** Runs on this reference, with other jets and in other air. */
export const anyRunsOn = (reference, maxLength = 8) =>
  fc.array(
    fc
      .record({
        jetStep: oneOf([0, -2, 2, -5, 5, -10]),
        air: anyShare(0.95, 1.05),
        verdicts: fc.record({ idle: anyVerdict, needle: anyVerdict, main: anyVerdict }),
        damage: oneOf(['detonated', 'leanPiston', ...Array(14).fill(null)]),
      })
      .map(({ jetStep, air, verdicts, damage }) => ({
        carb: { ...reference.carb, mainJet: reference.carb.mainJet + jetStep },
        fuel: reference.fuel,
        airDensity: reference.airDensity * air,
        verdicts,
        detonated: damage === 'detonated',
        leanPiston: damage === 'leanPiston',
      })),
    { maxLength, size: 'max' },
  );

/** A reference taken to air up to 14 % thinner or denser. `more` adds fields, given the reference. */
export const anyMove = (references, parts, more = () => ({})) =>
  references.chain((reference) =>
    fc.record({
      reference: fc.constant(reference),
      airDensity: anyShare(0.86, 1.14).map((ratio) => reference.airDensity * ratio),
      parts,
      ...more(reference),
    }),
  );
