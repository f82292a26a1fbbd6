import { memo, type ReactNode, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useLocale } from '../../context/locale';
import { describeValue } from '../../modules/i18n/describeJetting';
import type { FieldMessages } from '../fields/FieldFrame';
import { Stepper } from '../fields/Stepper';
import { NOT_RECORDED, type PartValue, type SteppedPart } from './partOptions';

interface Props extends FieldMessages {
  part: SteppedPart;
  values: readonly PartValue[];
  value: PartValue | null;
  start?: PartValue;
  onChange: (part: SteppedPart, value: PartValue) => void;
  onCompare?: (part: SteppedPart) => void;
}

function PartStepperBase({ part, values, value, onChange, onCompare, ...props }: Props): ReactNode {
  const locale = useLocale();
  const options = useMemo(
    () =>
      values.map((each) => ({
        value: each,
        label:
          each === NOT_RECORDED ? locale.t('carb.notRecorded') : describeValue(part, each, locale),
      })),
    [values, part, locale],
  );
  return (
    <Stepper
      {...props}
      label={locale.t(`factors.${part}`)}
      options={options}
      value={value ?? NOT_RECORDED}
      onChange={(next) => onChange(part, next)}
      onOpen={onCompare && (() => onCompare(part))}
    />
  );
}

/** A tap on one part must not render the other seven, each with its long list. */
export const PartStepper = memo(
  PartStepperBase,
  ({ values: a, ...before }, { values: b, ...after }) =>
    shallowEqual(before, after) && shallowEqual(a, b),
);
