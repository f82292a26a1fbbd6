import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Caption, Column, Icon, Row, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface FieldMessages {
  error?: string;
  hint?: string;
}

interface Props extends PropsWithChildren<FieldMessages> {
  isFocused?: boolean;
}

/** The box of a field, with its error or else its hint below. */
export function FieldFrame({ error, hint, isFocused, children }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.atFault]}
      >
        {children}
      </View>
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert" size={16} tone="caution" />
          <Text role="alert" variant="label" tone="caution">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint ? <Caption style={styles.hint}>{hint}</Caption> : null}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    minHeight: 60,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1.5px ${palette.primary}` },
  atFault: { borderColor: palette.cautionLine, backgroundColor: palette.cautionFill },
  hint: { paddingHorizontal: SPACE.xs },
}));
