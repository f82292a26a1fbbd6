import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { makeStyles } from '../../context/theme';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

/** Lies unseen over a field, so that a tap opens the platform's own list. */
export function PickerCover<T extends string | number>(props: OptionPickerProps<T>): ReactNode {
  return <OptionPicker {...props} style={useStyles().cover} />;
}

const useStyles = makeStyles((palette) => ({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is wholly transparent.
    opacity: Platform.OS === 'android' ? 0.004 : 0,
    // Safari zooms in on a smaller one.
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.card,
  },
}));
