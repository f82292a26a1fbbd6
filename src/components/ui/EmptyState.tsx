import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE } from '../../context/theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={44} tone="primary" />
      </View>
      <Heading variant="title" centred>
        {title}
      </Heading>
      <Text tone="muted" centred style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.md,
  },
  emblem: {
    alignSelf: 'center',
    padding: SPACE.xl,
    borderRadius: 48,
    backgroundColor: palette.primaryFill,
  },
  message: { marginBottom: SPACE.md },
}));
