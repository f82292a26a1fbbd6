import { groupBy, orderBy } from 'es-toolkit';
import {
  isAboutRecords,
  type Offer,
  OFFER_KINDS,
  offerKey,
  type OfferKind,
  type RecordSubject,
  SUBJECTS,
} from '../merge/offer';

/** Of a longer group, this many show until it is opened. */
const PREVIEW_COUNT = 3;

export interface OfferGroup {
  key: string;
  kind: OfferKind;
  /** `null` for a setting. */
  records: RecordSubject | null;
  offers: Offer[];
}

export type ReviewRow = { key: string } & (
  | { type: 'heading'; kind: OfferKind }
  | { type: 'group'; records: RecordSubject; offers: Offer[] }
  | { type: 'offer'; offer: Offer; isInGroup: boolean }
  | { type: 'fold'; group: OfferGroup; isOpen: boolean }
);

function timeOf({ theirs }: Offer): string {
  if ('ranAt' in theirs) return theirs.ranAt;
  return 'createdAt' in theirs ? theirs.createdAt : '';
}

/** By kind, then by subject, the latest first. */
export function groupsOf(offers: readonly Offer[]): OfferGroup[] {
  const byKey = groupBy(offers, ({ kind, subject }) => offerKey(kind, subject));
  return OFFER_KINDS.flatMap((kind) =>
    SUBJECTS.flatMap((subject) => {
      const key = offerKey(kind, subject);
      const records = isAboutRecords(subject) ? subject : null;
      return byKey[key]
        ? { key, kind, records, offers: orderBy(byKey[key], [timeOf], ['desc']) }
        : [];
    }),
  );
}

function rowsOfGroup(group: OfferGroup, isOpen: boolean): ReviewRow[] {
  const { key, records, offers } = group;
  const isInGroup = records !== null && offers.length > 1;
  const folds = isInGroup && offers.length > PREVIEW_COUNT + 1;
  const shown = folds && !isOpen ? offers.slice(0, PREVIEW_COUNT) : offers;

  const rows = shown.map((offer): ReviewRow => ({
    key: offer.key,
    type: 'offer',
    offer,
    isInGroup,
  }));
  // The button stays where it was tapped, and not thousands of rows further down.
  if (folds) rows.splice(PREVIEW_COUNT, 0, { key: `${key} fold`, type: 'fold', group, isOpen });
  if (isInGroup) rows.unshift({ key, type: 'group', records, offers });
  return rows;
}

export function reviewRows(
  groups: readonly OfferGroup[],
  openKeys: readonly string[],
): ReviewRow[] {
  return groups.flatMap((group, index) => {
    const { kind, key } = group;
    const rows = rowsOfGroup(group, openKeys.includes(key));
    return groups[index - 1]?.kind === kind
      ? rows
      : [{ key: kind, type: 'heading', kind }, ...rows];
  });
}
