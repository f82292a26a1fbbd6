import { memo, type ReactNode, useMemo } from 'react';
import { useLocale } from '../../context/locale';
import { describeValue } from '../../modules/wording/describeJetting';
import { nearestMainJet } from '../../modules/jetting/adapt';
import { STANDARD_CARB } from '../../modules/jetting/carb';
import type { Size } from '../../modules/jetting/parts';
import type { FieldMessages } from '../fields/FieldFrame';
import { Stepper } from '../fields/Stepper';
import { NOT_RECORDED, type Offer, sizesOf, type SteppedPart } from './partOptions';

interface Props extends Offer, FieldMessages {
  part: SteppedPart;
  size: Size | null;
  onChange: (part: SteppedPart, size: Size) => void;
  onCompare?: (part: SteppedPart) => void;
}

/** Memoised: a tap on one part must not render the other seven, each with its long list. */
export const PartStepper = memo(function PartStepper({
  part,
  size,
  parts,
  series,
  lastGroove,
  onChange,
  onCompare,
  ...messages
}: Props): ReactNode {
  const locale = useLocale();
  const options = useMemo(
    () =>
      sizesOf(part, { parts, series, lastGroove }).map((value) => ({
        value,
        label:
          value === NOT_RECORDED
            ? locale.t('carb.notRecorded')
            : describeValue(part, value, locale),
      })),
    [part, parts, series, lastGroove, locale],
  );
  return (
    <Stepper
      {...messages}
      label={locale.t(`factors.${part}`)}
      options={options}
      value={size ?? NOT_RECORDED}
      start={part === 'mainJet' ? nearestMainJet(STANDARD_CARB.mainJet, parts.mainJets) : undefined}
      onChange={(next) => onChange(part, next)}
      onOpen={onCompare && (() => onCompare(part))}
    />
  );
});
