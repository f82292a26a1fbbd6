import { type Carb, type Jetting, needleOf } from '../../src/modules/jetting/carb';
import { diameterAtMm } from '../../src/modules/jetting/needle';
import { richness } from '../../src/modules/jetting/richness';

// The rules of docs/model.md, written out plainly and apart from the app's, to check those against.

export const THROTTLES = Array.from({ length: 21 }, (_, i) => i * 5);
const PROBES = { idle: 10, needle: 50, main: 100 };
const SLACK = 1e-9;

const unit = (share: number) => Math.min(1, Math.max(0, share));
const shown = (pct: number) => Number(pct.toFixed(1));

function secondOpinion({ carb, fuel, airDensity }: Jetting) {
  const needle = needleOf(carb);
  const lift = (carb.clipPos + (carb.clipShim ? 0.5 : 0) - 3) * (needle.grooves === 5 ? 1 : 1.2);
  const raise = { 3: 2, 4: 0.5, 5: 0 }[needle.grooves] + 73.5 - (needle.lengthMm ?? 73.5);
  const depth = (carb.atomiser[1] === 'Q' ? 15 : 13) - raise - lift;
  const a = (Number(carb.atomiser.slice(2)) / 100) ** 2 - diameterAtMm(needle, depth) ** 2;
  const j = (carb.mainJet / 100) ** 2;
  return (
    ((a * j) / Math.hypot(a, j)) *
    Math.sqrt(fuel.fuelDensity / airDensity) *
    (1 - fuel.oilMixPct / 100)
  );
}

/** `floors` maps a throttle opening to the least that it may be, in % against the reference. */
export function createJudge({
  reference,
  airDensity,
  fuel = reference.fuel,
  shiftPct = {},
  floors = {},
}) {
  const shift = { idle: 0, needle: 0, main: 0, ...shiftPct };
  const curve = THROTTLES.map((x) => richness(reference, x));
  const leastSecondOpinion = 0.97 * secondOpinion(reference) * Math.sqrt(1 + shift.main / 100);

  const deltaAt = (carb: Carb, x: number) =>
    (richness({ carb, fuel, airDensity }, x) / curve[x / 5] - 1) * 100;

  function errorAt(carb: Carb, x: number) {
    const [idle, main] = [unit((25 - x) / 10), unit((x - 70) / 10)];
    const blended = idle * shift.idle + (1 - idle - main) * shift.needle + main * shift.main;
    return ((100 + deltaAt(carb, x)) / (100 + blended) - 1) * 100;
  }

  const between = (from: number, to: number) => THROTTLES.slice(from / 5, to / 5 + 1);
  const errorsOf = (carb: Carb, from = 0, to = 100) =>
    between(from, to).map((x) => errorAt(carb, x));
  const worstError = (carb: Carb, from = 0, to = 100) =>
    Math.max(...errorsOf(carb, from, to).map(Math.abs));
  const isOnTarget = (carb: Carb, from = 0, to = 100) =>
    between(from, to).every((x) => Math.abs(shown(errorAt(carb, x))) <= 2);

  const isLean = (carb: Carb, from = 0, to = 100) =>
    between(from, to).some(
      (x) => shown(errorAt(carb, x)) < -2 || (x in floors && deltaAt(carb, x) < floors[x] - SLACK),
    ) ||
    (to === 100 && secondOpinion({ carb, fuel, airDensity }) < leastSecondOpinion);

  return { deltaAt, errorsOf, worstError, isOnTarget, isLean };
}

function workOf(from: Carb, to: Carb) {
  const [was, is] = [needleOf(from), needleOf(to)];
  const isUnlike =
    is.disputed || is.tipMm !== was.tipMm || !is.breakFromTipMm !== !was.breakFromTipMm;
  const costs = {
    airScrewTurns: 1,
    mainJet: 2,
    clipPos: 4,
    idleJet: 8,
    atomiser: 16,
    needle: isUnlike ? 64 : 32,
  };
  return Object.entries(costs).reduce(
    (sum, [part, cost]) => sum + (from[part] === to[part] ? 0 : cost),
    0,
  );
}

export function createWishJudge({ reference, airDensity, wishPct = {} }) {
  const wish = { idle: 0, needle: 0, main: 0, ...wishPct };
  const wantsRicher = Object.values(wish).some((pct) => pct > 0);
  const wishAt = {
    10: wish.idle,
    25: wish.needle,
    50: wish.needle,
    75: Math.min(wish.needle, wish.main),
    100: wish.main,
  };
  const floors = Object.fromEntries(
    Object.entries(wishAt)
      .filter(([, pct]) => wantsRicher && pct >= 0)
      .map(([x]) => [x, 0]),
  );
  const judge = createJudge({ reference, airDensity, shiftPct: wish, floors });

  /** `null` for a build that the advisor may not offer. */
  function rate(carb: Carb) {
    if ((100 in floors && carb.mainJet < reference.carb.mainJet) || judge.isLean(carb)) return null;
    const granted = Object.entries(PROBES)
      .filter(([band]) => wish[band] !== 0)
      .map(([band, x]) => judge.deltaAt(carb, x) / wish[band] >= 0.5 - SLACK);
    if (granted.length > 0 && !granted.includes(true)) return null;
    return {
      carb,
      worstErrorPct: judge.worstError(carb),
      work: workOf(reference.carb, carb),
      isMatch: judge.isOnTarget(carb) && !granted.includes(false),
    };
  }

  return { ...judge, rate };
}
