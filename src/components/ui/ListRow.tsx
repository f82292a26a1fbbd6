import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { RADIUS, SPACE } from '../../context/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { type TouchableProps, useControl } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  detail?: string;
  /** Stands beside the detail, or under it where the two are too long for one line. */
  badge?: ReactNode;
  icon?: IconName;
  /** Shows that the row leads to another screen. */
  leadsOn?: boolean;
}

/** Its children stand at the end of the row. */
export const ListRow = memo(function ListRow({
  title,
  detail,
  badge,
  icon,
  leadsOn,
  children,
  ...props
}: Props): ReactNode {
  const caption = detail !== undefined && <Caption>{detail}</Caption>;
  return (
    <List.Item
      borderless
      title={() => <Text variant="strong">{title}</Text>}
      description={() =>
        badge ? (
          <Row wrap spread gap="xs">
            {caption}
            {badge}
          </Row>
        ) : (
          caption
        )
      }
      left={() =>
        icon && <Icon name={icon} size={24} tone={props['aria-checked'] ? 'primary' : 'muted'} />
      }
      right={() => (
        <>
          {children}
          {leadsOn && <Icon name="chevron-right" />}
        </>
      )}
      containerStyle={styles.parts}
      contentStyle={styles.texts}
      {...useControl(props, styles.row)}
    />
  );
});

export function RadioRow({ isChecked, ...props }: Props & { isChecked: boolean }): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      icon={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      {...props}
    />
  );
}

export function CheckRow({ isChecked, ...props }: Props & { isChecked: boolean }): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 56,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  parts: { alignItems: 'center', gap: SPACE.md, marginVertical: 0 },
  texts: { flexBasis: 0, paddingLeft: 0 },
});
