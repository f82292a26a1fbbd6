import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { type Tone, usePalette } from '../../context/theme';

/** The platform's own. In a browser, Paper's renders again for every frame that it turns. */
export function Spinner({
  tone = 'primary',
  ...props
}: ActivityIndicatorProps & { tone?: Tone }): ReactNode {
  return <ActivityIndicator color={usePalette()[tone]} {...props} />;
}
