import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Column, IconButton, Row, Text, Caption } from '../../components/ui';
import { WeatherOrigin } from '../../components/weather/WeatherOrigin';
import { useLocale } from '../../context/locale';
import { describeAir } from '../../modules/wording/describeWeather';
import type { Air } from '../../modules/weather/air';
import { useTargetForm } from './useTargetForm';

/** The form folded away, so that the answer has the screen. */
export function TargetSummary({ air, onEdit }: { air: Air; onEdit: () => void }): ReactNode {
  const locale = useLocale();
  const [weather, trackName] = useWatch({
    control: useTargetForm().control,
    name: ['weather', 'track.name'],
  });
  return (
    <Card>
      <Row>
        <Column fill gap="none">
          {trackName !== '' && <Caption>{trackName}</Caption>}
          <Text variant="heading">{describeAir(air, locale)}</Text>
          <WeatherOrigin form={weather} />
        </Column>
        <IconButton icon="pencil-outline" label={locale.t('adapt.editTarget')} onPress={onEdit} />
      </Row>
    </Card>
  );
}
