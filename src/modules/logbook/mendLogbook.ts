import { sortBy } from 'es-toolkit';
import { type Logbook, recordsOf, validReferenceId } from './logbook';
import type { Note } from './note';
import type { Setup } from './setup';

/** So that the setup in any backup counts as newer than one that was rebuilt. */
const NEVER = new Date(0).toISOString();

function rebuiltSetup({ setupId: id, run, createdAt }: Note, { tracks }: Logbook): Setup {
  const { engineBrand, engineModel, carb, fuel, airDensity } = run;
  return {
    id,
    name: engineModel,
    engineBrand,
    engineModel,
    fuel,
    carb,
    airDensity,
    weatherId: id,
    trackId: id in tracks ? id : null,
    visible: true,
    lineColor: 0,
    createdAt,
    updatedAt: NEVER,
  };
}

/**
 * Makes a whole logbook of the records that could be read. A setup that is lost is rebuilt from
 * its latest run, so that its notes stay in reach.
 */
export function mendLogbook(read: Logbook): Logbook {
  const setups = { ...read.setups };
  const strayNotes = Object.values(read.notes).filter((note) => !(note.setupId in read.setups));
  for (const note of sortBy(strayNotes, [({ createdAt }) => createdAt])) {
    setups[note.setupId] = rebuiltSetup(note, read);
  }

  const mended: Logbook = { ...read, setups, weather: {}, tracks: {} };
  for (const setup of Object.values(setups)) {
    const { weather, track } = recordsOf(read, setup);
    if (weather?.airDensity === setup.airDensity) mended.weather[setup.id] = weather;
    if (track) mended.tracks[setup.id] = track;
  }
  return { ...mended, referenceId: validReferenceId(mended) };
}
