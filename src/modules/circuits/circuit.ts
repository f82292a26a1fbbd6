import { deburr, sortBy } from 'es-toolkit';
import { type Coordinates, greatCircleKm } from '../../utils/geography';
import { withoutCaseOrAccents } from '../../utils/text';

export interface Circuit {
  /** Blank for more than half of them. */
  name: string;
  /** The nearest first. */
  towns: string[];
  country: string;
  coordinates: Coordinates;
  /** Its name and then its towns, as `searchText` writes them. */
  searched: string;
}

/** More than a screenful would only slow the typing down. */
const MAX_FOUND = 8;

/** With no case, accents or punctuation, and a space before every word. Łódź becomes " lodz". */
export function searchText(text: string): string {
  return ` ${deburr(withoutCaseOrAccents(text))}`.replace(/[\s\-'’‘"“”.,()]+/g, ' ');
}

export function wordsOf(query: string): string[] {
  return searchText(query).split(' ').filter(Boolean);
}

export function circuitOfRow(row: string): Circuit {
  const [name = '', townList = '', country = '', lat, lon] = row.split(';');
  const towns = townList.split('|');
  const searched = searchText([name, ...towns].join(' '));
  return { name, towns, country, coordinates: { lat: Number(lat), lon: Number(lon) }, searched };
}

/** Those that hold every word. Whole words come before beginnings, and named circuits first. */
export function searchCircuits(circuits: readonly Circuit[], query: string): Circuit[] {
  const words = wordsOf(query);
  if (words.length === 0) return [];
  const beginnings = words.map((word) => ` ${word}`);

  function rankOf({ name, searched }: Circuit): number {
    const unnamed = name === '' ? 1 : 0;
    if (!beginnings.every((word) => searched.includes(word))) return 4 + unnamed;
    return (beginnings.every((word) => `${searched} `.includes(`${word} `)) ? 0 : 2) + unnamed;
  }

  // One letter matches nearly all of them, and sorting those would cost a frame.
  const ranks: Circuit[][] = [];
  for (const circuit of circuits)
    if (words.every((word) => circuit.searched.includes(word)))
      (ranks[rankOf(circuit)] ??= []).push(circuit);
  return ranks.flat().slice(0, MAX_FOUND);
}

export function nearestCircuits(circuits: readonly Circuit[], position: Coordinates): Circuit[] {
  const measured = circuits.map((circuit) => ({
    circuit,
    km: greatCircleKm(position, circuit.coordinates),
  }));
  return sortBy(measured, ['km'])
    .slice(0, MAX_FOUND)
    .map(({ circuit }) => circuit);
}
