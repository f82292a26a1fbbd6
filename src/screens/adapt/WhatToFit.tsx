import type { ReactNode } from 'react';
import { FromTo } from '../../components/jetting/FromTo';
import { SettingChange } from '../../components/jetting/SettingChange';
import {
  Badge,
  Caption,
  Card,
  Column,
  Divider,
  Heading,
  Icon,
  Row,
  Text,
} from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeDensityChange } from '../../modules/wording/describeWeather';
import { type Adaptation, type AdaptOption, isLean } from '../../modules/jetting/adaptation';
import {
  CARB_SETTINGS,
  type CarbSetting,
  changedSettings,
} from '../../modules/jetting/differences';
import type { Setup } from '../../modules/logbook/setup';
import { dotted } from '../../utils/text';

/** The rule's own settings are listed even when they stay as they are. */
const ALWAYS_LISTED: readonly CarbSetting[] = ['clipPos', 'airScrewTurns'];

interface Props {
  base: Setup;
  plan: Adaptation;
  chosen: AdaptOption;
}

/** The answer, large enough to read at arm's length. */
export function WhatToFit({
  base,
  plan: { proposal, densityChangePct },
  chosen,
}: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const changed = changedSettings(base.carb, chosen.carb);
  const listed = CARB_SETTINGS.filter(
    (setting) => setting !== 'mainJet' && [...changed, ...ALWAYS_LISTED].includes(setting),
  );

  const [first, second] = proposal.neighbouringJets;
  const owned =
    second === undefined
      ? first !== undefined && t('adapt.nearestOwned', { size: first })
      : t('adapt.bothOwned', { first, second });

  function endStopOf(setting: CarbSetting): string | false {
    if (chosen.kind === 'bestMatch') return false;
    if (setting === 'clipPos') return proposal.isClipAtStop && t('adapt.clipAtStop');
    return setting === 'airScrewTurns' && proposal.isAirScrewAtStop && t('adapt.airScrewAtStop');
  }

  return (
    <Card isHighlighted role="group" aria-label={t('adapt.whatToFit')}>
      {changed.length === 0 && !isLean(chosen) && (
        <Row>
          <Icon name="check-circle" size={28} tone="primary" />
          <Heading variant="title">{t('adapt.noChange')}</Heading>
        </Row>
      )}
      <Column gap="none">
        <Row spread wrap gap="xs">
          <Text variant="strong">{t('factors.mainJet')}</Text>
          {chosen.kind !== 'proposal' && <Badge label={t(`adapt.options.${chosen.kind}`)} />}
        </Row>
        <FromTo variant="hero" from={String(base.carb.mainJet)} to={String(chosen.carb.mainJet)} />
        {chosen.kind !== 'bestMatch' && (
          <Caption>
            {dotted(t('adapt.exactSize', { size: format.fixed(proposal.idealMainJet, 1) }), owned)}
          </Caption>
        )}
      </Column>
      {listed.map((setting) => (
        <SettingChange
          key={setting}
          setting={setting}
          from={base.carb}
          to={chosen.carb}
          remark={endStopOf(setting)}
        />
      ))}
      <Divider />
      <Caption>{describeDensityChange(densityChangePct, base.name, locale)}</Caption>
    </Card>
  );
}
