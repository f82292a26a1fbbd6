import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { selectRun } from '../../modules/logbook/runSelectors';
import {
  describeFigure,
  describeMixture,
  describeRunAir,
  runTitle,
} from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';

/** Puts a run's mark on a chart into words, for a screen reader. */
export function useRunName(): (runId: string) => string {
  const locale = useLocale();
  const { t, format } = locale;
  const store = useAppStore();

  return (runId) => {
    const run = selectRun(store.getState(), runId);
    if (!run) return '';
    const figures = (['bestLapS', 'peakExhaustC'] as const).map((figure) => {
      const value = run[figure];
      return (
        value !== null && `${t(`note.figures.${figure}`)} ${describeFigure(figure, value, locale)}`
      );
    });
    return dotted(
      runTitle(run.session, locale),
      format.date(run.ranAt),
      `${t('factors.mainJet')} ${run.carb.mainJet}`,
      describeRunAir(run, locale),
      describeMixture(run, locale)?.label,
      ...figures,
    );
  };
}
