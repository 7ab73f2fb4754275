export const en = {
  rejectedTitle_one: 'A change was not saved',
  rejectedTitle_other: '{{count}} changes were not saved',
  dismiss: 'Got it',
  status: { synced: 'Synced', queued: 'Saved on this phone', offline: 'Offline · nothing to send' },
  firstPull: {
    title: 'Getting things ready',
    message: 'Bringing your family’s routines and nights to this phone.',
  },
  firstPullFailed: {
    title: 'Connect to continue',
    message: 'Moonstep needs a connection once to load your account. After that it works offline.',
  },
};

export const de: typeof en = {
  rejectedTitle_one: 'Eine Änderung wurde nicht gespeichert',
  rejectedTitle_other: '{{count}} Änderungen wurden nicht gespeichert',
  dismiss: 'Verstanden',
  status: {
    synced: 'Synchronisiert',
    queued: 'Auf diesem Handy gespeichert',
    offline: 'Offline · nichts zu senden',
  },
  firstPull: {
    title: 'Gleich geht es los',
    message: 'Wir holen eure Routinen und Nächte auf dieses Handy.',
  },
  firstPullFailed: {
    title: 'Verbinde dich, um fortzufahren',
    message:
      'Moonstep braucht einmal eine Verbindung, um dein Konto zu laden. Danach geht es auch offline.',
  },
};
