import type { ReactNode } from 'react';
import { useLastBackup } from '../../components/hooks/useLastBackup';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Caption, Card, Column, Divider, ListRow, RadioRow, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { LANGUAGE_NAMES, LANGUAGES } from '../../modules/i18n/language';
import { APPEARANCES, type Preferences } from '../../modules/preferences/preferences';
import { changePreferences } from '../../modules/preferences/preferencesSlice';
import { availableService } from '../../modules/weather/fetchWeather';
import { WEATHER_SERVICES } from '../../modules/weather/weatherSource';
import type { ScreenProps } from '../routes';
import { UnitChoices } from './UnitChoices';
import { useDeleteAll } from './useDeleteAll';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { weatherSources } = useServices();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const lastBackup = useLastBackup();
  const deleteAll = useDeleteAll(() => navigation.popToTop());
  const change = (changed: Partial<Preferences>): void => void dispatch(changePreferences(changed));

  return (
    <Screen title={t('preferences.title')} help="preferences">
      <Page>
        <Card isFlush>
          <ListRow
            leadsOn
            icon="toolbox-outline"
            title={t('parts.title')}
            detail={t('parts.summary')}
            onPress={() => navigation.navigate('Parts')}
          />
          <Divider />
          <ListRow
            leadsOn
            icon="map-marker-outline"
            title={t('tracks.title')}
            detail={t('tracks.summary')}
            onPress={() => navigation.navigate('Tracks')}
          />
          <Divider />
          <ListRow
            leadsOn
            icon="tray-arrow-down"
            title={t('backup.title')}
            detail={lastBackup}
            onPress={() => navigation.navigate('Backup')}
          />
        </Card>
        <Segmented
          label={t('preferences.language')}
          segments={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={locale.language}
          onChange={(language) => change({ language })}
        />
        <Segmented
          label={t('preferences.appearance')}
          segments={APPEARANCES.map((value) => ({
            value,
            label: t(`preferences.appearances.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => change({ theme })}
        />
        <UnitChoices preferences={preferences} onChange={change} />
        <Column gap="xs">
          <Caption>{t('preferences.weatherService')}</Caption>
          <Card isFlush role="radiogroup" aria-label={t('preferences.weatherService')}>
            {WEATHER_SERVICES.filter((service) => weatherSources[service]).map((service) => (
              <RadioRow
                key={service}
                title={t(`weather.sources.${service}`)}
                detail={t(`preferences.services.${service}`)}
                isChecked={service === availableService(weatherSources, preferences.weatherService)}
                onPress={() => change({ weatherService: service })}
              />
            ))}
          </Card>
        </Column>
        <Card isFlush>
          <ListRow
            leadsOn
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <Divider />
          <ListRow
            icon="trash-can-outline"
            title={t('deleteAll.action')}
            onPress={() => void deleteAll()}
          />
        </Card>
      </Page>
    </Screen>
  );
}
