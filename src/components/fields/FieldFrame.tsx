import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { FIELD_HEIGHT, makeStyles, RADIUS, SPACE, TYPE } from '../../context/theme';
import { MOTIONLESS } from '../../context/theme/libraryThemes';
import { Column, Icon, Row } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface FieldMessages {
  error?: string;
  hint?: string;
}

/** Zero lifts Paper's limit on large text. */
const MESSAGE = { padding: 'none', maxFontSizeMultiplier: 0, theme: MOTIONLESS } as const;

/** A field, with its error or else its hint below. */
export function WithMessages({
  error,
  hint,
  children,
}: PropsWithChildren<FieldMessages>): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert" size={16} tone="caution" />
          <HelperText {...MESSAGE} type="error" role="alert" style={styles.error}>
            {error}
          </HelperText>
        </Row>
      )}
      {error === undefined && hint ? (
        <HelperText {...MESSAGE} type="info" style={styles.hint}>
          {hint}
        </HelperText>
      ) : null}
    </Column>
  );
}

interface Props extends PropsWithChildren<FieldMessages> {
  isFocused?: boolean;
}

/** The box of a field that is chosen and not typed. Paper has none. */
export function FieldFrame({ error, hint, isFocused, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <WithMessages error={error} hint={hint}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.atFault]}
      >
        {children}
      </View>
    </WithMessages>
  );
}

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    minHeight: FIELD_HEIGHT,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary, boxShadow: `inset 0 0 0 1px ${palette.primary}` },
  atFault: { borderColor: palette.cautionLine, backgroundColor: palette.cautionFill },
  error: { ...TYPE.label, flexShrink: 1, paddingVertical: 0 },
  hint: { ...TYPE.caption, paddingHorizontal: SPACE.xs, paddingVertical: 0 },
}));
