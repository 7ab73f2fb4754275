import type { TFunction } from 'i18next';

import { toIconName } from '@/app/components/ui/Icon';
import type { IconName } from '@/app/constants/icons';
import { STEP_CATALOG } from '@/app/constants/stepCatalog';
import { getAccentColor } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';
import { isCatalogKey } from '@/app/domain/routines';

export interface StepAppearance {
  title: string;
  icon: IconName;
  color: string;
}

/** A catalog step's title follows the app's language. */
export function getStepAppearance(step: RoutineStep, t: TFunction): StepAppearance {
  if (!isCatalogKey(step.catalogKey)) {
    return { title: step.title, icon: toIconName(step.icon), color: getAccentColor(step.icon) };
  }
  const { icon, color } = STEP_CATALOG[step.catalogKey];
  return { title: t(`routines.catalog.${step.catalogKey}`), icon, color };
}
