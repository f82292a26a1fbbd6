import { isEqual, maxBy, orderBy } from 'es-toolkit';
import { sequence } from '../../utils/numbers';
import { leanerFuel } from '../jetting/richness';
import { applyChange } from './change';
import { type Logbook, recordIn, referenceIdOf } from './logbook';
import { LINE_COLOR_COUNT, type Setup } from './setup';

const LINE_COLORS = sequence({ min: 0, max: LINE_COLOR_COUNT - 1 });

/** The setup that takes over when a reference is gone: the most recently updated. */
export function successorAmong(setups: readonly Setup[]): Setup | undefined {
  return maxBy(setups, (setup) => Date.parse(setup.updatedAt));
}

function withEngineReferences(logbook: Logbook): Logbook {
  const engines = Object.values(logbook.engines).map((engine) => {
    if (recordIn(logbook.setups, engine.referenceId)?.engineId === engine.id) return engine;
    const own = Object.values(logbook.setups).filter(({ engineId }) => engineId === engine.id);
    const referenceId = successorAmong(own)?.id ?? null;
    return referenceId === engine.referenceId ? engine : { ...engine, referenceId };
  });
  return applyChange(logbook, { put: { engines } });
}

/**
 * A reference on other fuel than the last may be a correction, a change of fuel or an old record.
 * Nothing tells which, so the tank is taken to hold the leaner of the two.
 */
function withSafeFuel(logbook: Logbook, before: Logbook): Logbook {
  const engines = Object.values(logbook.engines).map((engine) => {
    const was = recordIn(before.engines, engine.id);
    const oldFuel = recordIn(before.setups, was?.referenceId)?.fuel;
    const newFuel = recordIn(logbook.setups, engine.referenceId)?.fuel;
    if (!oldFuel || !newFuel || isEqual(oldFuel, newFuel) || !isEqual(was?.fuel, engine.fuel))
      return engine;

    const hasRun = Object.values(logbook.runs).some(({ engineId }) => engineId === engine.id);
    const fuel = leanerFuel(newFuel, engine.fuel ?? (hasRun ? oldFuel : newFuel));
    return { ...engine, fuel: fuel === newFuel ? null : fuel };
  });
  return applyChange(logbook, { put: { engines } });
}

function withCurrentEngine(logbook: Logbook): Logbook {
  if (referenceIdOf(logbook) !== null) return logbook;
  const currentEngineId = successorAmong(Object.values(logbook.setups))?.engineId ?? null;
  return { ...logbook, currentEngineId };
}

function withNewReferenceShown(logbook: Logbook, before: Logbook): Logbook {
  const reference = recordIn(logbook.setups, referenceIdOf(logbook));
  if (!reference || reference.visible || reference.id === referenceIdOf(before)) return logbook;
  return applyChange(logbook, { put: { setups: [{ ...reference, visible: true }] } });
}

/** The coloured lines of the graph: every visible setup but the reference. */
function linesOf(logbook: Logbook): Setup[] {
  const referenceId = referenceIdOf(logbook);
  return Object.values(logbook.setups).filter(({ id, visible }) => visible && id !== referenceId);
}

/** No more lines than colours, and a colour of its own for each. A line on the graph keeps its colour. */
function withReadableGraph(logbook: Logbook, before: Logbook): Logbook {
  const wasShown = ({ id }: Setup): boolean => recordIn(before.setups, id)?.visible === true;
  const hadColor = (setup: Setup): boolean => wasShown(setup) && setup.id !== referenceIdOf(before);
  const lines = orderBy(linesOf(logbook), [wasShown, 'createdAt'], ['asc', 'desc']);
  const hidden = lines.splice(LINE_COLOR_COUNT).map((setup) => ({ ...setup, visible: false }));

  const free = new Set(LINE_COLORS);
  const clashing = orderBy(lines, [hadColor], ['desc']).filter(
    ({ lineColor }) => !free.delete(lineColor),
  );
  const spare = [...free];
  const recolored = clashing.map((setup, index) => ({ ...setup, lineColor: spare[index] ?? 0 }));
  return applyChange(logbook, { put: { setups: [...hidden, ...recolored] } });
}

/**
 * Restores what must hold after any change: each engine with a setup has one as its reference
 * and fuel that is safe to jet for, the log has exactly one reference, and the graph stays readable.
 */
export function settle(logbook: Logbook, before: Logbook = logbook): Logbook {
  const referenced = withCurrentEngine(withSafeFuel(withEngineReferences(logbook), before));
  return withReadableGraph(withNewReferenceShown(referenced, before), before);
}

/** The setups that were hidden to make room for another line. */
export function crowdedOut(before: Logbook, after: Logbook): Setup[] {
  if (before.setups === after.setups || linesOf(after).length < LINE_COLOR_COUNT) return [];
  return Object.values(after.setups).filter(
    ({ id, visible }) =>
      !visible && recordIn(before.setups, id)?.visible === true && id !== referenceIdOf(after),
  );
}
