import { xor } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PAGE_PROPS } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, Caption, Column, FoldButton, Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import type { Offer } from '../../modules/backup/merge/offer';
import { type Choices, ticksOf } from '../../modules/backup/restoreBackup';
import { offerDescriber } from '../../modules/backup/review/describeOffer';
import { groupsOf, type ReviewRow, reviewRows } from '../../modules/backup/review/reviewRows';
import { CardSlice } from './CardSlice';
import { GroupRow, OfferRow } from './OfferRow';
import type { Comparison } from './usePickedBackup';
import { useRestore } from './useRestore';

/** What a file would change, with a tick for each thing. */
export function Review({
  here,
  backup,
  offers,
  onClose,
}: Comparison & { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { phase, restore } = useRestore(backup, onClose);
  const [choices, setChoices] = useState<Choices>(new Map());
  const [openKeys, setOpenKeys] = useState<string[]>([]);

  const describe = useMemo(
    () => offerDescriber(here, backup.logbook, locale),
    [here, backup, locale],
  );
  const groups = useMemo(() => groupsOf(offers), [offers]);
  const rows = useMemo(() => reviewRows(groups, openKeys), [groups, openKeys]);
  const ticks = useMemo(() => ticksOf(offers, choices), [offers, choices]);
  const hasTicks = offers.some(ticks.isTicked);
  const hint = hasTicks ? null : t('restore.noneTicked');

  function choose(chosen: readonly Offer[], isTicked: boolean): void {
    setChoices(new Map([...choices, ...chosen.map(({ key }) => [key, isTicked] as const)]));
  }

  function renderRow(row: ReviewRow, index: number): ReactElement {
    if (row.type === 'heading') {
      return (
        <Column gap="none" style={[styles.heading, index > 0 && styles.laterHeading]}>
          <Heading>{t(`restore.kinds.${row.kind}.title`)}</Heading>
          <Caption>{t(`restore.kinds.${row.kind}.text`)}</Caption>
        </Column>
      );
    }
    const isInCard = (neighbour?: ReviewRow): boolean =>
      !!neighbour && neighbour.type !== 'heading';
    return (
      <CardSlice
        isFirst={!isInCard(rows[index - 1])}
        isLast={!isInCard(rows[index + 1])}
        isDivided={row.type === 'group' || (row.type === 'offer' && !row.isInGroup)}
      >
        {row.type === 'group' && (
          <GroupRow records={row.records} offers={row.offers} ticks={ticks} onChoose={choose} />
        )}
        {row.type === 'offer' && (
          <OfferRow
            offer={row.offer}
            words={describe(row.offer)}
            isInGroup={row.isInGroup}
            ticks={ticks}
            onChoose={choose}
          />
        )}
        {row.type === 'fold' && (
          <FoldButton
            label={t('restore.showAll', { total: row.group.offers.length })}
            isOpen={row.isOpen}
            onToggle={() => setOpenKeys(xor(openKeys, [row.group.key]))}
          />
        )}
      </CardSlice>
    );
  }

  return (
    <Screen
      title={t(backup.isSharedSetup ? 'restore.sharedTitle' : 'restore.title')}
      subtitle={t('restore.fileOf', { date: format.dateTime(backup.exportedAt) })}
      help="backup"
      footnote={phase === 'failed' ? t('restore.failed') : hint}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            grow
            kind="primary"
            label={t(backup.isSharedSetup ? 'restore.add' : 'restore.confirm')}
            isBusy={phase === 'writing'}
            disabled={!hasTicks || phase === 'writing'}
            onPress={() => void restore(ticks)}
          />
        </>
      }
    >
      <FlatList
        contentContainerStyle={[PAGE_PROPS.contentContainerStyle, styles.list]}
        data={rows}
        initialNumToRender={24}
        windowSize={5}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  heading: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  laterHeading: { paddingTop: SPACE.lg },
});
