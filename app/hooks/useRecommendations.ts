import { useMemo } from 'react';

import {
  listRecommendations,
  type Recommendation,
} from '@/app/domain/recommendations/recommendations';
import type { Child } from '@/app/domain/records';

import { useNow } from './useNow';
import { useSleepHistory } from './useSleepEntries';

/** Returns the child's recommendations, highest priority first, or undefined while they load. */
export function useRecommendations(child: Child): Recommendation[] | undefined {
  const now = useNow();
  const history = useSleepHistory(child.id);
  return useMemo(() => history && listRecommendations(child, history, now), [child, history, now]);
}
