import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, SPACE } from '../../context/theme';
import type { LoggerLap } from '../../modules/logger/session';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { describeLapTimes } from '../../modules/wording/describeLogger';
import { Caption, FoldButton, Row, Text } from '../ui';

const FIRST_LAPS = 15;

/** The columns fit a small phone up to this text size. */
const MAX_TEXT_SCALE = 1.1;

/** Below this window width, the figures are set small. */
const NARROW_WIDTH = 375;

const COLUMNS = [
  { peak: 'peakRpm', quantity: 'count', name: 'logger.laps.rpm', flex: 1.15 },
  { peak: 'topSpeedKmh', quantity: 'speed', name: null, flex: 0.85 },
  { peak: 'peakExhaustC', quantity: 'temperature', name: 'note.figures.peakExhaustC', flex: 1.15 },
  { peak: 'peakWaterC', quantity: 'temperature', name: 'note.figures.peakWaterC', flex: 1 },
] as const;

export function LapTable({ laps }: { laps: readonly LoggerLap[] }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const [showsAll, setShowsAll] = useState(false);
  const columns = COLUMNS.filter(({ peak }) => laps.some((lap) => lap[peak] !== null));
  const shown = showsAll ? laps : laps.slice(0, FIRST_LAPS);
  const times = describeLapTimes(shown, locale);
  const bestS = Math.min(...laps.map(({ timeS }) => timeS));
  const head = { role: 'columnheader', maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;
  const cell = { ...head, role: 'cell', variant: isNarrow ? 'caption' : 'body' } as const;
  const best = { variant: isNarrow ? 'label' : 'strong', tone: 'primary' } as const;

  return (
    <View>
      <View role="table" aria-label={t('logger.laps.title')}>
        <Row role="row" gap="none" align="flex-end" style={styles.head}>
          <Caption {...head} style={styles.number}>
            {t('logger.laps.lap')}
          </Caption>
          <Caption {...head} style={[styles.cell, styles.time]}>
            {t('logger.laps.time')}
          </Caption>
          {columns.map(({ peak, quantity, name, flex }) => (
            <Caption key={peak} {...head} style={[styles.cell, { flex }]}>
              {compact([name && t(name), format.unit(quantity).symbol]).join('\n')}
            </Caption>
          ))}
        </Row>
        {shown.map((lap, index) => (
          <Row key={index} role="row" gap="none" style={styles.row}>
            <Caption {...cell} style={styles.number}>
              {index + 1}
            </Caption>
            <Text {...cell} {...(lap.timeS === bestS && best)} style={[styles.cell, styles.time]}>
              {times[index]}
            </Text>
            {columns.map(({ peak, quantity, flex }) => (
              <Text key={peak} {...cell} style={[styles.cell, { flex }]}>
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
  cell: { textAlign: 'right' },
  time: { flex: 1.25 },
}));
