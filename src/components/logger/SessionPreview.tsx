import type { PropsWithChildren, ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { type LoggerSession, TEMPERATURE_ROLES } from '../../modules/logger/session';
import { assignTemperatures } from '../../modules/logger/temperatures';
import { figuresOf } from '../../modules/pit/import/loggedSession';
import { describeChannels } from '../../modules/wording/describeLogger';
import { ChipChoice } from '../fields/ChipChoice';
import { FigureStats } from '../logbook/FigureStats';
import { Caption, Column, Fold, Heading } from '../ui';

interface Props {
  session: LoggerSession;
  onChange: (session: LoggerSession) => void;
}

function ChannelChoices({ session, onChange }: Props): ReactNode {
  const { t, format } = useLocale();
  return TEMPERATURE_ROLES.map((role) => {
    const probes = session.temperatures
      .filter(({ possibleRoles }) => possibleRoles.includes(role))
      .map(({ name, peakC }) => ({
        value: name,
        label: name,
        detail: format.measure('temperature', peakC, 0),
      }));
    if (probes.length === 0) return null;
    const label = t(`logger.channels.${role}`);
    return (
      <Column key={role} gap="xs">
        <Caption aria-hidden>{label}</Caption>
        <ChipChoice
          label={label}
          options={[...probes, { value: null, label: t('logger.channels.none') }]}
          value={session.channels[role]}
          onChange={(name) =>
            onChange(assignTemperatures(session, { ...session.channels, [role]: name }))
          }
        />
      </Column>
    );
  });
}

/** What was read from a file, and which channel is which. Its children correct the start. */
export function SessionPreview({ children, ...props }: PropsWithChildren<Props>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { session } = props;
  const isUnsure = session.temperatures.some(({ needsAsking }) => needsAsking);
  const foldsChannels = !isUnsure && session.temperatures.length > 0;

  return (
    <Column gap="xs">
      <FigureStats figures={figuresOf(session)} />
      <Caption>{describeChannels(session, locale)}</Caption>
      {isUnsure && (
        <>
          <Heading>{t('logger.channels.question')}</Heading>
          <ChannelChoices {...props} />
        </>
      )}
      {(foldsChannels || children) && (
        <Fold label={t(children ? 'logger.start.change' : 'logger.channels.change')}>
          {foldsChannels && <ChannelChoices {...props} />}
          {children}
        </Fold>
      )}
    </Column>
  );
}
