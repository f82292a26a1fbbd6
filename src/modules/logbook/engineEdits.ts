import { compact, mapValues, orderBy } from 'es-toolkit';
import { freeName } from '../../utils/text';
import type { ThunkServices } from '../../utils/thunk';
import { leanerFuel } from '../jetting/richness';
import type { Change } from './change';
import {
  type Engine,
  type EngineModel,
  engineSchema,
  modelName,
  type Renewal,
  renewalSchema,
} from './engine';
import { type Logbook, type LogState, type LogThunk, recordIn, type Table } from './logbook';
import { logChanged } from './logbookSlice';
import { created, type FieldsOf, MAX_NAME_LENGTH, revised } from './record';
import { runSchema } from './run';
import { selectFuelOf } from './selectors';
import { setupSchema } from './setup';

type EngineFields = Partial<Omit<FieldsOf<Engine>, 'referenceId'>>;

/** With no name given, it is named after its model, and numbered if that name is taken. */
export function newEngine(
  fields: EngineModel & EngineFields,
  { engines }: Logbook,
  services: ThunkServices,
): Engine {
  const isTaken = (name: string): boolean =>
    Object.values(engines).some((engine) => engine.name === name);
  const name = freeName(fields.name || modelName(fields), MAX_NAME_LENGTH, isTaken);
  const limitHours = { piston: null, bottomEnd: null };
  return created(
    engineSchema,
    { fuel: null, limitHours, ...fields, name, referenceId: null },
    services,
  );
}

export function editEngine(id: string, fields: EngineFields): LogThunk {
  return (dispatch, getState, services) => {
    const engine = recordIn(getState().logbook.engines, id);
    if (engine)
      dispatch(logChanged({ put: { engines: [revised(engineSchema, engine, fields, services)] } }));
  };
}

/** Moves the log's reference to this engine's own. An engine with no setup cannot be current. */
export function switchEngine(id: string): LogThunk {
  return (dispatch, getState) => {
    if (recordIn(getState().logbook.engines, id)?.referenceId)
      dispatch(logChanged({ currentEngineId: id }));
  };
}

export function isEngineInUse({ setups, runs }: Logbook, id: string): boolean {
  return [...Object.values(setups), ...Object.values(runs)].some(({ engineId }) => engineId === id);
}

/** Two records of one engine become one. Where they differ, the fuel is the leaner and nothing is certain. */
function joined(
  heir: Engine,
  other: Engine,
  state: LogState,
  services: ThunkServices,
): Change['put'] {
  const { fitments, renewals } = state.logbook;
  const inTank = selectFuelOf(state, heir.id);
  const takesFuel =
    other.fuel && (heir.referenceId === null || leanerFuel(inTank, other.fuel) !== inTank);
  const fuel = takesFuel ? other.fuel : heir.fuel;
  const limitHours = mapValues(heir.limitHours, (hours, part) => hours ?? other.limitHours[part]);
  const known = compact([fitments[heir.id], fitments[other.id]]);
  const [latest] = orderBy(known, [({ fitted }) => fitted?.at ?? ''], ['desc']);
  return {
    engines: [
      {
        ...revised(engineSchema, heir, { fuel, limitHours }, services),
        referenceId: heir.referenceId ?? other.referenceId,
      },
    ],
    fitments: latest ? [{ ...latest, id: heir.id, isInDoubt: true }] : [],
    renewals: ownedBy(other.id, renewals).map((each) =>
      revised(renewalSchema, each, { engineId: heir.id }, services),
    ),
  };
}

function ownedBy<T extends { engineId: string }>(id: string, table: Table<T>): T[] {
  return Object.values(table).filter(({ engineId }) => engineId === id);
}

/**
 * An engine that is in use needs an heir for its setups and runs. Unless the two are the same engine,
 * the heir learns nothing from those runs.
 */
export function deleteEngine(id: string, heirId: string | null, { isSame = true } = {}): LogThunk {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const engine = recordIn(logbook.engines, id);
    const heir = heirId === id ? undefined : recordIn(logbook.engines, heirId);
    if (!engine || (!heir && isEngineInUse(logbook, id))) return;

    const renewals = ownedBy(id, logbook.renewals).map((renewal) => renewal.id);
    const put = heir && {
      ...(isSame && joined(heir, engine, getState(), services)),
      setups: ownedBy(id, logbook.setups).map((setup) =>
        revised(setupSchema, setup, { engineId: heir.id }, services),
      ),
      runs: ownedBy(id, logbook.runs).map((run) =>
        revised(
          runSchema,
          run,
          { engineId: heir.id, isLeftOut: run.isLeftOut || !isSame },
          services,
        ),
      ),
    };
    const currentEngineId = logbook.currentEngineId === id ? heirId : logbook.currentEngineId;
    dispatch(
      logChanged({ put, remove: { engines: [id], fitments: [id], renewals }, currentEngineId }),
    );
  };
}

export function saveRenewal(fields: FieldsOf<Renewal>, id?: string): LogThunk {
  return (dispatch, getState, services) => {
    const existing = recordIn(getState().logbook.renewals, id);
    const renewal = existing
      ? revised(renewalSchema, existing, fields, services)
      : created(renewalSchema, fields, services);
    dispatch(logChanged({ put: { renewals: [renewal] } }));
  };
}

export function deleteRenewal(id: string): LogThunk {
  return (dispatch) => void dispatch(logChanged({ remove: { renewals: [id] } }));
}
