import { compact, mapValues, orderBy } from 'es-toolkit';
import type { z } from 'zod';
import { freeName } from '../../utils/text';
import type { ThunkServices } from '../../utils/thunk';
import {
  type Engine,
  type EngineModel,
  engineSchema,
  modelName,
  type Renewal,
  renewalSchema,
} from './engine';
import { type Logbook, type LogThunk, recordIn, type Table } from './logbook';
import { logChanged } from './logbookSlice';
import { created, type FieldsOf, MAX_NAME_LENGTH, revised, type Versioned } from './record';
import { runSchema } from './run';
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

/** The heir keeps what it has, and takes from the other what it lacks. */
function joined(heir: Engine, other: Engine, services: ThunkServices): Engine {
  const fuel = heir.fuel ?? other.fuel;
  const limitHours = mapValues(heir.limitHours, (hours, part) => hours ?? other.limitHours[part]);
  return {
    ...revised(engineSchema, heir, { fuel, limitHours }, services),
    referenceId: heir.referenceId ?? other.referenceId,
  };
}

/** The heir takes its setups, runs and renewals. One that is in use cannot go without an heir. */
export function deleteEngine(id: string, heirId: string | null): LogThunk {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const engine = recordIn(logbook.engines, id);
    const heir = heirId === id ? undefined : recordIn(logbook.engines, heirId);
    if (!engine || (!heir && isEngineInUse(logbook, id))) return;

    const own = <T extends { engineId: string }>(table: Table<T>): T[] =>
      Object.values(table).filter(({ engineId }) => engineId === id);
    const remove = { engines: [id], fitments: [id] };
    if (!heir) {
      const renewals = own(logbook.renewals).map((renewal) => renewal.id);
      dispatch(logChanged({ remove: { ...remove, renewals } }));
      return;
    }

    const handedOver = <T extends Versioned & { engineId: string }>(
      schema: z.ZodType<T>,
      table: Table<T>,
    ): T[] =>
      own(table).map((each) => revised(schema, each, { ...each, engineId: heir.id }, services));
    const [latest] = orderBy(
      compact([logbook.fitments[heir.id], logbook.fitments[id]]),
      [({ fitted }) => fitted?.at ?? ''],
      ['desc'],
    );
    const put = {
      engines: [joined(heir, engine, services)],
      fitments: latest ? [{ ...latest, id: heir.id, isInDoubt: true }] : [],
      setups: handedOver(setupSchema, logbook.setups),
      runs: handedOver(runSchema, logbook.runs),
      renewals: handedOver(renewalSchema, logbook.renewals),
    };
    const currentEngineId = logbook.currentEngineId === id ? heir.id : logbook.currentEngineId;
    dispatch(logChanged({ put, remove, currentEngineId }));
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
