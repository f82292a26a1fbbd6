import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shows that the row leads to another screen. */
  leadsOn?: boolean;
}

/** Its children stand at the end of the row. */
export const ListRow = memo(function ListRow({
  title,
  detail,
  icon,
  leadsOn,
  children,
  ...props
}: Props): ReactNode {
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <Icon name={icon} size={24} tone={props['aria-checked'] ? 'primary' : 'muted'} />}
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      {children}
      {leadsOn && <Icon name="chevron-right" />}
    </Touchable>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
});
