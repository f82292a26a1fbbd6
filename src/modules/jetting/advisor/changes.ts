import { compact, groupBy, uniq } from 'es-toolkit';
import { firstIndexWhere } from '../../../utils/firstIndexWhere';
import { changePct } from '../../../utils/numbers';
import { type Band, BAND_PROBES_PCT } from '../bands';
import { type Carb, needleOf } from '../carb';
import {
  type Demand,
  demandOn,
  idleSettings,
  type JetBand,
  smallestSafeMainJet,
  usableTurns,
} from '../circuits/jetCircuits';
import type { NeedleSetting } from '../circuits/needleCircuit';
import { deltaPct } from '../deltas';
import type { Parts } from '../parts';
import { idleFlow, mainJetFlow } from '../richness';
import { inTargetAir, type Target } from '../target';
import { grants, mayGoLeaner, type Wish } from './wish';
import { needleWork, WORK } from './work';

/** A safe way to set one circuit, with what it costs and gives. */
export interface Change {
  to: Partial<Carb>;
  work: number;
  errorPct: number;
  /** How much richer than the reference it makes its band. */
  stepPct: number;
  isGranted: boolean;
}

/** The changes worth trying in each circuit, for a carb that has this needle setting. */
type ChangesAround = (
  carb: Carb,
  setting: NeedleSetting,
) => { idle: Change[]; needle: Change; main: Change[] };

interface Rung extends Pick<Change, 'to' | 'work'> {
  flow: number;
}

/** One list for each amount of work, each in rising order of flow. */
function laddersOf(rungs: Rung[]): Rung[][] {
  return Object.values(
    groupBy(
      rungs.sort((a, b) => a.flow - b.flow),
      ({ work }) => work,
    ),
  );
}

/** The closest safe rung, and the closest that grants the wish. A tie goes to the richer. */
function bestRungs(
  ladder: Rung[],
  demand: Demand,
  unchangedFlow: number,
  wishedPct: number,
): Change[] {
  let closest: Change | undefined;
  let granting: Change | undefined;
  const firstSafe = firstIndexWhere(ladder, ({ flow }) => flow >= demand.leastFlow);
  for (const { to, work, flow } of ladder.slice(firstSafe)) {
    const errorPct = demand.errorPct(flow);
    const stepPct = changePct(flow, unchangedFlow);
    const change = { to, work, errorPct, stepPct, isGranted: grants(wishedPct, stepPct) };
    if (change.isGranted && errorPct <= (granting?.errorPct ?? Infinity)) granting = change;
    if (errorPct <= (closest?.errorPct ?? Infinity)) closest = change;
    // Past both the closest rung and the wish, every further one is worse.
    else if (stepPct >= wishedPct) break;
  }
  return uniq(compact([closest, granting]));
}

export function createChanges(target: Target, parts: Parts, wish: Wish): ChangesAround {
  const { reference } = target;
  const base = reference.carb;
  const costOf = (isChanged: boolean, work: number): number => (isChanged ? work : 0);

  const idleLadders = laddersOf(
    idleSettings(base, parts.idleJets, usableTurns(base)).map(
      ({ idleJet, airScrewTurns, flow }) => ({
        to: { idleJet, airScrewTurns },
        flow,
        work:
          costOf(idleJet !== base.idleJet, WORK.idleJet) +
          costOf(airScrewTurns !== base.airScrewTurns, WORK.airScrew),
      }),
    ),
  );
  const mainJets = parts.mainJets
    .filter((size) => size >= base.mainJet || mayGoLeaner('main', wish))
    .sort((a, b) => a - b);
  const mainLadders = laddersOf(
    mainJets.map((mainJet) => ({
      to: { mainJet },
      flow: mainJetFlow(mainJet),
      work: costOf(mainJet !== base.mainJet, WORK.mainJet),
    })),
  );
  const ladders = { idle: idleLadders, main: mainLadders };
  const baseFlows = { idle: idleFlow(base), main: mainJetFlow(base.mainJet) };

  return (carb, { needle, errorPct }) => {
    const stepIn = (band: Band): number =>
      deltaPct(inTargetAir(carb, target), reference, BAND_PROBES_PCT[band]);

    function jetChanges(band: JetBand, demand: Demand): Change[] {
      const unchangedFlow = baseFlows[band] / (1 + stepIn(band) / 100);
      return ladders[band].flatMap((ladder) =>
        bestRungs(ladder, demand, unchangedFlow, wish[band]),
      );
    }

    const onMain = demandOn('main', 'blended', carb, target);
    const smallest = smallestSafeMainJet(mainJets, onMain, carb, target);
    const stepPct = stepIn('needle');
    const work =
      needleWork(needleOf(base), needle) +
      costOf(carb.atomiser !== base.atomiser, WORK.atomiser) +
      costOf(carb.clipPos !== base.clipPos, WORK.clip);
    return {
      idle: smallest ? jetChanges('idle', demandOn('idle', 'blended', carb, target)) : [],
      needle: { to: {}, work, errorPct, stepPct, isGranted: grants(wish.needle, stepPct) },
      main: smallest ? jetChanges('main', { ...onMain, leastFlow: mainJetFlow(smallest) }) : [],
    };
  };
}
