import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, TOUCH_SIZE, usePalette } from '../../context/theme';
import { Icon, IconButton } from '../ui';

interface Props {
  label: string;
  query: string;
  onQuery: (query: string) => void;
}

export function SearchField({ label, query, onQuery }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  return (
    <Searchbar
      ref={input}
      aria-label={label}
      // Paper's "search" would make the input a landmark in a browser.
      role="searchbox"
      placeholder={label}
      placeholderTextColor={palette.muted}
      inputMode="search"
      autoCorrect={false}
      value={query}
      onChangeText={onQuery}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      icon={() => <Icon name="magnify" />}
      searchAccessibilityLabel={t('common.startSearch')}
      onIconPress={() => input.current?.focus()}
      // Paper's own clear button is too small, and takes the focus while it is invisible.
      clearIcon={() => null}
      right={() =>
        query !== '' && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onQuery('')} />
        )
      }
      style={[styles.field, isFocused && styles.focused]}
      inputStyle={styles.input}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  field: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: palette.line },
  focused: { borderColor: palette.primary },
  input: { minHeight: TOUCH_SIZE, color: palette.text },
}));
