import type { ReactNode } from 'react';
import { Badge, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { describeCarb } from '../../modules/wording/describeJetting';
import type { Recommendation } from '../../modules/jetting/recommendations';
import { selectBaselineOf } from '../../modules/pit/recall';

export function EngineRow({
  row,
  onPress,
}: {
  row: Recommendation;
  onPress: () => void;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const baseline = useAppSelector((state) =>
    selectBaselineOf(state, { brand: row.engineBrand, model: row.engineModel }),
  );
  return (
    <ListRow
      title={row.engineModel}
      detail={describeCarb((baseline ?? row).carb, null, locale)}
      onPress={onPress}
    >
      {baseline ? (
        <Badge label={t('recommendations.yourBaseline')} />
      ) : (
        <Badge tone="text" label={t(`recommendations.sources.${row.source}.badge`)} />
      )}
    </ListRow>
  );
}
