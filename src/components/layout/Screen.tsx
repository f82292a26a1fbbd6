import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, makeStyles, SPACE } from '../../context/theme';
import { useIsTyping } from '../../context/useIsTyping';
import { useLayout } from '../../context/useLayout';
import { Caption, Column, Row } from '../ui';
import { Header, type HeaderProps } from './Header';
import { StorageBanner } from './StorageBanner';

interface Props extends PropsWithChildren<HeaderProps> {
  /** The main actions, at the bottom, in reach of a thumb. */
  footer?: ReactNode;
  /** Says why the main action is not available yet. */
  footnote?: string | null;
}

export function Screen({ footer, footnote, children, ...header }: Props): ReactNode {
  const styles = useStyles();
  const { isSplit, isShort } = useLayout();
  // On a phone lying down, the keyboard leaves room for the form alone.
  const isCramped = useIsTyping() && isSplit && isShort;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        {!isCramped && <Header {...header} />}
        <StorageBanner />
        <View style={styles.screen}>{children}</View>
        {footer && !isCramped ? (
          <View style={styles.footer}>
            <Column gap="xs" style={styles.actions}>
              {footnote ? <Caption centred>{footnote}</Caption> : null}
              <Row align="stretch">{footer}</Row>
            </Column>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1 },
  footer: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.line },
  actions: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
}));
