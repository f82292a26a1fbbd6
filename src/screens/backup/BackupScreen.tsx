import type { ReactNode } from 'react';
import { useBackUp } from '../../components/hooks/useBackUp';
import { useHandOver } from '../../components/hooks/useHandOver';
import { useLastBackup } from '../../components/hooks/useLastBackup';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, Caption, Card, Grid, Notice, Paragraphs, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import { runsCsv, setupsCsv } from '../../modules/backup/csvFiles';
import { selectIsLogAtRisk } from '../../modules/store/evictionRisk';
import { Review } from './Review';
import { usePickedBackup } from './usePickedBackup';

export function BackupScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const backUp = useBackUp();
  const lastBackup = useLastBackup();
  const handOver = useHandOver();
  const isAtRisk = useAppSelector(selectIsLogAtRisk);
  const { pick, close, isReading, comparison, report } = usePickedBackup();
  if (comparison) return <Review {...comparison} onClose={close} />;

  const exportCsv = (csvOf: typeof setupsCsv): void =>
    void handOver((files, now) => files.save(csvOf(store.getState().logbook, now, locale)));

  return (
    <Screen title={t('backup.title')} help="backup">
      <Page>
        {isAtRisk && (
          <Card isHighlighted title={t('storage.risk.title')}>
            <Text tone="muted">{t('storage.risk.why')}</Text>
            <Paragraphs text={t('storage.risk.steps')} />
          </Card>
        )}
        <Card title={t('backup.backupHeading')}>
          <Text tone="muted">{t('backup.backupText')}</Text>
          <Button
            kind="primary"
            icon="tray-arrow-down"
            label={t('backup.backUp')}
            onPress={() => void backUp()}
          />
          <Caption centred>{lastBackup}</Caption>
        </Card>
        <Card title={t('restore.heading')}>
          <Text tone="muted">{t('restore.text')}</Text>
          <Button
            icon="tray-arrow-up"
            label={t('restore.choose')}
            isBusy={isReading}
            onPress={() => void pick()}
          />
          {report && <Notice reveals {...report} />}
        </Card>
        <Card title={t('backup.csvHeading')}>
          <Text tone="muted">{t('backup.csvText')}</Text>
          <Grid minWidth={220}>
            <Button
              icon="table"
              label={t('backup.setupsCsv')}
              onPress={() => exportCsv(setupsCsv)}
            />
            <Button icon="table" label={t('backup.runsCsv')} onPress={() => exportCsv(runsCsv)} />
          </Grid>
        </Card>
      </Page>
    </Screen>
  );
}
