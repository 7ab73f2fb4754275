export const en = {
  tagline: 'Calmer evenings, one step at a time',
  createAccount: 'Create an account',
  haveAccount: 'I already have an account',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  signOut: 'Sign out',
  signIn: {
    title: 'Welcome back',
    message: 'Your routines and nights are waiting.',
    submit: 'Sign in',
  },
  signUp: {
    title: 'Create your account',
    message: 'It keeps your routines and nights safe, on every phone in the family.',
    submit: 'Create account',
  },
};

export const de: typeof en = {
  tagline: 'Ruhigere Abende, Schritt für Schritt',
  createAccount: 'Konto erstellen',
  haveAccount: 'Ich habe schon ein Konto',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Mindestens 8 Zeichen',
  signOut: 'Abmelden',
  signIn: {
    title: 'Willkommen zurück',
    message: 'Deine Routinen und Nächte warten schon.',
    submit: 'Anmelden',
  },
  signUp: {
    title: 'Erstelle dein Konto',
    message: 'So sind Routinen und Nächte gesichert, auf jedem Handy der Familie.',
    submit: 'Konto anlegen',
  },
};
