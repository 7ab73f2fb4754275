import type { IconName } from './icons';

/** Icons that a child can read, grouped by theme. Their labels are in the `icons` messages. */
// prettier-ignore
export const PICKER_ICONS = [
  'bathtub', 'shower-head', 'hand-wash', 'tooth', 'toilet', 'hair-dryer',
  'tshirt-crew', 'shoe-sneaker', 'bag-personal', 'glasses', 'pill', 'bottle-tonic',
  'silverware-fork-knife', 'cup-water', 'baby-bottle', 'food-apple', 'cookie', 'ice-cream',
  'book-open-page-variant', 'music', 'headphones', 'palette', 'puzzle', 'toy-brick',
  'teddy-bear', 'heart', 'emoticon-kiss', 'hand-wave', 'hands-pray', 'meditation',
  'bed', 'lamp', 'curtains', 'moon-waning-crescent', 'star', 'weather-sunny',
  'cat', 'dog', 'rabbit', 'paw', 'duck', 'broom',
  'bike', 'soccer', 'swim', 'slide', 'television-classic', 'gift',
] as const satisfies IconName[];

export type PickerIconName = (typeof PICKER_ICONS)[number];
