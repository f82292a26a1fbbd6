import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Caption,
  Card,
  Column,
  Icon,
  Row,
  Stat,
  Text,
  Touchable,
} from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { RADIUS, SPACE } from '../../context/theme';
import type { Engine, WearingPart } from '../../modules/logbook/engine';
import { selectRunsOfEngine } from '../../modules/logbook/runSelectors';
import { selectReferenceOf } from '../../modules/logbook/selectors';
import { selectRunningTime } from '../../modules/pit/runningTime';
import { describeEngine, describeHours } from '../../modules/wording/describeEngine';

function Hours({ engine, part }: { engine: Engine; part: WearingPart }): ReactNode {
  const locale = useLocale();
  const { hours } = useAppSelector((state) => selectRunningTime(state, engine.id, part));
  return (
    <Stat
      label={locale.t(`engines.parts.${part}`)}
      value={describeHours(hours, engine.limitHours[part], locale)}
    />
  );
}

export function EngineTile({ engine, onOpen }: { engine: Engine; onOpen: () => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isCurrent = useAppSelector((state) => state.logbook.currentEngineId === engine.id);
  const reference = useAppSelector((state) => selectReferenceOf(state, engine.id));
  const runCount = useAppSelector((state) => selectRunsOfEngine(state, engine.id).length);

  return (
    <Card isFlush isHighlighted={isCurrent}>
      <Touchable onPress={onOpen} style={styles.tile}>
        <Row>
          <Column fill gap="none">
            <Row wrap gap="sm" style={styles.name}>
              <Text variant="heading">{engine.name}</Text>
              {isCurrent && <Badge label={t('engines.current')} />}
            </Row>
            <Caption>{describeEngine(engine, reference, locale)}</Caption>
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <Row spread wrap>
          <Hours engine={engine} part="piston" />
          <Hours engine={engine} part="bottomEnd" />
          <Stat label={t('engines.runs')} value={String(runCount)} />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg },
  name: { rowGap: 0 },
});
