import type { ReactNode } from 'react';
import { Button, Caption, Card, Column, IconButton, Row, Text } from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import { describeNeedle } from '../../modules/wording/describeJetting';
import { needleDeleted } from '../../modules/logbook/logbookSlice';
import type { OwnNeedle } from '../../modules/logbook/ownNeedle';
import { selectOwnNeedles, selectSetups } from '../../modules/logbook/selectors';

export function OwnNeedles({ onAdd }: { onAdd: () => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const store = useAppStore();
  const needles = useAppSelector(selectOwnNeedles);

  async function confirmAndRemove({ id, name }: OwnNeedle): Promise<void> {
    const count = selectSetups(store.getState()).filter(({ carb }) => carb.needle === name).length;
    const isConfirmed = await confirm({
      title: t('needle.removal.title', { name }),
      message: count > 0 ? t('needle.removal.inUse', { count }) : t('needle.removal.unused'),
      confirmLabel: t('needle.removal.confirm'),
    });
    if (isConfirmed) store.dispatch(needleDeleted(id));
  }

  return (
    <>
      {needles.length > 0 && (
        <Card title={t('needle.own')}>
          {needles.map((needle) => (
            <Row key={needle.id}>
              <Column fill gap="none">
                <Text variant="strong">{needle.name}</Text>
                <Caption>{describeNeedle(needle, locale)}</Caption>
              </Column>
              <IconButton
                icon="trash-can-outline"
                label={t('needle.remove', { name: needle.name })}
                onPress={() => void confirmAndRemove(needle)}
              />
            </Row>
          ))}
        </Card>
      )}
      <Button icon="plus" label={t('needle.add')} onPress={onAdd} />
    </>
  );
}
