import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { Logo } from '../app/Logo';
import { HelpButton, type HelpTopic } from '../help/HelpButton';
import { Caption, Heading, IconButton, Row } from '../ui';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  help: HelpTopic;
  leading?: 'back' | 'close' | 'logo';
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  help,
  leading = 'back',
  actions,
}: HeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();

  // Names the browser's tab and history entry.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Row gap="none" style={styles.header}>
      {leading === 'logo' ? (
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      ) : (
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        <Heading aria-level={1} variant="title">
          {title}
        </Heading>
        {subtitle !== undefined && <Caption numberOfLines={2}>{subtitle}</Caption>}
      </View>
      {actions}
      <HelpButton topic={help} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, padding: SPACE.xs },
  logo: { paddingLeft: SPACE.sm, paddingRight: 6 },
  title: { flex: 1, marginHorizontal: SPACE.xs },
});
