/** `key` names the title under `stars.suggestions` in the messages. */
export const TASK_SUGGESTIONS = [
  { key: 'finishedRoutine', icon: 'moon-waning-crescent', starCount: 2 },
  { key: 'pyjamas', icon: 'tshirt-crew', starCount: 1 },
  { key: 'brushedTeeth', icon: 'tooth', starCount: 1 },
  { key: 'stayedInBed', icon: 'bed', starCount: 3 },
] as const;

export const REWARD_SUGGESTIONS = [
  { key: 'extraStory', icon: 'book-open-page-variant', starCount: 5 },
  { key: 'breakfast', icon: 'food-apple', starCount: 10 },
  { key: 'iceCream', icon: 'ice-cream', starCount: 15 },
  { key: 'zoo', icon: 'paw', starCount: 40 },
] as const;

export type StarSuggestion = (typeof TASK_SUGGESTIONS | typeof REWARD_SUGGESTIONS)[number];
