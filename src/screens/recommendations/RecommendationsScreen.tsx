import { type ReactNode, useState } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Card, Column, Divider, Heading, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import {
  ENGINE_BRANDS,
  type Recommendation,
  recommendationsOf,
} from '../../modules/jetting/recommendations';
import { EngineRow } from './EngineRow';
import { EngineSheet } from './EngineSheet';
import type { Routes, ScreenProps } from '../routes';

export function RecommendationsScreen({ navigation }: ScreenProps<'Recommendations'>): ReactNode {
  const { t } = useLocale();
  const [opened, setOpened] = useState<Recommendation | null>(null);

  function createSetup(from: Routes['Setup']): void {
    setOpened(null);
    navigation.navigate('Setup', from);
  }

  return (
    <Screen title={t('recommendations.title')} help="recommendations">
      <Page>
        <Notice message={t('recommendations.intro')} />
        {ENGINE_BRANDS.map((brand) => (
          <Column key={brand} gap="sm">
            <Heading>{brand}</Heading>
            <Card isFlush>
              {recommendationsOf(brand).map((row, index) => (
                <Column key={row.engineModel} gap="none">
                  {index > 0 && <Divider />}
                  <EngineRow row={row} onPress={() => setOpened(row)} />
                </Column>
              ))}
            </Card>
          </Column>
        ))}
      </Page>
      {opened && (
        <EngineSheet row={opened} onCreate={createSetup} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
