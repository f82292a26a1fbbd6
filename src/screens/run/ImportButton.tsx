import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { ReadingFiles } from '../../components/logger/ReadingFiles';
import { usePickFiles } from '../../components/logger/usePickFiles';
import { Button, Column, Sheet } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import type { PickedFile } from '../../modules/device/files';
import { numberText, readNumbers } from '../../modules/forms/numberField';
import { FIGURE_SPECS, type RunForm } from '../../modules/forms/runForm';
import type { Figures } from '../../modules/pit/figures';
import type { ReadFile } from '../../modules/pit/import/readPickedFile';
import type { Corrections } from '../../modules/pit/runFacts';
import { keysOf } from '../../utils/keysOf';
import { ImportReview } from './ImportReview';
import type { RunEdit } from './useRunEdit';

interface Picked {
  files: PickedFile[];
  /** What the form held then. It lies under the sheet, and cannot change. */
  figures: Figures;
  read?: ReadFile;
}

/** Fills the run in the editor from one logger file, after a preview. */
export function ImportButton({ edit }: { edit: RunEdit }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const form = useFormContext<RunForm>();
  const [picked, setPicked] = useState<Picked | null>(null);
  const pick = usePickFiles('one', (files) =>
    setPicked({ files, figures: readNumbers(form.getValues(), FIGURE_SPECS, locale) }),
  );
  const close = (): void => setPicked(null);

  function take(figures: Partial<Figures>, corrections: Corrections): void {
    for (const figure of keysOf(figures))
      form.setValue(figure, numberText(figures[figure], FIGURE_SPECS[figure], locale), AS_EDIT);
    edit.correct(corrections);
    close();
  }

  return (
    <>
      <Button kind="quiet" icon="tray-arrow-down" label={t('logger.import')} onPress={pick} />
      {picked && (
        <Sheet label={t('logger.import')} onClose={close}>
          <Column style={styles.content}>
            {picked.read ? (
              <ImportReview
                edit={edit}
                file={picked.read}
                figures={picked.figures}
                onTake={take}
                onPickAnother={pick}
              />
            ) : (
              <>
                <ReadingFiles
                  files={picked.files}
                  onRead={(read) => setPicked({ ...picked, read })}
                />
                <Button label={t('common.cancel')} onPress={close} />
              </>
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.md } });
