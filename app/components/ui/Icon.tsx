import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Returns `name` if this version has the glyph. A synced record may come from a newer version. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name) ? (name as IconName) : 'star';
}

/** A decorative glyph. The enclosing control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 24, color = colors.textPrimary }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
});
