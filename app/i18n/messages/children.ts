export const en = {
  name: 'Child’s name',
  birthDate: 'Birth date',
  targetBedtime: 'Target bedtime',
  switcherLabel: '{{name}}, switch child',
  switcherTitle: 'Whose bedtime?',
  onboarding: {
    title: 'Who’s going to bed?',
    message: 'Tell us a little about your child. You can add siblings later.',
    submit: 'Let’s begin',
  },
};

export const de: typeof en = {
  name: 'Name des Kindes',
  birthDate: 'Geburtsdatum',
  targetBedtime: 'Schlafenszeit',
  switcherLabel: '{{name}}, Kind wechseln',
  switcherTitle: 'Um wen geht es?',
  onboarding: {
    title: 'Wer geht ins Bett?',
    message: 'Erzähl uns kurz von deinem Kind. Geschwister kannst du später hinzufügen.',
    submit: 'Los geht’s',
  },
};
