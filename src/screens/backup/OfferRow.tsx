import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { isAboutRecords, type Offer, type RecordSubject } from '../../modules/backup/merge/offer';
import type { Ticks } from '../../modules/backup/restoreBackup';
import type { OfferWords } from '../../modules/backup/review/describeOffer';
import { dotted } from '../../utils/text';
import { Differences } from './Differences';

interface Ticking {
  ticks: Ticks;
  onChoose: (offers: readonly Offer[], isTicked: boolean) => void;
}

/** Ticks or unticks all setups, or all runs, of one part of the review. */
export function GroupRow({
  records,
  offers,
  ticks,
  onChoose,
}: Ticking & { records: RecordSubject; offers: Offer[] }): ReactNode {
  const { t } = useLocale();
  const title = t(`restore.counts.${records}`, { total: offers.length });
  const ticked = offers.filter(ticks.isTicked).length;
  const isWhole = ticked === offers.length;
  const toggle = (): void => onChoose(offers, !isWhole);

  return ticked === 0 || isWhole ? (
    <CheckRow
      title={title}
      isChecked={isWhole}
      disabled={offers.every(ticks.isNeeded)}
      onPress={toggle}
    />
  ) : (
    <ListRow
      role="checkbox"
      aria-checked="mixed"
      icon="minus-box"
      title={title}
      detail={t('restore.ticked', { ticked })}
      onPress={toggle}
    />
  );
}

interface Props extends Ticking {
  offer: Offer;
  words: OfferWords;
  isInGroup: boolean;
}

export function OfferRow({ offer, words, isInGroup, ticks, onChoose }: Props): ReactNode {
  const { t } = useLocale();
  const { subject } = offer;
  const isNeeded = ticks.isNeeded(offer);
  const detail = dotted(
    !isInGroup && isAboutRecords(subject) && t(`restore.subjects.${subject}`),
    words.detail,
    isNeeded && t('restore.needed'),
  );

  return (
    <View style={isInGroup && styles.inGroup}>
      <CheckRow
        title={words.title}
        detail={detail || undefined}
        isChecked={ticks.isTicked(offer)}
        disabled={isNeeded}
        onPress={() => onChoose([offer], !ticks.isTicked(offer))}
      />
      {words.differences.length > 0 && (
        <Differences label={words.title} differences={words.differences} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ inGroup: { paddingLeft: SPACE.lg } });
