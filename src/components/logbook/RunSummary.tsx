import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { hasKnownAir, type Run } from '../../modules/logbook/run';
import { selectTrack } from '../../modules/logbook/selectors';
import { describeCarb } from '../../modules/wording/describeJetting';
import {
  describeMixture,
  describeRunAir,
  describeSession,
} from '../../modules/wording/describeRun';
import { describeDensityChange } from '../../modules/wording/describeWeather';
import { changePct } from '../../utils/numbers';
import { dotted } from '../../utils/text';
import { Badge, Caption, Column, Row, Text } from '../ui';
import { Stars } from './Stars';

interface Props {
  run: Run;
  /** The air to be jetted for now, which the run's air is compared with. */
  todaysDensity?: number;
}

/** A past run in brief, for where it is recalled. */
export function RunSummary({ run, todaysDensity }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const track = useAppSelector((state) => selectTrack(state, run.trackId));
  const { rating, session, surface, bestLapS } = run;
  const mixture = describeMixture(run, locale);

  return (
    <Column gap="none">
      <Row spread wrap gap="xs">
        <Caption>
          {dotted(format.date(run.ranAt), track?.name, describeSession(session, locale))}
        </Caption>
        <Row gap="xs">
          {mixture && <Badge {...mixture} />}
          {rating !== null && <Stars rating={rating} />}
        </Row>
      </Row>
      <Text variant="strong">{describeCarb(run.carb, null, locale)}</Text>
      <Caption>
        {dotted(
          describeRunAir(run, locale),
          surface === 'wet' && mixture?.tone === 'lean' && t('note.surfaces.wet'),
          bestLapS !== null && `${t('note.figures.bestLapS')} ${format.lapTime(bestLapS)}`,
          run.isLeftOut && t('run.leftOut'),
        )}
      </Caption>
      {todaysDensity !== undefined && hasKnownAir(run) && (
        <Caption tone="text">
          {describeDensityChange(
            changePct(todaysDensity, run.air.density),
            t('run.thatRun'),
            locale,
          )}
        </Caption>
      )}
    </Column>
  );
}
