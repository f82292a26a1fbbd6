import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TouchableProps } from './Touchable';

/** The browser's own, which `web/page.css` dims. A `Pressable` renders again as a finger lands and lifts. */
export function PlainButton({ disabled, onPress, ...props }: TouchableProps): ReactNode {
  const browserOnly = { onClick: onPress, dataSet: { plainButton: true } };
  return <View role="button" aria-disabled={disabled} {...browserOnly} {...props} />;
}
