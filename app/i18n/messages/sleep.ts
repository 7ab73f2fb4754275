export const en = {
  lastNight: 'Last night',
  addNight: 'Add night',
  asleepIn: 'Asleep in {{duration}}',
  wakingCount_zero: 'slept through',
  wakingCount_one: 'woke once',
  wakingCount_other: 'woke {{count}} times',
  prompt: {
    title: 'How was last night?',
    subtitle: 'Add it to the sleep diary',
  },
  empty: {
    title: 'No nights yet',
    message: 'Add each night in the morning, and you will soon see what helps.',
  },
  quality: {
    '1': 'Very hard',
    '2': 'Hard',
    '3': 'Okay',
    '4': 'Good',
    '5': 'Great',
  },
  form: {
    title: 'Night of {{date}}',
    bedtime: 'Went to bed',
    onset: 'Fell asleep',
    wake: 'Woke up',
    wakings: 'Night wakings',
    quality: 'How was the night?',
    note: 'Note',
    save: 'Save night',
  },
};

export const de: typeof en = {
  lastNight: 'Letzte Nacht',
  addNight: 'Nacht eintragen',
  asleepIn: 'Eingeschlafen nach {{duration}}',
  wakingCount_zero: 'durchgeschlafen',
  wakingCount_one: 'einmal aufgewacht',
  wakingCount_other: '{{count}}-mal aufgewacht',
  prompt: {
    title: 'Wie war die Nacht?',
    subtitle: 'Trag sie ins Schlaftagebuch ein',
  },
  empty: {
    title: 'Noch keine Nächte',
    message: 'Trag morgens die Nacht ein, dann siehst du bald, was hilft.',
  },
  quality: {
    '1': 'Sehr schwierig',
    '2': 'Schwierig',
    '3': 'Okay',
    '4': 'Gut',
    '5': 'Sehr gut',
  },
  form: {
    title: 'Nacht vom {{date}}',
    bedtime: 'Ins Bett',
    onset: 'Eingeschlafen',
    wake: 'Aufgewacht',
    wakings: 'Nachts wach',
    quality: 'Wie war die Nacht?',
    note: 'Notiz',
    save: 'Nacht speichern',
  },
};
