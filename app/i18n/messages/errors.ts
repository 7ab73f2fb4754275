export const en = {
  unknown: 'That didn’t work. Please try again.',
  network: 'Moonstep can’t be reached. Check your connection and try again.',
  invalid: 'Some of the details were not valid.',
  invalid_credentials: 'The e-mail address or password is not right.',
  email_taken: 'This address already has an account. Sign in instead.',
  not_found: 'It refers to something that no longer exists.',
  quiz_not_found: 'A quiz result could not be counted. Please take the quiz again.',
  invalid_answers: 'The answers did not match the quiz. Please take it again.',
  child_not_found: 'That child’s profile was deleted on another device.',
  not_enough_stars: 'Not enough stars: they were already spent on another device.',
};

export const de: typeof en = {
  unknown: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
  network: 'Moonstep ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  invalid: 'Einige Angaben waren ungültig.',
  invalid_credentials: 'E-Mail-Adresse oder Passwort stimmen nicht.',
  email_taken: 'Für diese Adresse gibt es schon ein Konto. Melde dich stattdessen an.',
  not_found: 'Die Änderung bezieht sich auf etwas, das es nicht mehr gibt.',
  quiz_not_found: 'Ein Quizergebnis konnte nicht gewertet werden. Bitte mach das Quiz noch einmal.',
  invalid_answers: 'Die Antworten passten nicht zum Quiz. Bitte mach es noch einmal.',
  child_not_found: 'Das Profil dieses Kindes wurde auf einem anderen Gerät gelöscht.',
  not_enough_stars: 'Nicht genug Sterne: Sie wurden schon auf einem anderen Gerät eingelöst.',
};
