import { dotted } from '../../../utils/text';
import type { Locale } from '../../i18n/locale';
import type { Logbook } from '../../logbook/logbook';
import { NO_VALUE } from '../../wording/describeJetting';
import type { Column } from '../columns';
import { isAboutRecords, type Offer, type Subject } from '../merge/offer';
import { type Wordings, wordingsFor } from './subjects';

export interface ValueDifference {
  label: string;
  mine: string;
  theirs: string;
}

export interface OfferWords {
  title: string;
  detail: string;
  differences: ValueDifference[];
}

function textOf<T>(
  [, cellOf, quantity = 'count']: Column<T>,
  record: T,
  { t, format }: Locale,
): string {
  const cell = cellOf(record);
  if (typeof cell === 'boolean') return t(cell ? 'common.yes' : 'common.no');
  return typeof cell === 'number' ? format.measure(quantity, cell) : cell || NO_VALUE;
}

function wordsFor<Of extends Subject>(
  { subject, mine, theirs }: Offer<Of>,
  wordings: Wordings,
  locale: Locale,
): OfferWords {
  const { title, detail, columns } = wordings[subject];
  const values = mine
    ? columns(mine, theirs).map((column) => ({
        label: column[0],
        mine: textOf(column, mine, locale),
        theirs: textOf(column, theirs, locale),
      }))
    : [];
  return {
    title: title(mine ?? theirs),
    detail: detail?.(mine ?? theirs) ?? '',
    differences: values.filter((value) => value.mine !== value.theirs),
  };
}

/** Words each offer only when it is asked for, since a file may bring thousands. */
export function offerDescriber(
  here: Logbook,
  file: Logbook,
  locale: Locale,
): (offer: Offer) => OfferWords {
  const { t } = locale;
  const both = {
    ...here,
    engines: { ...file.engines, ...here.engines },
    tracks: { ...file.tracks, ...here.tracks },
    setups: { ...file.setups, ...here.setups },
  };
  const wordings = wordingsFor(both, locale);

  function renaming({ kind, subject, theirs }: Offer): string | null {
    if (kind !== 'new' || !isAboutRecords(subject) || !('name' in theirs)) return null;
    const inFile = file[subject][theirs.id];
    return inFile && 'name' in inFile && inFile.name !== theirs.name
      ? t('restore.renamed', { name: inFile.name })
      : null;
  }

  return (offer) => {
    const words = wordsFor(offer, wordings, locale);
    return { ...words, detail: dotted(words.detail, renaming(offer)) };
  };
}
