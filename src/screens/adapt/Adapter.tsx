import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState, Notice } from '../../components/ui';
import { pressureQuestion } from '../../components/weather/usePressureQuestion';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { placeOf } from '../../modules/forms/trackForm';
import { isFetchedElsewhere } from '../../modules/forms/venueForm';
import { airOf } from '../../modules/forms/weatherForm';
import type { Setup } from '../../modules/logbook/setup';
import { airDensity } from '../../modules/weather/air';
import { Answer } from './Answer';
import { TargetFields } from './TargetFields';
import { useTargetForm } from './useTargetForm';
import { TargetSummary } from './TargetSummary';
import { useAdaptation } from './useAdaptation';
import { useCreateSetup } from './useCreateSetup';

interface Props {
  base: Setup;
  onChooseBase: (base: Setup) => void;
}

export function Adapter({ base, onChooseBase }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { isSplit } = useLayout();
  const isReference = useAppSelector((state) => state.logbook.referenceId === base.id);
  const { control, setValue } = useTargetForm();
  const { isValid, errors } = useFormState({ control });
  const [weather, track] = useWatch({ control, name: ['weather', 'track'] });
  const [isFolded, setFolded] = useState(weather.filledFrom !== null);

  // No answer is given for air that may not be the track's.
  const question = pressureQuestion(weather, locale);
  const air =
    question || isFetchedElsewhere(weather, placeOf(track, locale)) ? null : airOf(weather, locale);
  const adaptation = useAdaptation(base, air && airDensity(air));
  const create = useCreateSetup(base, adaptation);
  const showsSummary = isFolded && !isSplit && air !== null;

  const outcome = (
    <>
      {question && (
        <Notice kind="caution" message={question.message}>
          {question.answers.map(({ label, value }) => (
            <Button
              key={value}
              grow
              label={label}
              onPress={() => setValue('weather.pressureKind', value, AS_EDIT)}
            />
          ))}
        </Notice>
      )}
      <EmptyBoxNotice />
      {adaptation && <Answer base={base} {...adaptation} />}
      {isSplit && !adaptation && !question && (
        <EmptyState
          icon="swap-horizontal"
          title={t('adapt.empty.title')}
          message={t('adapt.empty.message')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(isReference ? 'adapt.title' : 'adapt.otherTitle')}
      help="adapt"
      footnote={
        isValid
          ? question?.title
          : t(errors.track && !errors.weather ? 'adapt.needsTrack' : 'adapt.needsWeather')
      }
      footer={
        <>
          {adaptation && !isSplit && !showsSummary && (
            <Button grow label={t('adapt.whatToFit')} onPress={() => setFolded(true)} />
          )}
          <Button
            grow
            kind="primary"
            icon="check"
            label={t('common.createSetup')}
            disabled={!isValid || !adaptation}
            onPress={create}
          />
        </>
      }
    >
      <Panes pinned={isSplit && outcome} isPinnedLast>
        <Page key={String(showsSummary)}>
          {showsSummary ? (
            <TargetSummary air={air} onEdit={() => setFolded(false)} />
          ) : (
            <TargetFields
              base={base}
              onChooseBase={onChooseBase}
              onFilled={() => setFolded(true)}
              onEdited={() => setFolded(false)}
            />
          )}
          {!isSplit && outcome}
        </Page>
      </Panes>
    </Screen>
  );
}
