import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { BOXED_PARTS } from '../../modules/jetting/parts';
import type { ScreenProps } from '../routes';
import { Checklist } from './Checklist';
import { OwnNeedles } from './OwnNeedles';

export function PartsScreen({ navigation, route }: ScreenProps<'Parts'>): ReactNode {
  const { t } = useLocale();
  const part = BOXED_PARTS.find((each) => each === route.params?.part) ?? 'mainJet';
  return (
    <Screen title={t('parts.title')} help="parts">
      <Page>
        <Segmented
          hideLabel
          label={t('parts.title')}
          segments={BOXED_PARTS.map((value) => ({ value, label: t(`parts.tabs.${value}`) }))}
          value={part}
          onChange={(chosen) => navigation.setParams({ part: chosen })}
        />
        {part === 'needle' && <OwnNeedles />}
        <Checklist key={part} part={part} />
      </Page>
    </Screen>
  );
}
