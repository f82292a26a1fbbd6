import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipChoice } from '../../components/fields/ChipChoice';
import { DayField } from '../../components/fields/DayField';
import { TimeField } from '../../components/fields/TimeField';
import { Caption, Column, FoldButton, Heading, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { useNow } from '../../context/useNow';
import { type Placement, startOf } from '../../modules/pit/importPlan';
import { possibleStarts } from '../../modules/pit/sessionTime';
import type { WallClock } from '../../utils/wallClock';

interface Props {
  placement: Placement;
  onAnswer: (answer: Partial<WallClock>) => void;
}

/** Asks for a start that the file leaves open, and lets one from a wrong clock be corrected. */
export function StartFields({ placement, onAnswer }: Props): ReactNode {
  const { t, format } = useLocale();
  const now = useNow();
  const { session } = placement.entry;
  const { unsureStart } = session;
  const { days, times } = possibleStarts(session);
  const start = startOf(placement.entry);
  const isInFuture = placement.kind === 'needsStart' && placement.isInFuture;
  const [isOpen, setOpen] = useState(isInFuture || days.length === 0 || times.length === 0);

  return (
    <Column gap="sm">
      {unsureStart && (
        <Column gap="none" style={styles.question}>
          <Heading>{t('logger.start.question')}</Heading>
          <Caption>
            {unsureStart.text === ''
              ? t('logger.start.silent')
              : t('logger.start.says', { text: unsureStart.text })}
          </Caption>
        </Column>
      )}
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
      <FoldButton label={t('logger.start.change')} isOpen={isOpen} onToggle={setOpen} />
      {isOpen && (
        <>
          <DayField value={start.day} today={now} onChange={(day) => onAnswer({ day })} />
          <TimeField value={start.time} onChange={(time) => onAnswer({ time })} />
        </>
      )}
      {isInFuture && <Notice isCompact kind="caution" message={t('run.when.future')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { marginTop: SPACE.sm } });
