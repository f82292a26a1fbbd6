import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useEditor } from '../../components/hooks/useEditor';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { ReadingFiles } from '../../components/logger/ReadingFiles';
import { usePickFiles } from '../../components/logger/usePickFiles';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { Button, Card, EmptyState, Reveal } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { PickedFile } from '../../modules/device/files';
import { answered, type Import, selectPlacements } from '../../modules/pit/import/importPlan';
import { importSessions, isReady, isWaiting } from '../../modules/pit/import/importRuns';
import type { ReadFile } from '../../modules/pit/import/readPickedFile';
import { whenSaved } from '../../modules/store/saving';
import type { ScreenProps } from '../routes';
import { type FailedFile, FailureCard } from './FailureCard';
import { SessionCard } from './SessionCard';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { notify } = useFeedback();
  const now = useNow();
  const [reading, setReading] = useState<PickedFile[] | null>(null);
  const [imports, setImports] = useState<Import[]>([]);
  const [failures, setFailures] = useState<FailedFile[]>([]);
  const engineId = useAppSelector((state) => state.logbook.currentEngineId);
  const placements = useAppSelector((state) => selectPlacements(state, imports, now), isEqual);
  const ready = placements.filter(isReady).length;
  const waiting = placements.filter(isWaiting).length;
  const finish = useEditor(ready + waiting > 0, () => navigation.goBack());
  const pick = usePickFiles('many', (files) => {
    setFailures([]);
    setReading(files);
  });

  if (engineId === null) return <NeedsReference title={t('logger.import')} help="import" />;

  const add = (file: ReadFile, isLast: boolean): void => {
    if ('session' in file) setImports((earlier) => [...earlier, { ...file, engineId }]);
    else setFailures((earlier) => [...earlier, file]);
    if (isLast) setReading(null);
  };

  async function save(): Promise<void> {
    dispatch(importSessions(imports));
    if (await dispatch(whenSaved())) notify({ message: t('logger.imported', { count: ready }) });
  }

  function footer(): ReactNode {
    if (reading) return <Button grow label={t('common.cancel')} onPress={() => setReading(null)} />;
    if (imports.length === 0)
      return (
        <Button
          key="choose"
          grow
          kind="primary"
          icon="folder-open-outline"
          label={t('logger.choose')}
          onPress={pick}
        />
      );
    const label = ready > 0 ? t('logger.importCount', { count: ready }) : t('logger.importNone');
    return (
      <>
        <Button grow label={t('logger.chooseMore')} onPress={pick} />
        {ready + waiting > 0 ? (
          <Button
            grow
            kind="primary"
            label={label}
            disabled={ready === 0}
            onPress={() => void save()}
          />
        ) : (
          <Button grow kind="primary" label={t('common.done')} onPress={() => finish(() => true)} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('logger.import')}
      help="import"
      footnote={waiting > 0 && !reading ? t('logger.waiting', { count: waiting }) : null}
      footer={footer()}
    >
      <Page>
        {reading && (
          <Reveal>
            <Card>
              <ReadingFiles files={reading} onRead={add} />
            </Card>
          </Reveal>
        )}
        {failures.map((file, index) => (
          <FailureCard key={index} file={file} />
        ))}
        {placements.map((placement, index) => (
          <SessionCard
            key={index}
            placement={placement}
            onAnswer={(answer) => setImports((earlier) => answered(earlier, index, answer))}
          />
        ))}
        {!reading && imports.length + failures.length === 0 && (
          <EmptyState
            icon="tray-arrow-down"
            title={t('logger.empty.title')}
            message={t('logger.empty.message')}
          />
        )}
      </Page>
    </Screen>
  );
}
