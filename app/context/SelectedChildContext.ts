import type { Child } from '@/app/domain/records';

import { createRequiredContext } from './createRequiredContext';

export interface ChildSelection {
  child: Child;
  /** All of the account's children, oldest record first. */
  allChildren: Child[];
  selectChild: (childId: string) => void;
}

export const [SelectedChildContext, useSelectedChild] =
  createRequiredContext<ChildSelection>('SelectedChildContext');
