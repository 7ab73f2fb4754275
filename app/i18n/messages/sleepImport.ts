const formats = {
  moonstep: 'Moonstep',
  huckleberry: 'Huckleberry',
  babyBuddy: 'Baby Buddy',
  babyConnect: 'Baby Connect',
};

export const en = {
  formats,
  title: 'Import nights',
  teaser: 'From another sleep tracker or a Moonstep export',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file',
  saving: 'Adding the nights',
  intro: {
    title: 'Bring {{name}}’s nights along',
    message: 'Works with exports from Huckleberry, Baby Buddy, Baby Connect and Moonstep.',
    hints: {
      export: 'Export a CSV file in the other app and save it on this phone.',
      preview: 'You see what will be added before anything is saved.',
      keep: 'Nights that are already in the diary stay as they are.',
    },
  },
  questions: {
    child: {
      title: 'Whose nights?',
      message: 'This file holds several children. Choose the one for {{name}}’s diary.',
    },
    dateOrder: {
      title: 'Which date is this?',
      message:
        'Row {{rowNumber}} says “{{value}}”. The file doesn’t show whether the day or the month comes first.',
      dayFirst: 'Day first',
      monthFirst: 'Month first',
    },
  },
  preview: {
    destination: 'new for {{name}}’s diary',
    more_one: 'and 1 more, from {{date}}',
    more_other: 'and {{count}} more, back to {{date}}',
    confirm_one: 'Add 1 night',
    confirm_other: 'Add {{count}} nights',
    skipped: 'Skipped',
    rows_one: 'Row {{rows}}',
    rows_other: 'Rows {{rows}}',
    truncated_one:
      'One night is shortened to fit: the diary holds {{maxLength}} characters of notes and {{maxWakings}} wakings a night.',
    truncated_other:
      '{{count}} nights are shortened to fit: the diary holds {{maxLength}} characters of notes and {{maxWakings}} wakings a night.',
    empty: {
      title: 'Nothing new to add',
      message: 'This file has no new nights for {{name}}’s diary.',
    },
  },
  reasons: {
    alreadyLogged: 'Already in the diary',
    beforeBirth: 'Before your child was born',
    inFuture: 'Still in the future',
    invalidDate: 'Date or time missing or unreadable',
    invalidValue: 'Value missing or not allowed',
    implausibleTimes: 'Times out of order or over 18 hours',
    extraCells: 'More values than columns',
    noEnd: 'No end time',
    duplicate: 'Duplicates',
    nap: 'Naps',
    otherActivity: 'Not sleep, such as feeds',
  },
  done: {
    title_one: '1 night added',
    title_other: '{{count}} nights added',
    message: 'The import into {{name}}’s diary is complete.',
    openDiary: 'Open the diary',
  },
  errorTitle: 'This file can’t be imported',
  errors: {
    tooLarge: 'It is larger than {{megabytes}} MB. Export a shorter period and try again.',
    notUtf8: 'It isn’t UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8”.',
    unreadable: 'It could not be opened. Save it on this phone and try again.',
    emptyFile: 'It is empty. Export it again.',
    noRows: 'It has column names but no entries. Export a period with sleep in it.',
    unknownFormat:
      'Its columns don’t match a CSV export from Huckleberry, Baby Buddy, Baby Connect or Moonstep.',
    missingColumn:
      'It looks like an export from {{app}}, but the column “{{column}}” is missing. Export the sleep entries again.',
    brokenQuotes:
      'Row {{rowNumber}} has a quotation mark without its partner. Correct it or export the file again.',
    mixedDateOrder:
      '“{{dayFirstValue}}” starts with the day, but “{{monthFirstValue}}” with the month. Write all dates the same way.',
  },
};

export const de: typeof en = {
  formats,
  title: 'Nächte importieren',
  teaser: 'Aus anderen Apps oder einem Export',
  chooseFile: 'Datei auswählen',
  chooseAnotherFile: 'Andere Datei auswählen',
  reading: 'Datei wird gelesen',
  saving: 'Nächte werden eingetragen',
  intro: {
    title: 'Bisherige Nächte von {{name}} übernehmen',
    message: 'Das geht mit Exporten aus Huckleberry, Baby Buddy, Baby Connect und Moonstep.',
    hints: {
      export: 'Exportiere in der anderen App eine CSV-Datei und speichere sie auf diesem Handy.',
      preview: 'Du siehst vor dem Speichern, was dazukommt.',
      keep: 'Nächte, die schon im Tagebuch stehen, bleiben unverändert.',
    },
  },
  questions: {
    child: {
      title: 'Wessen Nächte?',
      message: 'Die Datei enthält mehrere Kinder. Wähle das Kind für das Tagebuch von {{name}}.',
    },
    dateOrder: {
      title: 'Welches Datum ist das?',
      message:
        'In Zeile {{rowNumber}} steht „{{value}}“. Die Datei verrät nicht, ob Tag oder Monat zuerst kommt.',
      dayFirst: 'Tag zuerst',
      monthFirst: 'Monat zuerst',
    },
  },
  preview: {
    destination: 'neu für das Tagebuch von {{name}}',
    more_one: 'und 1 weitere vom {{date}}',
    more_other: 'und {{count}} weitere seit dem {{date}}',
    confirm_one: '1 Nacht eintragen',
    confirm_other: '{{count}} Nächte eintragen',
    skipped: 'Übersprungen',
    rows_one: 'Zeile {{rows}}',
    rows_other: 'Zeilen {{rows}}',
    truncated_one:
      'Eine Nacht wird gekürzt: Das Tagebuch fasst pro Nacht {{maxLength}} Zeichen Notiz und {{maxWakings}} Wachphasen.',
    truncated_other:
      '{{count}} Nächte werden gekürzt: Das Tagebuch fasst pro Nacht {{maxLength}} Zeichen Notiz und {{maxWakings}} Wachphasen.',
    empty: {
      title: 'Nichts Neues dabei',
      message: 'Die Datei enthält keine neuen Nächte für das Tagebuch von {{name}}.',
    },
  },
  reasons: {
    alreadyLogged: 'Schon im Tagebuch',
    beforeBirth: 'Vor der Geburt deines Kindes',
    inFuture: 'Noch in der Zukunft',
    invalidDate: 'Datum oder Uhrzeit fehlt oder ist unlesbar',
    invalidValue: 'Wert fehlt oder ist nicht erlaubt',
    implausibleTimes: 'Zeiten vertauscht oder über 18 Stunden',
    extraCells: 'Mehr Werte als Spalten',
    noEnd: 'Ohne Endzeit',
    duplicate: 'Doppelte Einträge',
    nap: 'Tagschlaf',
    otherActivity: 'Kein Schlaf, z. B. Mahlzeiten',
  },
  done: {
    title_one: '1 Nacht eingetragen',
    title_other: '{{count}} Nächte eingetragen',
    message: 'Der Import ins Tagebuch von {{name}} ist fertig.',
    openDiary: 'Tagebuch öffnen',
  },
  errorTitle: 'Diese Datei lässt sich nicht importieren',
  errors: {
    tooLarge: 'Sie ist größer als {{megabytes}} MB. Exportiere einen kürzeren Zeitraum.',
    notUtf8:
      'Sie ist kein UTF-8-Text. Öffne sie in einer Tabellen-App und speichere sie als „CSV UTF-8“.',
    unreadable: 'Sie ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuch es erneut.',
    emptyFile: 'Sie ist leer. Exportiere sie noch einmal.',
    noRows: 'Sie hat Spaltennamen, aber keine Einträge. Exportiere einen Zeitraum mit Schlaf.',
    unknownFormat:
      'Ihre Spalten passen zu keinem CSV-Export aus Huckleberry, Baby Buddy, Baby Connect oder Moonstep.',
    missingColumn:
      'Sie sieht aus wie ein Export aus {{app}}, aber die Spalte „{{column}}“ fehlt. Exportiere die Schlafeinträge noch einmal.',
    brokenQuotes:
      'In Zeile {{rowNumber}} steht ein einzelnes Anführungszeichen. Korrigiere es oder exportiere die Datei noch einmal.',
    mixedDateOrder:
      '„{{dayFirstValue}}“ beginnt mit dem Tag, „{{monthFirstValue}}“ aber mit dem Monat. Schreib alle Datumsangaben gleich.',
  },
};
