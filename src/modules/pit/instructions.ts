import { canBeAssembled, type Carb, needleOf } from '../jetting/carb';
import { withFitted } from '../jetting/choices';
import { CARB_SETTINGS, type CarbSetting, changedSettings } from '../jetting/differences';
import { type Parts, seriesOf } from '../jetting/parts';
import { nextSize, PARTS_OF_BAND, type SteppedPart, withPart } from '../jetting/stepping';

const ALWAYS_SHOWN: readonly CarbSetting[] = ['clipPos', 'airScrewTurns'];

/** What an answer lists under its main jet: clip, screw, and whatever differs from any of `others`. */
export function settingsToShow(carb: Carb, others: readonly Carb[]): CarbSetting[] {
  const shown = [...ALWAYS_SHOWN, ...others.flatMap((other) => changedSettings(other, carb))];
  return CARB_SETTINGS.filter((setting) => setting !== 'mainJet' && shown.includes(setting));
}

export function isStepped(setting: CarbSetting): setting is SteppedPart {
  return Object.values(PARTS_OF_BAND).some((parts) => parts.some((part) => part === setting));
}

/** The carburettor one size on, among the box and the parts of `atHand`, if that goes together. */
export function stepped(
  carb: Carb,
  part: SteppedPart,
  step: 1 | -1,
  box: Parts,
  atHand: readonly Carb[],
): Carb | undefined {
  const parts = [...atHand, carb].reduce(withFitted, box);
  const offer = { parts, series: seriesOf(carb.atomiser), lastGroove: needleOf(carb).grooves };
  const present = carb[part];
  const size = present === null ? undefined : nextSize(part, present, step, offer);
  const next = size === undefined ? undefined : withPart(carb, part, size, parts);
  return next && canBeAssembled(next) ? next : undefined;
}
