export const en = {
  name: 'Child’s name',
  birthDate: 'Birth date',
  targetBedtime: 'Target bedtime',
  switcherLabel: '{{name}}, switch child',
  switcherTitle: 'Whose bedtime?',
  add: 'Add a child',
  editTitle: 'Edit profile',
  summary: '{{age}} · bed at {{bedtime}}',
  age: {
    months_zero: 'Newborn',
    months_one: '1 month',
    months_other: '{{count}} months',
    years_one: '1 year',
    years_other: '{{count}} years',
  },
  planEnds: {
    title: 'This ends the bedtime plan',
    message: 'The plan moves bedtime step by step. A time that you set yourself takes its place.',
  },
  delete: {
    button: 'Delete this profile',
    title: 'Delete {{name}}’s profile?',
    message:
      'All of this child’s routines, nights and stars are deleted too, on every phone. This can’t be undone.',
  },
  onboarding: {
    progress: 'Step {{number}} of {{total}}',
    next: 'Continue',
    submit: 'Let’s begin',
    name: {
      title: 'Who’s going to bed?',
      message: 'A first name or a nickname is plenty. You can add siblings later.',
    },
    birthDate: {
      title: 'When was {{name}} born?',
      message: 'Sleep needs change with age, so our tips do too.',
    },
    targetBedtime: {
      title: 'When should {{name}} be in bed?',
      message: 'We work out when the routine needs to start. You can change this any time.',
    },
  },
};

export const de: typeof en = {
  name: 'Name des Kindes',
  birthDate: 'Geboren',
  targetBedtime: 'Schlafenszeit',
  switcherLabel: '{{name}}, Kind wechseln',
  switcherTitle: 'Um wen geht es?',
  add: 'Kind hinzufügen',
  editTitle: 'Profil bearbeiten',
  summary: '{{age}} · Bett um {{bedtime}}',
  age: {
    months_zero: 'Neugeboren',
    months_one: '1 Monat',
    months_other: '{{count}} Monate',
    years_one: '1 Jahr',
    years_other: '{{count}} Jahre',
  },
  planEnds: {
    title: 'Damit endet der Schlafenszeit-Plan',
    message: 'Der Plan verschiebt die Zeit schrittweise. Eine selbst gewählte Zeit ersetzt ihn.',
  },
  delete: {
    button: 'Dieses Profil löschen',
    title: 'Profil von {{name}} löschen?',
    message:
      'Alle Routinen, Nächte und Sterne dieses Kindes werden mitgelöscht, auf jedem Handy. Das lässt sich nicht rückgängig machen.',
  },
  onboarding: {
    progress: 'Schritt {{number}} von {{total}}',
    next: 'Weiter',
    submit: 'Los geht’s',
    name: {
      title: 'Wer geht ins Bett?',
      message: 'Vorname oder Spitzname genügt. Geschwister kannst du später hinzufügen.',
    },
    birthDate: {
      title: 'Wann ist {{name}} geboren?',
      message: 'Der Schlafbedarf ändert sich mit dem Alter, und unsere Tipps auch.',
    },
    targetBedtime: {
      title: 'Wann soll {{name}} im Bett sein?',
      message: 'Wir rechnen aus, wann die Routine beginnt. Du kannst die Zeit jederzeit ändern.',
    },
  },
};
