import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeDensityChange } from '../../modules/wording/describeWeather';
import type { Note } from '../../modules/logbook/note';
import { changePct } from '../../utils/numbers';
import { dotted } from '../../utils/text';
import { Caption, Column, Row, Text } from '../ui';
import { Stars } from './Stars';

interface Props {
  note: Note;
  /** The air to be jetted for now, which the run's air is compared with. */
  todaysDensity?: number;
}

/** A past run in brief, for where it is recalled. */
export function RunSummary({ note, todaysDensity }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { run, rating, session, surface, bestLapS, createdAt } = note;
  return (
    <Column gap="none">
      <Row spread>
        <Caption>{dotted(format.date(createdAt), run.trackName, session)}</Caption>
        {rating !== null && <Stars rating={rating} />}
      </Row>
      <Text variant="strong">{describeCarb(run.carb, null, locale)}</Text>
      <Caption>
        {dotted(
          format.measure('airDensity', run.airDensity),
          surface && t(`note.surfaces.${surface}`),
          bestLapS !== null && `${t('note.figures.bestLapS')} ${format.lapTime(bestLapS)}`,
        )}
      </Caption>
      {todaysDensity !== undefined && (
        <Caption tone="text">
          {describeDensityChange(
            changePct(todaysDensity, run.airDensity),
            t('adapt.thatRun'),
            locale,
          )}
        </Caption>
      )}
    </Column>
  );
}
