import { type Circuit, circuitOfRow } from './circuit';

let circuits: Circuit[] | undefined;

/** The list is large, so a browser downloads it only when a track is first picked. */
export async function loadCircuits(): Promise<Circuit[]> {
  circuits ??= (await import('./circuits.json')).default.rows.map(circuitOfRow);
  return circuits;
}
