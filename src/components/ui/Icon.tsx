import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactNode } from 'react';
import { type Tone, usePalette } from '../../context/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'muted' }: Props): ReactNode {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[tone]} />;
});
