export const en = {
  cardTitle: 'Quiz: {{title}}',
  status: {
    open: '{{total}} questions · {{required}} correct to pass',
    pending: 'Quiz passed · waiting to sync',
    passed: 'Quiz passed',
  },
  progress: 'Question {{number}} of {{total}}',
  correct: 'That’s right.',
  wrong: 'Not quite.',
  correctOption: 'Correct answer: {{option}}',
  next: 'Next question',
  showResult: 'See result',
  leave: {
    title: 'Leave the quiz?',
    message: 'Your answers so far won’t be kept. You can start again at any time.',
    confirm: 'Leave',
    cancel: 'Keep going',
  },
  result: {
    score: '{{correctCount}} of {{total}} correct',
    passed: { title: 'You passed', message: 'Well done. Which idea will you try tonight?' },
    failed: {
      title: 'Not this time',
      message: 'You need {{required}} correct answers to pass. Try as often as you like.',
    },
    credited: 'This quiz counts towards your course.',
    creditPending: 'Saved on this phone. It counts towards your course once it has synced.',
  },
};

export const de: typeof en = {
  cardTitle: 'Quiz: {{title}}',
  status: {
    open: '{{total}} Fragen · bestanden ab {{required}} richtigen',
    pending: 'Quiz bestanden · noch nicht übertragen',
    passed: 'Quiz bestanden',
  },
  progress: 'Frage {{number}} von {{total}}',
  correct: 'Richtig.',
  wrong: 'Nicht ganz.',
  correctOption: 'Richtige Antwort: {{option}}',
  next: 'Nächste Frage',
  showResult: 'Ergebnis ansehen',
  leave: {
    title: 'Quiz verlassen?',
    message: 'Deine bisherigen Antworten gehen verloren. Du kannst jederzeit neu anfangen.',
    confirm: 'Verlassen',
    cancel: 'Weitermachen',
  },
  result: {
    score: '{{correctCount}} von {{total}} richtig',
    passed: { title: 'Bestanden', message: 'Gut gemacht. Welche Idee probierst du heute aus?' },
    failed: {
      title: 'Diesmal noch nicht',
      message:
        'Zum Bestehen brauchst du {{required}} richtige Antworten. Versuch es, so oft du magst.',
    },
    credited: 'Dieses Quiz zählt für deinen Kurs.',
    creditPending:
      'Auf diesem Handy gespeichert. Es zählt für deinen Kurs, sobald es übertragen ist.',
  },
};
