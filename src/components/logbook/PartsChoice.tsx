import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import { type Carb, STANDARD_CARB } from '../../modules/jetting/carb';
import { type PartsAnswer, partsSaid, selectPartsOptions } from '../../modules/pit/runParts';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeRunTime } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';
import { RadioQuestion } from '../fields/RadioQuestion';
import { PartsSheet } from '../jetting/PartsSheet';
import { RadioRow } from '../ui';

interface Props {
  engineId: string;
  ranAt: string;
  answer: PartsAnswer;
  onAnswer: (answer: PartsAnswer) => void;
}

/** Asks which parts a run had. Nothing is chosen until the user taps. */
export function PartsChoice({ engineId, ranAt, answer, onAnswer }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const options = useAppSelector((state) => selectPartsOptions(state, engineId, ranAt), isEqual);
  const [isEditing, setEditing] = useState(false);

  const said = partsSaid(answer);
  const chosen = options.find((option) => !answer.carb && isEqual(option, answer.option));
  const carbs = options.map(({ carb }) => carb);
  const describe = (carb: Carb): string =>
    describeCarb(carb, carbs.length > 1 ? carbs : null, locale);

  return (
    <>
      <RadioQuestion question={t('run.parts.question')}>
        {options.map((option) => (
          <RadioRow
            key={`${option.from} ${option.at}`}
            title={describe(option.carb)}
            detail={dotted(
              t(`run.parts.from.${option.from}`),
              option.at && describeRunTime(option.at, now, locale),
            )}
            isChecked={option === chosen}
            onPress={() => onAnswer({ option, carb: undefined })}
          />
        ))}
        <RadioRow
          leadsOn
          title={said && !chosen ? describe(said) : t('run.parts.other')}
          detail={said && !chosen ? t('run.parts.other') : undefined}
          isChecked={said !== undefined && !chosen}
          onPress={() => setEditing(true)}
        />
      </RadioQuestion>
      {isEditing && (
        <PartsSheet
          label={t('run.parts.title')}
          carb={said ?? carbs[0] ?? STANDARD_CARB}
          confirmLabel={t('common.done')}
          onConfirm={(carb) => onAnswer({ carb })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
