import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Caption, Column, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import type { ValueDifference } from '../../modules/backup/review/describeOffer';
import { dotted } from '../../utils/text';

/** Longer values, such as a note, get the whole width. */
const MAX_CELL_LENGTH = 40;

export function Differences({
  label,
  differences,
}: {
  label: string;
  differences: ValueDifference[];
}): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [short, long] = partition(
    differences,
    ({ mine, theirs }) => Math.max(mine.length, theirs.length) <= MAX_CELL_LENGTH,
  );

  return (
    <Column role="group" aria-label={label} gap="xs" style={styles.table}>
      {short.length > 0 && (
        <Row aria-hidden>
          {['', t('restore.sides.mine'), t('restore.sides.theirs')].map((heading) => (
            <Text key={heading} variant="label" tone="muted" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </Row>
      )}
      {short.map((difference) => (
        <Row
          key={difference.label}
          accessible
          role="img"
          aria-label={t('restore.difference', { ...difference })}
          align="baseline"
        >
          <Caption style={styles.cell}>{difference.label}</Caption>
          <Text style={styles.cell}>{difference.mine}</Text>
          <Text variant="strong" style={styles.cell}>
            {difference.theirs}
          </Text>
        </Row>
      ))}
      {long.flatMap((difference) =>
        (['mine', 'theirs'] as const).map((side) => (
          <Column key={difference.label + side} gap="none">
            <Caption>{dotted(difference.label, t(`restore.sides.${side}`))}</Caption>
            <Text>{difference[side]}</Text>
          </Column>
        )),
      )}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  table: {
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.inset,
  },
  cell: { flex: 1 },
}));
