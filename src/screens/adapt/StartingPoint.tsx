import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FittedSheet } from '../../components/engine/FittedSheet';
import { Button, Caption, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import type { Fitting } from '../../modules/logbook/fitment';
import { timeOf } from '../../utils/time';

interface Props {
  engineId: string;
  fitted: Fitting | null;
}

/** Says what the arrows run from, and lets the user correct what is fitted. */
export function StartingPoint({ engineId, fitted }: Props): ReactNode {
  const { t } = useLocale();
  const [isCorrecting, setCorrecting] = useState(false);
  return (
    <Row spread style={styles.row}>
      <Caption>
        {fitted ? t('adapt.fromFitted', { time: timeOf(fitted.at) }) : t('adapt.fromReference')}
      </Caption>
      <Button
        kind="quiet"
        label={t('fitted.change')}
        aria-label={t('fitted.correct')}
        onPress={() => setCorrecting(true)}
        style={styles.button}
      />
      {isCorrecting && <FittedSheet engineId={engineId} onClose={() => setCorrecting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACE.md, marginBottom: -SPACE.sm, marginRight: -SPACE.sm },
  button: { flexShrink: 0 },
});
