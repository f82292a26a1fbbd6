import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { isTrackTyped, type TrackForm } from '../../modules/forms/trackForm';
import type { TrackDraft } from '../../modules/logbook/track';
import { TrackPicker, type TrackPickerProps } from './TrackPicker';

/** Picks what fills the `track` section of the surrounding form. It asks before typing is lost. */
export function TrackFormPicker({
  noneLabel,
  onPick,
}: Pick<TrackPickerProps, 'noneLabel' | 'onPick'>): ReactNode {
  const { t } = useLocale();
  const confirm = useConfirm();
  const form = useWatch<{ track: TrackForm }, 'track'>({ name: 'track' });

  async function pick(track: TrackDraft | null): Promise<void> {
    const mayReplace =
      !isTrackTyped(form) ||
      (await confirm({
        title: t('track.replace.title'),
        message: t('track.replace.message'),
        confirmLabel: t('track.replace.confirm'),
        isDestructive: true,
      }));
    if (mayReplace) onPick(track);
  }

  return (
    <TrackPicker noneLabel={noneLabel} name={form.name} onPick={(track) => void pick(track)} />
  );
}
