import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { Column, Heading, IconButton, Paragraphs, Sheet } from '../ui';
import { GrooveDrawing } from './GrooveDrawing';

/** The articles on each screen's sheet. */
const ARTICLES = {
  simulation: ['reference', 'raceDay', 'graph', 'bands', 'signs', 'notJetting'],
  engine: ['engine', 'fuel', 'recommendation'],
  carb: ['bands', 'grooves', 'airScrew', 'estimates'],
  weather: ['air', 'pressure', 'fetch'],
  track: ['track', 'fetch'],
  adapt: ['adapt', 'noLeanDefault', 'learning', 'fitted', 'airNow', 'pressure', 'grooves'],
  tune: ['tune', 'advisor', 'bands', 'notJetting', 'grooves', 'estimates'],
  notes: ['notes', 'signs', 'notJetting'],
  run: ['run', 'signs', 'notJetting', 'fitted', 'export'],
  logbook: ['logbook', 'exhaustChart'],
  import: ['export', 'import'],
  engines: ['jetByAir', 'learning', 'hours', 'twoEngines'],
  recommendations: ['recommendation', 'baseline'],
  dayPlan: ['dayPlan', 'noLeanDefault'],
  preferences: ['units', 'fetch'],
  parts: ['parts', 'needleDimensions'],
  needle: ['needleDimensions', 'grooves'],
  backup: ['backup', 'restore', 'csv'],
  about: ['graph', 'estimates'],
} as const;

export type HelpTopic = keyof typeof ARTICLES;

export function HelpButton({ topic }: { topic: HelpTopic }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('common.help')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet label={t('common.help')} onClose={() => setOpen(false)}>
          {ARTICLES[topic].map((article) => (
            <Column key={article} gap="sm" style={styles.article}>
              <Heading aria-level={3} tone="primary">
                {t(`help.${article}.title`)}
              </Heading>
              <Paragraphs text={t(`help.${article}.body`)} />
              {article === 'grooves' && <GrooveDrawing />}
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
});
