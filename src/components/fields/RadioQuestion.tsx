import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme';
import { Heading } from '../ui';

/** A question in a padded card. Its children are `RadioRow`s, which bring their own padding. */
export function RadioQuestion({
  question,
  children,
}: PropsWithChildren<{ question: string }>): ReactNode {
  return (
    <View>
      <Heading>{question}</Heading>
      <View role="radiogroup" aria-label={question} style={styles.rows}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.md, marginBottom: -SPACE.xs },
});
