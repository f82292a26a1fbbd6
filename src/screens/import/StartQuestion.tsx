import type { ReactNode } from 'react';
import { ChipChoice } from '../../components/fields/ChipChoice';
import { DayField } from '../../components/fields/DayField';
import { TimeField } from '../../components/fields/TimeField';
import { Caption, Column, Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useNow } from '../../context/useNow';
import { type Import, startOf } from '../../modules/pit/import/importPlan';
import { possibleStarts } from '../../modules/pit/import/sessionTime';
import type { WallClock } from '../../utils/wallClock';

interface Props {
  entry: Import;
  onAnswer: (answer: Partial<WallClock>) => void;
}

/** Pickers for the parts of the start that the file gives, or for those that it lacks. */
export function StartFields({
  entry,
  onAnswer,
  parts,
}: Props & { parts: 'given' | 'missing' }): ReactNode {
  const now = useNow();
  const { days, times } = possibleStarts(entry.session);
  const start = startOf(entry);
  const shows = ({ length }: string[]): boolean => parts === (length > 0 ? 'given' : 'missing');
  return (
    <>
      {shows(days) && (
        <DayField value={start.day} today={now} onChange={(day) => onAnswer({ day })} />
      )}
      {shows(times) && <TimeField value={start.time} onChange={(time) => onAnswer({ time })} />}
    </>
  );
}

/** Asks for a start that the file leaves open. */
export function StartQuestion({ entry, onAnswer }: Props): ReactNode {
  const { t, format } = useLocale();
  if (!entry.session.unsureStart) return null;
  const { text, days, times } = entry.session.unsureStart;
  const start = startOf(entry);

  return (
    <Column gap="sm">
      <Column gap="none">
        <Heading>{t('logger.start.question')}</Heading>
        <Caption>
          {text === '' ? t('logger.start.silent') : t('logger.start.says', { text })}
        </Caption>
      </Column>
      {days.length > 1 && (
        <ChipChoice
          label={t('run.when.date')}
          options={days.map((value) => ({ value, label: format.date(`${value}T12:00`) }))}
          value={start.day}
          onChange={(day) => onAnswer({ day })}
        />
      )}
      {times.length > 1 && (
        <ChipChoice
          label={t('run.when.time')}
          options={times.map((value) => ({ value, label: value }))}
          value={start.time}
          onChange={(time) => onAnswer({ time })}
        />
      )}
      <StartFields parts="missing" entry={entry} onAnswer={onAnswer} />
    </Column>
  );
}
