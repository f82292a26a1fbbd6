import type { ReactNode } from 'react';
import { LapChart } from '../../components/logger/LapChart';
import { LapTable } from '../../components/logger/LapTable';
import { Button, Card } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { RunEdit } from './useRunEdit';

export function LapsCard({ edit: { facts, correct } }: { edit: RunEdit }): ReactNode {
  const { t } = useLocale();
  if (!facts.logged) return null;
  return (
    <Card title={t('logger.laps.title')}>
      <LapChart laps={facts.logged.laps} />
      <LapTable laps={facts.logged.laps} />
      <Button
        kind="quiet"
        label={t('logger.laps.remove')}
        onPress={() => correct({ logged: null })}
      />
    </Card>
  );
}
