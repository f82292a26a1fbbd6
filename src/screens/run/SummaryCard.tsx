import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Caption, Card, Column, Divider, Icon, ListRow, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { useNow } from '../../context/useNow';
import type { RunForm } from '../../modules/forms/runForm';
import type { RunFacts } from '../../modules/pit/runFacts';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeRun, describeRunAir } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';

interface Props {
  facts: RunFacts;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
  onAddAir: () => void;
}

export function SummaryCard({ facts, isOpen, onToggle, onAddAir }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const now = useNow();
  const label = useWatch<RunForm, 'label'>({ name: 'label' }).trim();
  const { kind, number, ranAt, surface, carb, air, isAirAssumed } = facts;

  const density = describeRunAir(facts, locale);
  const time = air?.readAt && !isAirAssumed && format.time(air.readAt);
  const title = describeRun({ session: { kind, number, label }, ranAt }, now, locale);
  const lines = compact([
    carb && describeCarb(carb, null, locale),
    dotted(
      surface && t(`note.surfaces.${surface}`),
      air && (time ? t('run.air.at', { air: density, time }) : density),
    ),
  ]);

  return (
    <Card isFlush>
      <ListRow
        aria-label={t('common.labelled', {
          label: t('run.details'),
          value: dotted(title, ...lines),
        })}
        aria-expanded={isOpen}
        title={title}
        detail={lines.join('\n') || undefined}
        onPress={() => onToggle(!isOpen)}
      >
        <Icon name={isOpen ? 'chevron-up' : 'pencil-outline'} size={24} />
      </ListRow>
      {!air && (
        <>
          <Divider />
          <Row style={styles.noAir}>
            <Column fill>
              <Caption tone="caution">{t('run.air.noneHint')}</Caption>
            </Column>
            <Button kind="quiet" label={t('run.air.add')} onPress={onAddAir} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ noAir: { paddingLeft: SPACE.md, paddingRight: SPACE.xs } });
