import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { Logo } from '../../components/app/Logo';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Caption, Card, Column, Paragraphs, Row, Text } from '../../components/ui';
import { OpenMeteoCredit } from '../../components/weather/OpenMeteoCredit';
import { useLocale } from '../../context/locale';

const SECTIONS = ['model', 'privacy', 'credits'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('about.title')} help="about">
      <Page>
        <Row gap="md">
          <Logo size={64} />
          <Column fill gap="none">
            <Text variant="strong">{t('about.tagline')}</Text>
            <Caption>{t('about.version', { version })}</Caption>
          </Column>
        </Row>
        {SECTIONS.map((section) => (
          <Card key={section} title={t(`about.${section}.title`)}>
            <Paragraphs text={t(`about.${section}.body`)} />
            {section === 'credits' && <Text>{t('tracks.credit')}</Text>}
            {section === 'credits' && <OpenMeteoCredit />}
          </Card>
        ))}
      </Page>
    </Screen>
  );
}
