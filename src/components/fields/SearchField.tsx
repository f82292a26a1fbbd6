import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE, TYPE, usePalette } from '../../context/theme';
import { Icon, IconButton, Row } from '../ui';

interface Props {
  label: string;
  query: string;
  onQuery: (query: string) => void;
}

export function SearchField({ label, query, onQuery }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChangeText={onQuery}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => onQuery('')} />
      )}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  field: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    color: palette.text,
  },
}));
