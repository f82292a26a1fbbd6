import type { PropsWithChildren, ReactNode } from 'react';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { type Step, stepBeside } from '../../modules/forms/setupForm';

interface Props extends PropsWithChildren {
  isNew: boolean;
  step: Step;
  unfinished: readonly Step[];
  isFetching: boolean;
  onTurn: (step: Step) => void;
  onSave: () => void;
}

/** The wizard's header and footer. Save is on every page, and takes the place of Next on the last. */
export function WizardFrame({
  isNew,
  step,
  unfinished,
  isFetching,
  onTurn,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const previous = stepBeside(step, -1);
  const next = stepBeside(step, 1);
  const cannotSave = unfinished.length > 0;
  const steps = unfinished.map((each) => t(`setup.steps.${each}`)).join(', ');
  const missing = cannotSave ? t('setup.unfinished', { steps }) : null;

  return (
    <Screen
      title={t(isNew ? 'setup.new' : 'setup.edit')}
      leading="close"
      help={step}
      actions={
        next && (
          <Button kind="quiet" label={t('common.save')} disabled={cannotSave} onPress={onSave} />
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
              onPress={() => onTurn(previous)}
            />
          )}
          {next ? (
            <Button grow kind="primary" label={t('common.next')} onPress={() => onTurn(next)} />
          ) : (
            <SaveButton disabled={cannotSave} onPress={onSave} />
          )}
        </>
      }
    >
      {children}
    </Screen>
  );
}
