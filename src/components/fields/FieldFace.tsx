import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { Caption, Column, Icon, Row, Text, Touchable } from '../ui';

interface Props extends PropsWithChildren {
  label: string;
  valueText: string | undefined;
  /** Without it, the child lies over the face, takes the tap and carries the name. */
  onPress?: () => void;
}

/** How a field that opens a list looks. */
export function FieldFace({ label, valueText, onPress, children }: Props): ReactNode {
  const { t } = useLocale();
  const value = valueText ?? t('fields.choose');
  return (
    <Row fill gap="none">
      <Column aria-hidden fill gap="none" style={styles.text}>
        <Caption>{label}</Caption>
        <Text variant="input" tone={valueText === undefined ? 'muted' : 'text'} numberOfLines={1}>
          {value}
        </Text>
      </Column>
      <Row style={styles.arrow}>
        <Icon name="menu-down" />
      </Row>
      {onPress ? (
        <Touchable
          aria-label={t('common.labelled', { label, value })}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: SPACE.md, paddingVertical: 6 },
  arrow: { paddingRight: SPACE.sm },
});
