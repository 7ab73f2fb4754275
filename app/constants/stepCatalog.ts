import type { IconName } from './icons';
import { colors } from './theme';

interface CatalogStep {
  icon: IconName;
  color: string;
  timerMinutes: number | null;
}

/** The built-in steps, in the order of a typical evening. Titles are in `routines.catalog`. */
export const STEP_CATALOG = {
  bath: { icon: 'bathtub', color: colors.accent3, timerMinutes: 10 },
  pyjamas: { icon: 'tshirt-crew', color: colors.accent2, timerMinutes: null },
  brushTeeth: { icon: 'tooth', color: colors.accent1, timerMinutes: 2 },
  toilet: { icon: 'toilet', color: colors.accent3, timerMinutes: null },
  story: { icon: 'book-open-page-variant', color: colors.accent5, timerMinutes: 10 },
  cuddle: { icon: 'teddy-bear', color: colors.accent4, timerMinutes: 3 },
} as const satisfies Record<string, CatalogStep>;

export type CatalogKey = keyof typeof STEP_CATALOG;

export const CATALOG_KEYS = Object.keys(STEP_CATALOG) as CatalogKey[];
