import { keyOf } from '../../formats/rawData';
import type { RecordOf } from '../../logbook/logbook';
import type { Setup } from '../../logbook/setup';
import type { PartsList } from '../../preferences/partsList';
import type { Preferences } from '../../preferences/preferences';

/** In the order of the review: what needs a look comes first. */
export const OFFER_KINDS = ['clash', 'choice', 'later', 'new', 'older', 'setting'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

const RECORDS = ['setups', 'runs', 'engines', 'tracks', 'needles', 'renewals'] as const;
export type RecordSubject = (typeof RECORDS)[number];

export const SUBJECTS = [
  ...RECORDS,
  'reference',
  'engineReference',
  'partsList',
  'preferences',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export function isAboutRecords(subject: Subject): subject is RecordSubject {
  return RECORDS.some((each) => each === subject);
}

export type Subjects = { [Name in RecordSubject]: RecordOf<Name> } & {
  preferences: Preferences;
  partsList: PartsList;
  reference: Setup;
  engineReference: Setup;
};

export interface Difference<T> {
  kind: OfferKind;
  /** What this device has in its place. */
  mine?: T;
  theirs: T;
}

/** Answers whether the file's version is to be taken. */
export type Ask<T> = (difference: Difference<T>) => boolean;

/** One thing in a file that the user can take or leave. */
export interface Offer<Of extends Subject = Subject> extends Difference<Subjects[Of]> {
  key: string;
  subject: Of;
  isTickedByDefault: boolean;
}

export function offerKey(kind: OfferKind, subject: Subject, id = ''): string {
  return `${kind}:${keyOf(subject, id)}`;
}

/** The keys of the new engines and tracks without which these offers cannot be taken. */
export function neededBy(offers: readonly Offer[]): Set<string> {
  const needed = new Set<string>();
  for (const { kind, theirs } of offers) {
    if (kind === 'setting') continue;
    if ('engineId' in theirs) needed.add(offerKey('new', 'engines', theirs.engineId));
    if ('trackId' in theirs && theirs.trackId)
      needed.add(offerKey('new', 'tracks', theirs.trackId));
  }
  return needed;
}
