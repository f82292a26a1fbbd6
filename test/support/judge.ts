import { type Carb, type Jetting, needleOf } from '../../src/modules/jetting/carb';
import { ringMm2 } from '../../src/modules/jetting/metering';
import { richness } from '../../src/modules/jetting/richness';

// The advisor's rules, written out plainly and apart from its search, to check that search against.

const THROTTLES = Array.from({ length: 21 }, (_, i) => i * 5);
const PROBES = { idle: 10, needle: 50, main: 100 };
const SLACK = 1e-9;

const unit = (share: number) => Math.min(1, Math.max(0, share));

function venturi({ carb, airDensity }: Jetting) {
  const a = ringMm2(needleOf(carb), carb.atomiser, 100);
  const j = (carb.mainJet / 100) ** 2;
  return (a * j) / Math.sqrt(a * a + j * j) / Math.sqrt(airDensity);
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

export function createJudge({ reference, airDensity, wishPct = {} }) {
  const wish = { idle: 0, needle: 0, main: 0, ...wishPct };
  const targets = THROTTLES.map((x) => {
    const [idle, main] = [unit((25 - x) / 10), unit((x - 70) / 10)];
    return (
      richness(reference, x) *
      (1 + (idle * wish.idle + (1 - idle - main) * wish.needle + main * wish.main) / 100)
    );
  });
  const leastVenturi = 0.98 * venturi(reference) * Math.sqrt(1 + wish.main / 100) - SLACK;
  const jettingOf = (carb: Carb) => ({ carb, fuel: reference.fuel, airDensity });

  /** In %, at every 5 % of throttle up to `lastThrottlePct`. */
  function errorsOf(carb: Carb, lastThrottlePct = 100) {
    const jetting = jettingOf(carb);
    return targets
      .slice(0, lastThrottlePct / 5 + 1)
      .map((target, i) => (richness(jetting, THROTTLES[i]) / target - 1) * 100);
  }

  /** `null` for a build that breaks a lean limit. */
  function judge(carb: Carb) {
    const jetting = jettingOf(carb);
    const errors = errorsOf(carb);
    if (Math.min(...errors) < -2 - SLACK || venturi(jetting) < leastVenturi) return null;

    const worstErrorPct = Math.max(...errors.map(Math.abs));
    const granted = Object.entries(PROBES)
      .filter(([band]) => wish[band] !== 0)
      .map(
        ([band, x]) =>
          ((richness(jetting, x) / richness(reference, x) - 1) * 100) / wish[band] >= 0.5,
      );
    return {
      carb,
      worstErrorPct,
      work: workOf(reference.carb, carb),
      isMatch: worstErrorPct <= 2 + SLACK && granted.every(Boolean),
      isAnswer: granted.length === 0 || granted.some(Boolean),
    };
  }

  return { errorsOf, judge };
}

export function byRank(a, b) {
  if (a.isMatch !== b.isMatch) return a.isMatch ? -1 : 1;
  return (a.isMatch && a.work - b.work) || a.worstErrorPct - b.worstErrorPct;
}
