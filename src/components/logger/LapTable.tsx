import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, SPACE } from '../../context/theme';
import type { LoggerLap } from '../../modules/logger/session';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { Caption, FoldButton, Row, Text } from '../ui';

const FIRST_LAPS = 15;

/** The columns fit a small phone up to this text size. */
const MAX_TEXT_SCALE = 1.1;

const COLUMNS = [
  { role: 'rpm', peak: 'peakRpm', quantity: 'count' },
  { role: 'speed', peak: 'topSpeedKmh', quantity: 'speed' },
  { role: null, peak: 'peakExhaustC', quantity: 'temperature' },
  { role: null, peak: 'peakWaterC', quantity: 'temperature' },
] as const;

export function LapTable({ laps }: { laps: readonly LoggerLap[] }): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  const columns = COLUMNS.filter(({ peak }) => laps.some((lap) => lap[peak] !== null));
  const bestS = Math.min(...laps.map(({ timeS }) => timeS));
  const head = { role: 'columnheader', maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;
  const cell = { ...head, role: 'cell' } as const;

  return (
    <View>
      <View role="table" aria-label={t('logger.laps.title')}>
        <Row role="row" gap="none" align="flex-start" style={styles.head}>
          <Caption {...head} style={styles.number}>
            {t('logger.laps.lap')}
          </Caption>
          <Caption {...head} style={[styles.cell, styles.time]}>
            {t('logger.laps.time')}
          </Caption>
          {columns.map(({ role, peak, quantity }) => (
            <Caption key={peak} {...head} style={styles.cell}>
              {t(role ? `logger.channels.${role}` : `note.figures.${peak}`)}
              {'\n'}
              {format.unit(quantity).symbol}
            </Caption>
          ))}
        </Row>
        {(showsAll ? laps : laps.slice(0, FIRST_LAPS)).map((lap, index) => (
          <Row key={index} role="row" gap="none" style={styles.row}>
            <Caption {...cell} style={styles.number}>
              {index + 1}
            </Caption>
            <Text
              {...cell}
              {...(lap.timeS === bestS && { variant: 'strong', tone: 'primary' })}
              style={[styles.cell, styles.time]}
            >
              {format.lapTime(lap.timeS)}
            </Text>
            {columns.map(({ peak, quantity }) => (
              <Text key={peak} {...cell} style={styles.cell}>
                {lap[peak] === null ? NO_VALUE : format.amount(quantity, lap[peak], 0)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
      {laps.length > FIRST_LAPS && (
        <FoldButton
          label={t('logger.laps.all', { laps: laps.length })}
          isOpen={showsAll}
          onToggle={setShowsAll}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  head: { paddingBottom: SPACE.xs },
  row: { paddingVertical: SPACE.xs, borderTopWidth: 1, borderColor: palette.line },
  number: { width: 28 },
  cell: { flex: 1, textAlign: 'right' },
  time: { flex: 1.25 },
}));
