export const en = {
  topics: {
    'how-children-sleep': {
      title: 'How children sleep',
      lead: 'How much they need, what makes them tired and what happens at night.',
    },
    'bedtime-routines': {
      title: 'Bedtime routines',
      lead: 'A few familiar steps that lead gently from play to bed.',
    },
    'room-and-daytime': {
      title: 'Room and daytime',
      lead: 'How the bedroom, naps, light and screens shape the night.',
    },
    'falling-asleep': {
      title: 'Falling asleep',
      lead: 'Gentle ways through long evenings and endless encores.',
    },
    'night-wakings': {
      title: 'Night wakings',
      lead: 'What is normal, what helps at night and what to do about early starts.',
    },
    'fears-and-nightmares': {
      title: 'Fears and nightmares',
      lead: 'Monsters, bad dreams and night terrors, and the comfort that each needs.',
    },
    'keeping-it-up': {
      title: 'Keeping it up and getting help',
      lead: 'Getting over setbacks, seeing progress and knowing when to ask.',
    },
  },
  articleCount_one: '{{count}} article',
  articleCount_other: '{{count}} articles',
  quizCount_one: '{{count}} quiz',
  quizCount_other: '{{count}} quizzes',
  readProgress: '{{readCount}} of {{total}} read',
  readingTime: '{{minutes}} min read',
  read: 'Read · {{minutes}} min',
  readNext: 'Read next',
  emptyTopic: 'There are no articles on this topic at the moment.',
  expired: 'You can still read your articles. Quizzes and new articles need Pro.',
  linkFailed: 'That link could not be opened.',
  disclaimer: 'This is general information. It does not replace advice from your paediatrician.',
  missing: {
    locked: {
      title: 'Understand your child’s sleep',
      message: 'Short, clear articles, each with something to try tonight.',
    },
    downloading: {
      title: 'Getting your articles',
      message: 'After this, you can read them without a connection.',
    },
    failed: {
      title: 'Connect to continue',
      message: 'The articles could not be downloaded. Once they are here, they work offline too.',
    },
    finished: {
      title: 'No longer available',
      message: 'This has been taken out of the library. You’ll find everything else under Learn.',
    },
  },
  search: {
    title: 'Search articles',
    label: 'What are you looking for?',
    hint: 'For example “nap”, “nightmare” or “snoring”',
    clear: 'Clear search',
    resultCount_one: '{{count}} article found',
    resultCount_other: '{{count}} articles found',
    empty: {
      title: 'Nothing matches that',
      message: 'Try a single word, or just the start of one.',
    },
  },
};

export const de: typeof en = {
  topics: {
    'how-children-sleep': {
      title: 'Wie Kinder schlafen',
      lead: 'Wie viel sie brauchen, was sie müde macht und was nachts passiert.',
    },
    'bedtime-routines': {
      title: 'Abendroutinen',
      lead: 'Ein paar vertraute Schritte, die sanft vom Spielen ins Bett führen.',
    },
    'room-and-daytime': {
      title: 'Zimmer und Tag',
      lead: 'Wie Schlafplatz, Mittagsschlaf, Licht und Bildschirme die Nacht prägen.',
    },
    'falling-asleep': {
      title: 'Einschlafen',
      lead: 'Sanfte Wege durch lange Abende und endlose Zugaben.',
    },
    'night-wakings': {
      title: 'Nachts aufwachen',
      lead: 'Was normal ist, was nachts hilft und was du bei sehr frühen Morgen tun kannst.',
    },
    'fears-and-nightmares': {
      title: 'Ängste und Albträume',
      lead: 'Monster, böse Träume und Nachtschreck, und welcher Trost jeweils passt.',
    },
    'keeping-it-up': {
      title: 'Dranbleiben und Hilfe holen',
      lead: 'Rückschläge überstehen, Fortschritte sehen und wissen, wann ihr Rat braucht.',
    },
  },
  articleCount_one: '{{count}} Artikel',
  articleCount_other: '{{count}} Artikel',
  quizCount_one: '{{count}} Quiz',
  quizCount_other: '{{count}} Quizze',
  readProgress: '{{readCount}} von {{total}} gelesen',
  readingTime: '{{minutes}} Min. Lesezeit',
  read: 'Gelesen · {{minutes}} Min.',
  readNext: 'Weiterlesen',
  emptyTopic: 'Zu diesem Thema gibt es gerade keine Artikel.',
  expired: 'Deine Artikel kannst du weiter lesen. Für Quizze und neue Artikel brauchst du Pro.',
  linkFailed: 'Der Link ließ sich nicht öffnen.',
  disclaimer: 'Dies sind allgemeine Informationen. Sie ersetzen keinen kinderärztlichen Rat.',
  missing: {
    locked: {
      title: 'Versteh den Schlaf deines Kindes',
      message: 'Kurze, klare Artikel, jeder mit einer Idee für heute Abend.',
    },
    downloading: {
      title: 'Deine Artikel werden geladen',
      message: 'Danach kannst du sie auch ohne Verbindung lesen.',
    },
    failed: {
      title: 'Verbinde dich, um fortzufahren',
      message:
        'Die Artikel konnten nicht geladen werden. Sobald sie da sind, geht es auch offline.',
    },
    finished: {
      title: 'Nicht mehr verfügbar',
      message: 'Dieser Inhalt wurde zurückgezogen. Alles andere findest du unter „Wissen“.',
    },
  },
  search: {
    title: 'Artikel suchen',
    label: 'Wonach suchst du?',
    hint: 'Zum Beispiel „Mittagsschlaf“, „Albtraum“ oder „Schnarchen“',
    clear: 'Suche leeren',
    resultCount_one: '{{count}} Artikel gefunden',
    resultCount_other: '{{count}} Artikel gefunden',
    empty: {
      title: 'Dazu passt nichts',
      message: 'Versuch es mit einem einzelnen Wort oder nur mit dem Wortanfang.',
    },
  },
};
