import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FittedSheet } from '../../components/engine/FittedSheet';
import { CarbStats } from '../../components/jetting/JettingStats';
import { Caption, Column, Icon, Notice, Row, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { RADIUS, SPACE } from '../../context/theme';
import { useNow } from '../../context/useNow';
import { assess } from '../../modules/jetting/build';
import type { Carb } from '../../modules/jetting/carb';
import { selectTarget } from '../../modules/pit/advice';
import { selectCertainFitting, selectFitment } from '../../modules/pit/fitted';
import { selectAirToJetFor, selectTrackNow } from '../../modules/pit/venue';
import { describeStanding } from '../../modules/wording/describeAdvice';
import { describeRunTime } from '../../modules/wording/describeRun';
import { describeAge } from '../../modules/wording/describeWeather';
import { dotted } from '../../utils/text';
import { timeOf } from '../../utils/time';

interface StandingProps {
  engineId: string;
  carb: Carb;
  isCertain: boolean;
  airDensity: number;
}

function Standing({ engineId, carb, isCertain, airDensity }: StandingProps): ReactNode {
  const locale = useLocale();
  const target = useAppSelector((state) => selectTarget(state, engineId, airDensity));
  if (!target) return null;

  const { label, tone } = describeStanding(assess(carb, target), locale);
  const message = locale.t(
    `simulation.${isCertain ? 'certain' : 'uncertain'}.${tone === 'text' ? 'right' : 'off'}`,
    { standing: label, size: carb.mainJet },
  );
  return <Notice isCompact kind={tone === 'lean' ? 'lean' : 'info'} message={message} />;
}

/** What is in the engine's carburettor, and how that stands in the air now. */
export function FittedNow({ engineId }: { engineId: string }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const now = useNow();
  const fitted = useAppSelector((state) => selectFitment(state, engineId).fitted);
  const isCertain = useAppSelector((state) => selectCertainFitting(state, engineId, now) !== null);
  const air = useAppSelector((state) => selectAirToJetFor(state, now));
  const track = useAppSelector((state) => selectTrackNow(state, now));
  const [isCorrecting, setCorrecting] = useState(false);
  if (!fitted && !air) return null;

  return (
    <Column gap="sm" style={styles.body}>
      {fitted && (
        <Touchable
          accessibilityHint={t('fitted.correct')}
          onPress={() => setCorrecting(true)}
          style={styles.parts}
        >
          <Row gap="xs">
            <Caption>
              {isCertain
                ? t('simulation.certain.since', { time: timeOf(fitted.at) })
                : t('simulation.uncertain.since', {
                    time: describeRunTime(fitted.at, now, locale),
                  })}
            </Caption>
            <Icon name="pencil-outline" size={14} />
          </Row>
          <CarbStats carb={fitted.carb} />
        </Touchable>
      )}
      {fitted && air && (
        <Standing
          engineId={engineId}
          carb={fitted.carb}
          isCertain={isCertain}
          airDensity={air.density}
        />
      )}
      {air && (
        <Caption>
          {dotted(
            track?.name,
            air.conditions && format.measure('temperature', air.conditions.tempC),
            format.air(air.density),
            air.readAt && describeAge(air.readAt, now, locale),
          )}
        </Caption>
      )}
      {isCorrecting && <FittedSheet engineId={engineId} onClose={() => setCorrecting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  parts: { borderRadius: RADIUS.sm },
});
