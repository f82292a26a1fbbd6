import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField';
import { useValidatedForm, validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { Page } from '../../components/layout/Page';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { Button, Notice } from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { needleForm, needleFormSchema } from '../../modules/forms/needleForm';
import { hasSameShape, type Needle } from '../../modules/jetting/needle';
import {
  addNeedle,
  editNeedle,
  needleNamed,
  selectNeedleUse,
  selectStrayNeedles,
} from '../../modules/logbook/needleEdits';
import type { OwnNeedle } from '../../modules/logbook/ownNeedle';
import { selectOwnNeedles } from '../../modules/logbook/selectors';
import { describeNeedle } from '../../modules/wording/describeJetting';
import { DimensionFields } from './DimensionFields';

export function NeedleEditor({ original }: { original: OwnNeedle | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const ownNeedles = useAppSelector(selectOwnNeedles);
  const strays = useAppSelector(selectStrayNeedles);
  const { setups, runs } = useAppSelector((state) => selectNeedleUse(state, original));

  const schema = useMemo(() => {
    const inBox = ownNeedles.filter((needle) => needle !== original);
    const carbs = [...setups, ...runs].map(({ carb }) => carb);
    return needleFormSchema({ inBox, strays, carbs }, locale);
  }, [ownNeedles, original, strays, setups, runs, locale]);
  const form = useValidatedForm(schema, () => needleForm(original, locale));
  const { isDirty, isValid } = useFormState({ control: form.control });
  const stray = needleNamed(useWatch({ control: form.control, name: 'name' }), strays);
  const finish = useEditor(isDirty, () => navigation.goBack());

  function add(needle: Needle): true {
    dispatch(addNeedle(needle));
    return true;
  }

  async function save(): Promise<boolean> {
    const needle = await validated(form);
    if (!needle) return false;
    if (!original) return add(needle);

    const question = {
      title: t('needle.correction.title', { name: original.name }),
      message: t('needle.correction.message', { setups: setups.length, runs: runs.length }),
      confirmLabel: t('needle.correction.confirm'),
      isDestructive: true,
    };
    const movesCurves = setups.length + runs.length > 0 && !hasSameShape(original, needle);
    if (movesCurves && !(await confirm(question))) return false;
    dispatch(editNeedle(original.id, needle));
    return true;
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
            next="shankMm"
            label={t('needle.name')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {stray && !original && (
            <Notice
              message={t('needle.livesOn', {
                name: stray.name,
                dimensions: describeNeedle(stray, locale),
              })}
            >
              <Button
                grow
                label={t('needle.putBack', { name: stray.name })}
                onPress={() => finish(() => add(stray))}
              />
            </Notice>
          )}
          <DimensionFields />
        </Page>
      </FormProvider>
    </Screen>
  );
}
