import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { type Engine, WEARING_PARTS, type WearingPart } from '../../modules/logbook/engine';
import { isDue, selectRunningTime } from '../../modules/pit/runningTime';
import { describeHours } from '../../modules/wording/describeEngine';
import { RenewalSheet } from './RenewalSheet';

function PartTime({ engine, part }: { engine: Engine; part: WearingPart }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { hours, untimedRunCount, renewal } = useAppSelector((state) =>
    selectRunningTime(state, engine.id, part),
  );
  const [editing, setEditing] = useState<'new' | 'last' | null>(null);
  const name = t(`engines.parts.${part}`);
  const limit = engine.limitHours[part];
  const time = describeHours(hours, limit, locale);
  const isWorn = isDue(engine, part, hours);

  return (
    <Row role="group" aria-label={name} gap="md" align="flex-start" wrap>
      <Column gap="xs" style={styles.gauge}>
        <Row spread wrap gap="xs">
          <Text>{name}</Text>
          <Text variant="strong" tone={isWorn ? 'caution' : 'text'}>
            {time}
          </Text>
        </Row>
        {limit !== null && (
          <ProgressBar
            label={name}
            valueText={time}
            progress={Math.min(1, hours / limit)}
            tone={isWorn ? 'caution' : 'primary'}
          />
        )}
        {isWorn && <Caption tone="caution">{t('engines.time.due')}</Caption>}
        {untimedRunCount > 0 && (
          <Caption>{t('engines.time.untimed', { count: untimedRunCount })}</Caption>
        )}
        {renewal && (
          <Touchable
            accessibilityHint={t('common.edit')}
            onPress={() => setEditing('last')}
            style={styles.since}
          >
            <Row gap="xs">
              <Caption>{t('engines.time.since', { date: format.date(renewal.renewedAt) })}</Caption>
              <Icon name="pencil-outline" size={14} />
            </Row>
          </Touchable>
        )}
      </Column>
      <Button
        label={t('engines.time.renewed')}
        aria-label={t(`engines.renewal.${part}`)}
        onPress={() => setEditing('new')}
      />
      {editing && (
        <RenewalSheet
          engineId={engine.id}
          part={part}
          renewal={editing === 'last' ? renewal : undefined}
          onClose={() => setEditing(null)}
        />
      )}
    </Row>
  );
}

export function RunningTime({
  engine,
  onSetLimits,
}: {
  engine: Engine;
  onSetLimits: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Card title={t('engines.time.title')}>
      <Column gap="lg">
        {WEARING_PARTS.map((part) => (
          <PartTime key={part} engine={engine} part={part} />
        ))}
      </Column>
      {WEARING_PARTS.every((part) => engine.limitHours[part] === null) && (
        <Button kind="quiet" label={t('engines.time.setLimits')} onPress={onSetLimits} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  gauge: { flexGrow: 1, flexBasis: 128 },
  since: { marginVertical: 1 - SPACE.lg, paddingVertical: SPACE.lg - 1 },
});
