import type { ComponentProps, ReactNode } from 'react';
import { Badge, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { BANDS } from '../../modules/jetting/bands';
import { isOtherVersion } from '../../modules/logbook/logbook';
import type { Run, Verdict } from '../../modules/logbook/run';
import { hasDetonated } from '../../modules/logbook/verdicts';

type Pill = ComponentProps<typeof Badge> | false | null;

/** What was felt and seen on a run, and how it counts. */
export function Observations({ run }: { run: Run }): ReactNode {
  const { t } = useLocale();
  const isCopy = useAppSelector((state) => isOtherVersion(state.logbook.runs, run));
  const verdict = (label: string, value: Verdict | null): Pill =>
    value && {
      label: t('common.labelled', { label, value: t(`verdicts.${value}`) }),
      tone: value === 'good' ? 'text' : value,
    };

  const pills: Pill[] = [
    verdict(t('note.piston'), run.piston),
    run.detonation && {
      label: t('common.labelled', {
        label: t('note.detonation'),
        value: t(`note.detonations.${run.detonation}`),
      }),
      tone: hasDetonated(run) ? 'lean' : 'text',
    },
    ...BANDS.map((band) => verdict(t(`bandNames.${band}`), run.feel[band])).reverse(),
    verdict(t('note.plug'), run.plug),
    run.surface === 'wet' && { label: t('note.surfaces.wet'), tone: 'text' },
    run.isLeftOut && { label: t('run.leftOut'), tone: 'caution' },
    isCopy && { label: t('restore.otherVersion') },
  ];
  if (!pills.some(Boolean)) return null;

  return (
    <Row wrap gap="xs">
      {pills.map((pill) => pill && <Badge key={pill.label} {...pill} />)}
    </Row>
  );
}
