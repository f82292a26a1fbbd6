import { groupBy, mapValues } from 'es-toolkit';
import { type Logbook, recordIn } from '../../logbook/logbook';
import { originalIdOf } from '../../logbook/runSelectors';
import type { Setup } from '../../logbook/setup';
import { isStandIn } from './history';
import { heirOf } from './keepBoth';
import type { Ask } from './offer';

/** Each engine keeps the version of the setup that was its reference here, unless the user takes the file's. */
export function withReferences(
  merged: Logbook,
  here: Logbook,
  file: Logbook,
  askAbout: (subject: 'reference' | 'engineReference') => Ask<Setup>,
): Logbook {
  const families = groupBy(Object.values(merged.setups), originalIdOf);

  function referenceIn({ engines, setups }: Logbook, engineId: string | null): Setup | undefined {
    const engine = recordIn(engines, engineId);
    // Nobody chose the reference of a stand-in.
    const was = engine && !isStandIn(engine) ? recordIn(setups, engine.referenceId) : undefined;
    const heir = was && heirOf(was, families[originalIdOf(was)] ?? []);
    return heir?.engineId === engineId ? heir : undefined;
  }

  function chosen(
    subject: 'reference' | 'engineReference',
    mine?: Setup,
    theirs?: Setup,
  ): Setup | undefined {
    if (!mine || !theirs || mine === theirs) return mine ?? theirs;
    return askAbout(subject)({ kind: 'setting', mine, theirs }) ? theirs : mine;
  }

  const fileReference = referenceIn(file, file.currentEngineId);
  const reference = chosen('reference', referenceIn(here, here.currentEngineId), fileReference);

  function referenceOf(engineId: string): Setup | undefined {
    const mine = referenceIn(here, engineId);
    if (engineId !== fileReference?.engineId)
      return chosen('engineReference', mine, referenceIn(file, engineId));
    return reference === fileReference ? fileReference : (mine ?? fileReference);
  }

  const engines = mapValues(merged.engines, (engine) => {
    const referenceId = referenceOf(engine.id)?.id ?? null;
    return referenceId === engine.referenceId ? engine : { ...engine, referenceId };
  });
  return { ...merged, engines, currentEngineId: reference?.engineId ?? null };
}
