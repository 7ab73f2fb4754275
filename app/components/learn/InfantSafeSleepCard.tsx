import type { Child } from '@/app/domain/records';
import { isInfant } from '@/app/domain/safeSleep';
import { useNow } from '@/app/hooks/useNow';

import { SafeSleepCard } from './SafeSleepCard';

/** Renders nothing from the child's first birthday on. */
export function InfantSafeSleepCard({ child }: { child: Child }) {
  return isInfant(child.birthDate, useNow()) ? <SafeSleepCard /> : null;
}
