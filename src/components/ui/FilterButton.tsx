import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Icon } from './Icon';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FilterOption<T> {
  value: T;
  label: string;
  detail?: string;
}

interface Props<T> {
  /** What is being chosen. It titles the sheet, and the button shows only the choice. */
  label: string;
  options: readonly FilterOption<T>[];
  value: T;
  onChange: (value: T) => void;
  /** A shorter text for the button than the choice. */
  text?: string;
  kind?: 'outlined' | 'quiet' | 'heading';
  /** The choice hides something, which its colour then shows. */
  isActive?: boolean;
  /** Takes a share of the free room in a row. */
  grow?: boolean;
}

/** Shows the current choice, and opens the others in a sheet. */
export function FilterButton<T extends string | number | null>({
  label,
  options,
  value,
  onChange,
  text,
  kind = 'outlined',
  isActive,
  grow,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? t('fields.choose');
  const tone = isActive || kind === 'quiet' ? 'primary' : 'text';

  function choose(next: T): void {
    setOpen(false);
    if (next !== value) onChange(next);
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelled', { label, value: chosen })}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={[styles.button, styles[kind], grow && styles.grow]}
      >
        <Text variant={kind === 'heading' ? 'heading' : 'strong'} tone={tone} numberOfLines={2}>
          {text ?? chosen}
        </Text>
        <Icon name="menu-down" tone={tone} />
      </Touchable>
      {isOpen && (
        <Sheet label={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={String(option.value)}
                title={option.label}
                detail={option.detail}
                isChecked={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: RADIUS.md,
  },
  grow: { flexGrow: 1 },
  outlined: {
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  quiet: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
  heading: { borderRadius: RADIUS.sm },
}));
