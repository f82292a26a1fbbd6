import fc from 'fast-check';
import { canBeAssembled, withNeedle } from '../../src/modules/jetting/carb';
import { CATALOGUE_NEEDLES } from '../../src/modules/jetting/needle';
import {
  AIR_SCREW_TURNS,
  ATOMISERS,
  CATALOGUE,
  IDLE_DIFFUSERS,
  IDLE_JETS,
  MAIN_JETS,
  SLIDES,
} from '../../src/modules/jetting/parts';
import { anAir, aTrack, OWN_NEEDLE } from './builders';

/** Evenly spread over the range, in steps of 0.001. */
export function anyBetween(min: number, max: number) {
  return fc
    .integer({ min: Math.round(min * 1000), max: Math.round(max * 1000) })
    .map((n) => n / 1000);
}

export const anyCarb = fc
  .record({
    mainJet: fc.constantFrom(...MAIN_JETS),
    idleJet: fc.constantFrom(...IDLE_JETS),
    idleDiffuser: fc.option(fc.constantFrom(...IDLE_DIFFUSERS)),
    needle: fc.constantFrom(...CATALOGUE_NEEDLES.map((needle) => needle.name)),
    clipPos: fc.integer({ min: 1, max: 5 }),
    clipShim: fc.boolean(),
    atomiser: fc.constantFrom(...ATOMISERS),
    airScrewTurns: fc.constantFrom(...AIR_SCREW_TURNS),
    slideCutaway: fc.option(fc.constantFrom(...SLIDES)),
    floatLevelMm: fc.option(anyBetween(0, 30)),
    highScrewTurns: fc.option(anyBetween(0, 4)),
    lowScrewTurns: fc.option(anyBetween(0, 4)),
  })
  .filter(canBeAssembled);

export const anyFuel = fc.record({
  fuelDensity: anyBetween(0.68, 0.8),
  oilMixPct: anyBetween(0, 10),
});

export const anyConditions = fc.record({
  tempC: anyBetween(-20, 50),
  humidityPct: anyBetween(0, 100),
  pressureHpa: anyBetween(700, 1100),
  altitudeM: anyBetween(-100, 4000),
});

export const anyJetting = fc.record({
  carb: anyCarb,
  fuel: anyFuel,
  airDensity: anyBetween(0.9, 1.35),
});

/** A handful of the sizes, or any number of them. */
const anyOf = (sizes) =>
  fc.oneof(fc.subarray([...sizes], { maxLength: 6 }), fc.subarray([...sizes]));

export const anyParts = fc.record({
  mainJets: anyOf(MAIN_JETS),
  idleJets: anyOf(IDLE_JETS),
  needles: anyOf(CATALOGUE.needles),
  atomisers: anyOf(ATOMISERS),
});

export const anyWish = fc.record({
  idle: fc.constantFrom(0, 0, -4, -2, 2, 4, 8),
  needle: fc.constantFrom(0, 0, -4, -2, 2, 4, 8),
  main: fc.constantFrom(0, 0, -2, 2, 4, 8),
});

export const anyName = fc
  .string({ unit: 'grapheme', maxLength: 40, size: 'max' })
  .map((name) => name.trim())
  .filter((name) => name.length >= 1 && name.length <= 40);

export const anyDraft = fc.record({
  name: anyName,
  engine: fc.record({
    brand: fc.constantFrom('TM', 'Pavesi'),
    model: fc.constantFrom('KZ10C', 'K9'),
  }),
  fuel: anyFuel,
  carb: fc.oneof(
    anyCarb,
    anyCarb.map((carb) => withNeedle(carb, OWN_NEEDLE)),
  ),
  air: anyConditions.map(anAir),
  lapTimeS: fc.option(anyBetween(30, 90)),
  maxSpeedKmh: fc.option(anyBetween(80, 170)),
  track: fc.option(
    fc
      .record({
        name: anyName,
        lengthM: anyBetween(200, 3000),
      })
      .map(aTrack),
  ),
});
