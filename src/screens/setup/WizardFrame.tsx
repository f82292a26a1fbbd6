import type { PropsWithChildren, ReactNode } from 'react';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { stepBeside } from '../../modules/forms/setupForm';
import { useWizard } from './WizardProvider';

/** The wizard's header and footer. Save is on every page, and takes the place of Next on the last. */
export function WizardFrame({ children }: PropsWithChildren): ReactNode {
  const { start, step, draft, weather, turn, save } = useWizard();
  const { unfinished } = draft;
  const isFetching = weather.request.isRunning;
  const { t } = useLocale();
  const previous = stepBeside(step, -1);
  const next = stepBeside(step, 1);
  const cannotSave = unfinished.length > 0;
  const steps = unfinished.map((each) => t(`setup.steps.${each}`)).join(', ');
  const missing = cannotSave ? t('setup.unfinished', { steps }) : null;

  return (
    <Screen
      title={t(start.original ? 'setup.edit' : 'setup.new')}
      leading="close"
      help={step}
      actions={
        next && (
          <Button kind="quiet" label={t('common.save')} disabled={cannotSave} onPress={save} />
        )
      }
      footnote={isFetching ? t('setup.waitsForWeather') : missing}
      footer={
        <>
          {previous && (
            <Button
              grow
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => turn(previous)}
            />
          )}
          {next ? (
            <Button grow kind="primary" label={t('common.next')} onPress={() => turn(next)} />
          ) : (
            <SaveButton disabled={cannotSave} onPress={save} />
          )}
        </>
      }
    >
      {children}
    </Screen>
  );
}
