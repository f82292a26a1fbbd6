import { createSelector } from '@reduxjs/toolkit';
import { interpolate, type Range, sequence } from '../../utils/numbers';
import { equivalentMainJet, jetCard, mainJetByAir } from '../jetting/jetCard';
import { seriesOf } from '../jetting/parts';
import { hasKnownAir, type RunInKnownAir } from '../logbook/run';
import { selectRunsOfEngine } from '../logbook/runSelectors';
import { jettingOf } from '../logbook/setup';
import { verdictsOf } from '../logbook/verdicts';
import { type AdviceState, selectAdviceBasis } from '../pit/advice';

/** More marks than this hide each other. */
const MAX_CHARTED_RUNS = 60;

/** Either side of the reference's air: about a cold morning and a hot afternoon. */
const REACH = 0.05;

const LINE_SHARES = sequence({ min: 0, max: 1 }, 1 / 16);

/** The engine's latest dry runs, each as the main jet that gives its mixture with the reference's other parts. */
export const selectChartedRuns = createSelector(
  [selectRunsOfEngine, selectAdviceBasis],
  (runs, basis) => {
    if (!basis) return [];
    const series = seriesOf(basis.reference.carb.atomiser);
    const charted: RunInKnownAir[] = [];
    for (const run of runs) {
      if (charted.length === MAX_CHARTED_RUNS) break;
      const isComparable = run.surface !== 'wet' && seriesOf(run.carb.atomiser) === series;
      if (isComparable && !run.isLeftOut && hasKnownAir(run)) charted.push(run);
    }
    return charted.map((run) => ({
      run,
      mainJet: equivalentMainJet(jettingOf(run), basis),
      verdict: verdictsOf(run).main,
    }));
  },
);

/** The air that the chart and the jet card cover: around the reference's, its runs' and today's. */
const selectAirRange = createSelector(
  [
    selectAdviceBasis,
    selectChartedRuns,
    (_state: AdviceState, _engineId: string, densityNow: number | undefined) => densityNow,
  ],
  (basis, runs, densityNow): Range | undefined => {
    if (!basis) return undefined;
    const { airDensity } = basis.reference;
    const densities = [
      airDensity * (1 - REACH),
      airDensity * (1 + REACH),
      densityNow ?? airDensity,
      ...runs.map(({ run }) => run.air.density),
    ];
    return { min: Math.min(...densities), max: Math.max(...densities) };
  },
);

export const selectMainJetLine = createSelector(
  [selectAirRange, selectAdviceBasis],
  (range, basis) =>
    range && basis
      ? mainJetByAir(
          basis,
          LINE_SHARES.map((share) => interpolate(range.min, range.max, share)),
        )
      : [],
);

export const selectJetCard = createSelector([selectAirRange, selectAdviceBasis], (range, basis) =>
  range && basis ? jetCard(basis, range) : [],
);
