import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { AddNeedleButton } from '../../components/jetting/AddNeedleButton';
import { Caption, Card, Column, IconButton, Row, Text } from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import type { Needle } from '../../modules/jetting/needle';
import {
  addNeedle,
  removeNeedle,
  selectNeedleUse,
  selectStrayNeedles,
} from '../../modules/logbook/needleEdits';
import type { OwnNeedle } from '../../modules/logbook/ownNeedle';
import { selectOwnNeedles } from '../../modules/logbook/selectors';
import { describeNeedle } from '../../modules/wording/describeJetting';

function NeedleRow({ needle, children }: PropsWithChildren<{ needle: Needle }>): ReactNode {
  return (
    <Row gap="none">
      <Column fill gap="none">
        <Text variant="strong">{needle.name}</Text>
        <Caption>{describeNeedle(needle, useLocale())}</Caption>
      </Column>
      {children}
    </Row>
  );
}

export function OwnNeedles(): ReactNode {
  const { t } = useLocale();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const store = useAppStore();
  const needles = useAppSelector(selectOwnNeedles);
  const strays = useAppSelector(selectStrayNeedles);

  async function confirmAndRemove(needle: OwnNeedle): Promise<void> {
    const count = selectNeedleUse(store.getState(), needle).setups.length;
    const isConfirmed = await confirm({
      title: t('needle.removal.title', { name: needle.name }),
      message: count > 0 ? t('needle.removal.inUse', { count }) : t('needle.removal.unused'),
      confirmLabel: t('needle.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) store.dispatch(removeNeedle(needle.id));
  }

  return (
    <>
      {needles.length > 0 && (
        <Card title={t('needle.own')}>
          {needles.map((needle) => (
            <NeedleRow key={needle.id} needle={needle}>
              <IconButton
                icon="pencil-outline"
                label={t('needle.edit', { name: needle.name })}
                onPress={() => navigation.navigate('Needle', { needleId: needle.id })}
              />
              <IconButton
                icon="trash-can-outline"
                label={t('needle.remove', { name: needle.name })}
                onPress={() => void confirmAndRemove(needle)}
              />
            </NeedleRow>
          ))}
        </Card>
      )}
      {strays.length > 0 && (
        <Card title={t('needle.strays')}>
          {strays.map((needle) => (
            <NeedleRow key={needle.name} needle={needle}>
              <IconButton
                icon="plus"
                tone="primary"
                label={t('needle.putBack', { name: needle.name })}
                onPress={() => store.dispatch(addNeedle(needle))}
              />
            </NeedleRow>
          ))}
        </Card>
      )}
      <AddNeedleButton />
    </>
  );
}
