import type { ReactNode } from 'react';
import { Badge, Card, Column, Heading, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { FileFailure } from '../../modules/pit/import/readPickedFile';
import { describeFailure } from '../../modules/wording/describeLogger';

export interface FailedFile {
  name: string;
  failure: FileFailure;
}

export function FailureCard({ file: { name, failure } }: { file: FailedFile }): ReactNode {
  const locale = useLocale();
  return (
    <Card role="article" aria-label={name}>
      <Row>
        <Column fill>
          <Heading numberOfLines={1}>{name}</Heading>
        </Column>
        <Badge tone="caution" label={locale.t('logger.status.failed')} />
      </Row>
      <Text role="alert">{describeFailure(failure, locale)}</Text>
    </Card>
  );
}
