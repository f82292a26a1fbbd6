import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EngineSelect } from '../../components/engine/EngineSelect';
import { Caption, Card, Icon, Row, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { type Engine, modelBesideName } from '../../modules/logbook/engine';
import { selectCurrentEngine } from '../../modules/logbook/selectors';
import { isDue, selectRunningTime } from '../../modules/pit/runningTime';
import { dotted } from '../../utils/text';
import { FittedNow } from './FittedNow';

function EngineLink({ engine }: { engine: Engine }): ReactNode {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { id: engineId, name } = engine;
  const { hours } = useAppSelector((state) => selectRunningTime(state, engineId, 'piston'));
  const piston = hours > 0 && t('simulation.pistonHours', { hours: format.fixed(hours, 1) });
  const model = modelBesideName(engine);

  return (
    <Touchable
      aria-label={dotted(t('simulation.openEngine', { name }), model, piston)}
      onPress={() => navigation.navigate('Engine', { engineId })}
      style={styles.link}
    >
      <Row gap="xs">
        <Row fill spread wrap style={styles.captions}>
          <Caption>{model}</Caption>
          <Caption tone={isDue(engine, 'piston', hours) ? 'caution' : 'muted'}>{piston}</Caption>
        </Row>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

/** The current engine. It is one slim row until something is fitted or the air is known. */
export const EngineCard = memo(function EngineCard(): ReactNode {
  const { t } = useLocale();
  const engine = useAppSelector(selectCurrentEngine);
  if (!engine) return null;

  return (
    <Card isFlush role="group" aria-label={t('simulation.engine')}>
      <Row gap="none" style={styles.header}>
        <EngineSelect isTitle />
        <EngineLink engine={engine} />
      </Row>
      <FittedNow engineId={engine.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.md },
  captions: { rowGap: 0 },
  link: {
    flexGrow: 1,
    flexBasis: 112,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
});
