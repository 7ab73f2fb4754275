export const en = {
  children: 'Children',
  settings: 'Settings',
  account: 'Account',
  reminders: 'Reminders',
  sleepData: 'Sleep data',
  sleepDataHint: 'Report, export and import',
  plan: {
    basic: { title: 'Moonstep Basic', subtitle: 'See what Pro adds' },
    pro: { title: 'Moonstep Pro', subtitle: 'Active until {{date}}' },
    expired: { title: 'Moonstep Basic', subtitle: 'Pro ended on {{date}}' },
  },
  language: { title: 'Language', device: 'Same as this phone', en: 'English', de: 'Deutsch' },
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    message: 'Your other phones will need the new password to sign in again.',
  },
  partner: {
    link: 'Share with a partner',
    title: 'Share the evenings',
    message: 'One account works on every phone in the family.',
    password: {
      title: 'First, set a password',
      text: 'You sign in with Apple. A password lets your partner in without your Apple Account.',
    },
    install: {
      title: 'Install Moonstep',
      text: 'Get the app on the second phone and tap “I already have an account”.',
    },
    signIn: {
      title: 'Sign in there',
      text: 'Use your password and this e-mail address:',
    },
    share: {
      title: 'That’s it',
      text: 'Routines, nights, stars and Pro appear on both phones. Each phone has its own reminders and language.',
    },
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your family’s data is removed from this phone. It comes back when you sign in again.',
    queuedTitle_one: '1 change isn’t synced yet',
    queuedTitle_other: '{{count}} changes aren’t synced yet',
    queuedMessage:
      'What is only on this phone is lost if you sign out now. Connect to the internet and wait a moment to keep it.',
    discard: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deleteAccount: {
    link: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your children’s profiles, routines, nights, stars, course and certificate are deleted from our server and from every phone.',
    subscription: 'This doesn’t cancel Pro. Please cancel it in your app store.',
    acknowledge: 'I know this can’t be undone',
    confirm: 'Delete everything',
  },
};

export const de: typeof en = {
  children: 'Kinder',
  settings: 'Einstellungen',
  account: 'Konto',
  reminders: 'Erinnerungen',
  sleepData: 'Schlafdaten',
  sleepDataHint: 'Bericht, Export und Import',
  plan: {
    basic: { title: 'Moonstep Basic', subtitle: 'Entdecke, was Pro kann' },
    pro: { title: 'Moonstep Pro', subtitle: 'Aktiv bis {{date}}' },
    expired: { title: 'Moonstep Basic', subtitle: 'Pro endete am {{date}}' },
  },
  language: { title: 'Sprache', device: 'Wie dieses Handy', en: 'English', de: 'Deutsch' },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    current: 'Aktuelles Passwort',
    message: 'Auf euren anderen Handys meldet ihr euch danach mit dem neuen Passwort an.',
  },
  partner: {
    link: 'Gemeinsam nutzen',
    title: 'Teilt euch die Abende',
    message: 'Ein Konto funktioniert auf jedem Handy der Familie.',
    password: {
      title: 'Lege zuerst ein Passwort fest',
      text: 'Du meldest dich mit Apple an. Mit einem Passwort geht es auch ohne deinen Apple Account.',
    },
    install: {
      title: 'Moonstep installieren',
      text: 'Lade die App auf das zweite Handy und tippe auf „Ich habe schon ein Konto“.',
    },
    signIn: {
      title: 'Dort anmelden',
      text: 'Verwende dein Passwort und diese E-Mail-Adresse:',
    },
    share: {
      title: 'Das war’s',
      text: 'Routinen, Nächte, Sterne und Pro erscheinen auf beiden Handys. Erinnerungen und Sprache gelten je Handy.',
    },
  },
  signOut: {
    title: 'Abmelden?',
    message: 'Eure Daten werden von diesem Handy entfernt. Nach der Anmeldung sind sie wieder da.',
    queuedTitle_one: '1 Änderung ist noch nicht gesichert',
    queuedTitle_other: '{{count}} Änderungen sind noch nicht gesichert',
    queuedMessage:
      'Was nur auf diesem Handy liegt, geht beim Abmelden verloren. Verbinde dich mit dem Internet und warte kurz, um es zu behalten.',
    discard: 'Trotzdem abmelden',
    cancel: 'Angemeldet bleiben',
  },
  deleteAccount: {
    link: 'Konto löschen',
    title: 'Konto löschen?',
    message:
      'Kinderprofile, Routinen, Nächte, Sterne, Kurs und Bescheinigung werden vom Server und von jedem Handy gelöscht.',
    subscription: 'Pro ist damit nicht gekündigt. Bitte kündige es im App-Store.',
    acknowledge: 'Ich weiß, das ist endgültig',
    confirm: 'Alles löschen',
  },
};
