import type { ReactNode } from 'react';
import { Badge, Row, Stat } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { NOTE_SPECS } from '../../modules/forms/noteForm';
import { BANDS } from '../../modules/jetting/bands';
import type { Note } from '../../modules/logbook/note';
import { keysOf } from '../../utils/keysOf';

/** What was felt, read and measured on a run. */
export function Observations({ note }: { note: Note }): ReactNode {
  const { t, format } = useLocale();

  const verdicts = [
    ...BANDS.map((band) => ({ label: t(`bandNames.${band}`), verdict: note.feel[band] })),
    { label: t('note.plug'), verdict: note.plug },
    { label: t('note.piston'), verdict: note.piston },
  ].flatMap(({ label, verdict }) =>
    verdict ? (
      <Badge
        key={label}
        tone={verdict === 'good' ? 'text' : verdict}
        label={t('common.labelled', { label, value: t(`verdicts.${verdict}`) })}
      />
    ) : (
      []
    ),
  );

  const figures = keysOf(NOTE_SPECS).flatMap((field) => {
    const value = note[field];
    if (value === null) return [];
    const text =
      field === 'bestLapS'
        ? format.lapTime(value)
        : format.measure(NOTE_SPECS[field].quantity, value, 0);
    return <Stat key={field} label={t(`note.figures.${field}`)} value={text} />;
  });

  return (
    <>
      {(verdicts.length > 0 || note.surface) && (
        <Row wrap gap="xs">
          {verdicts}
          {note.surface && <Badge tone="text" label={t(`note.surfaces.${note.surface}`)} />}
        </Row>
      )}
      {figures.length > 0 && (
        <Row wrap gap="lg">
          {figures}
        </Row>
      )}
    </>
  );
}
