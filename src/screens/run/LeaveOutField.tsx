import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, CheckRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { RunForm } from '../../modules/forms/runForm';

export function LeaveOutField(): ReactNode {
  const { t } = useLocale();
  const { field } = useController<RunForm, 'isLeftOut'>({ name: 'isLeftOut' });
  return (
    <Card isFlush>
      <CheckRow
        title={t('run.leaveOut')}
        detail={t('run.leaveOutHint')}
        isChecked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </Card>
  );
}
