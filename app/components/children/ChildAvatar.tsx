import { IconDisc } from '@/app/components/ui/IconDisc';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';

const AVATARS = [
  { icon: 'rabbit', color: colors.accent4 },
  { icon: 'owl', color: colors.accent3 },
  { icon: 'turtle', color: colors.accent1 },
  { icon: 'cat', color: colors.accent5 },
  { icon: 'penguin', color: colors.accent2 },
] as const;

/** The animal follows the order in which the children were added. An unsaved child is last. */
export function ChildAvatar({ childId, size }: { childId: string; size: number }) {
  const { allChildren } = useSelectedChild();
  const savedIndex = allChildren.findIndex((child) => child.id === childId);
  const index = savedIndex === -1 ? allChildren.length : savedIndex;
  return <IconDisc {...(AVATARS[index % AVATARS.length] ?? AVATARS[0])} size={size} />;
}
