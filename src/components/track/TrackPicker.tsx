import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import type { TrackDraft } from '../../modules/logbook/track';
import { FieldFace } from '../fields/FieldFace';
import { FieldFrame } from '../fields/FieldFrame';
import { Sheet } from '../ui';
import { TrackSearch } from './TrackSearch';

export interface TrackPickerProps {
  label?: string;
  /** What having no track is called here. */
  noneLabel?: string;
  /** Of the chosen track. */
  name: string | undefined;
  onPick: (track: TrackDraft | null) => void;
  onOpen?: () => void;
  onManage?: () => void;
}

/** A field that searches the user's tracks and the bundled circuits. It saves nothing. */
export function TrackPicker({
  label,
  noneLabel,
  name,
  onPick,
  onOpen,
  onManage,
}: TrackPickerProps): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const title = label ?? t('track.title');
  const none = noneLabel ?? t('track.none');

  function open(): void {
    setOpen(true);
    onOpen?.();
  }

  function pick(track: TrackDraft | null): void {
    setOpen(false);
    onPick(track);
  }

  function manage(): void {
    setOpen(false);
    onManage?.();
  }

  return (
    <>
      <FieldFrame>
        <FieldFace label={title} valueText={name?.trim() || none} onPress={open} />
      </FieldFrame>
      {isOpen && (
        <Sheet holdsList label={title} onClose={() => setOpen(false)}>
          <TrackSearch noneLabel={none} onPick={pick} onManage={onManage && manage} />
        </Sheet>
      )}
    </>
  );
}
