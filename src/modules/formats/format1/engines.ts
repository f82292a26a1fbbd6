import { uniqBy } from 'es-toolkit';
import { shorten } from '../../../utils/text';
import { fingerprint } from '../fingerprint';
import { withDistinctNames } from './names';
import type { Kart, Note, Setup } from './schemas';

const MAX_NAME_LENGTH = 40;

/** Format 1 took "TM KZ-R1" and a typed "tm kz r1" for one engine. */
export function engineIdOf({ engineBrand, engineModel }: Kart): string {
  return `engine-${fingerprint((engineBrand + engineModel).toLowerCase().replace(/[\s-]/g, ''))}`;
}

/** One for each model, spelt as at its first use. Takes the setups and notes oldest first. */
export function enginesOf(
  setups: Setup[],
  notes: Note[],
  reference: Setup | undefined,
): { id: string }[] {
  const uses = [
    ...setups.map((setup) => ({ kart: setup, setupId: setup.id, at: setup.createdAt })),
    ...notes.map((note) => ({ kart: note.run, setupId: null, at: note.createdAt })),
  ];
  const engines = uniqBy(uses, ({ kart }) => engineIdOf(kart)).map(({ kart, setupId, at }) => {
    const id = engineIdOf(kart);
    return {
      id,
      revisions: [id],
      createdAt: at,
      updatedAt: at,
      name: shorten(`${kart.engineBrand} ${kart.engineModel}`, MAX_NAME_LENGTH),
      brand: kart.engineBrand,
      model: kart.engineModel,
      fuel: null,
      limitHours: { piston: null, bottomEnd: null },
      referenceId: reference && engineIdOf(reference) === id ? reference.id : setupId,
    };
  });
  return withDistinctNames(engines, MAX_NAME_LENGTH);
}
