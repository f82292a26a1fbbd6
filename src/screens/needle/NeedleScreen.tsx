import { type ReactNode, useMemo } from 'react';
import { Controller, FormProvider, useFormState } from 'react-hook-form';
import { NumberFields } from '../../components/fields/NumberFields';
import { TextField } from '../../components/fields/TextField';
import { useValidatedForm, validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { Page } from '../../components/layout/Page';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { Caption, Heading, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import {
  blankNeedleForm,
  EXTRA_SPECS,
  needleFormSchema,
  TAPER_SPECS,
} from '../../modules/forms/needleForm';
import { selectOwnNeedlesEverywhere } from '../../modules/logbook/selectors';
import { addNeedle } from '../../modules/logbook/thunks';
import type { ScreenProps } from '../routes';

const GROOVE_COUNTS = [3, 4, 5].map((value) => ({ value, label: String(value) }));

/** Adds a needle that the catalogue lacks, by its dimensions. */
export function NeedleScreen({ navigation }: ScreenProps<'Needle'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const ownNeedles = useAppSelector(selectOwnNeedlesEverywhere);
  const schema = useMemo(() => needleFormSchema(ownNeedles, locale), [ownNeedles, locale]);
  const form = useValidatedForm(schema, () => blankNeedleForm(locale));
  const { isDirty, isValid } = useFormState({ control: form.control });
  const finish = useEditor(isDirty, () => navigation.goBack());

  async function save(): Promise<boolean> {
    const needle = await validated(form);
    if (needle) dispatch(addNeedle(needle));
    return needle !== null;
  }

  return (
    <Screen
      title={t('needle.title')}
      leading="close"
      help="needle"
      footnote={isDirty && !isValid ? t('fields.unfinished') : null}
      footer={<SaveButton disabled={!isValid} onPress={() => finish(save)} />}
    >
      <FormProvider {...form}>
        <Page>
          <TextField
            name="name"
            label={t('needle.name')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberFields specs={TAPER_SPECS} labelOf={(field) => t(`needle.fields.${field}`)} />
          <Controller
            control={form.control}
            name="grooves"
            render={({ field }) => (
              <Segmented
                label={t('needle.grooves')}
                segments={GROOVE_COUNTS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Heading>{t('needle.extras')}</Heading>
          <Caption>{t('needle.extrasHint')}</Caption>
          <NumberFields specs={EXTRA_SPECS} labelOf={(field) => t(`needle.fields.${field}`)} />
        </Page>
      </FormProvider>
    </Screen>
  );
}
