export const en = {
  elapsedMinutes: '{{elapsed}} of {{total}} min',
  doneCount: '{{done}} of {{total}} done',
  previousStep: 'Back one step',
  enableSpeech: 'Say the steps aloud',
  disableSpeech: 'Stop saying the steps aloud',
  stepTimer: 'Timer for {{title}}',
  wellDone: 'Well done, {{name}}!',
  timeToDream_one: 'All done. Time to dream.',
  timeToDream_other: 'All {{count}} steps. Time to dream.',
  goodNight: 'Good night',
  finishedAt: 'Finished at {{time}}',
  playMode: {
    title: 'Play mode',
    subtitle: 'Big pictures, step by step',
  },
  exit: {
    title: 'End the routine early?',
    message: 'It is saved as stopped early and doesn’t count as a finished routine.',
    confirm: 'End routine',
    cancel: 'Keep going',
  },
  stale: {
    title: 'Did you finish the routine?',
    message: 'You started “{{name}}” on {{date}} at {{time}} and ticked off {{done}} of {{total}}.',
    finished: 'Yes, we finished',
    stopped: 'No, we stopped early',
  },
  board: {
    button: 'Done with the board',
    title: 'Finished without the phone?',
    message:
      '“{{name}}” is saved as finished for this evening, just as if you had ticked off every step here.',
    confirm: 'Save as finished',
  },
  missing: {
    title: 'No routine is running',
    message: 'Go back to start tonight’s routine.',
  },
  history: {
    title: 'Past evenings',
    completed: 'Finished',
    aborted_one: 'Stopped after {{count}} step',
    aborted_other: 'Stopped after {{count}} steps',
    countsForCourse: 'Counts for the course',
    deletedRoutine: 'Deleted routine',
    emptyTitle: 'No evenings yet',
    emptyMessage: 'Start a routine with {{name}} tonight, and it will appear here.',
  },
};

export const de: typeof en = {
  elapsedMinutes: '{{elapsed}} von {{total}} Min.',
  doneCount: '{{done}} von {{total}} geschafft',
  previousStep: 'Einen Schritt zurück',
  enableSpeech: 'Schritte vorlesen',
  disableSpeech: 'Schritte nicht mehr vorlesen',
  stepTimer: 'Timer für {{title}}',
  wellDone: 'Gut gemacht, {{name}}!',
  timeToDream_one: 'Geschafft. Zeit zum Träumen.',
  timeToDream_other: 'Alle {{count}} Schritte. Zeit zum Träumen.',
  goodNight: 'Gute Nacht',
  finishedAt: 'Geschafft um {{time}}',
  playMode: {
    title: 'Spielmodus',
    subtitle: 'Ein großes Bild für jeden Schritt',
  },
  exit: {
    title: 'Routine vorzeitig beenden?',
    message: 'Sie wird als abgebrochen gespeichert und zählt nicht als geschafft.',
    confirm: 'Routine beenden',
    cancel: 'Weitermachen',
  },
  stale: {
    title: 'Habt ihr die Routine geschafft?',
    message:
      'Ihr habt „{{name}}“ am {{date}} um {{time}} begonnen und {{done}} von {{total}} abgehakt.',
    finished: 'Ja, geschafft',
    stopped: 'Nein, abgebrochen',
  },
  board: {
    button: 'Mit dem Plan erledigt',
    title: 'Ohne Handy geschafft?',
    message:
      '„{{name}}“ wird für heute Abend als geschafft gespeichert, als hättet ihr hier jeden Schritt abgehakt.',
    confirm: 'Als geschafft speichern',
  },
  missing: {
    title: 'Gerade läuft keine Routine',
    message: 'Geh zurück, um die Routine für heute Abend zu starten.',
  },
  history: {
    title: 'Bisherige Abende',
    completed: 'Geschafft',
    aborted_one: 'Nach {{count}} Schritt beendet',
    aborted_other: 'Nach {{count}} Schritten beendet',
    countsForCourse: 'Zählt für den Kurs',
    deletedRoutine: 'Gelöschte Routine',
    emptyTitle: 'Noch keine Abende',
    emptyMessage: 'Starte heute Abend eine Routine mit {{name}}, dann erscheint sie hier.',
  },
};
