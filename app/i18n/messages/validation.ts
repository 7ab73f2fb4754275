export const en = {
  unknown: 'Please check this entry.',
  required: 'Please fill this in.',
  tooLong: 'That is too long. Please shorten it.',
  email: 'Enter an e-mail address, like name@example.com.',
  password_too_short: 'Use at least 8 characters.',
  password_too_common: 'That password is too easy to guess.',
  password_entirely_numeric: 'Use more than just digits.',
  password_too_similar: 'That password is too close to your e-mail address.',
  childAge: 'Moonstep is for children from 0 to 12 years.',
  noSteps: 'Add at least one step.',
  onsetBeforeBedtime: 'Falling asleep can’t be before bedtime.',
  wakeBeforeOnset: 'Waking up can’t be before falling asleep.',
  wakeInFuture: 'That wake time is still in the future.',
  unprintable_name: 'Some characters can’t be printed. Spell your name as on your insurance card.',
};

export const de: typeof en = {
  unknown: 'Bitte prüfe diese Eingabe.',
  required: 'Bitte fülle das aus.',
  tooLong: 'Das ist zu lang. Bitte kürze es.',
  email: 'Gib eine E-Mail-Adresse ein, z. B. name@example.com.',
  password_too_short: 'Verwende mindestens 8 Zeichen.',
  password_too_common: 'Dieses Passwort ist zu leicht zu erraten.',
  password_entirely_numeric: 'Verwende nicht nur Ziffern.',
  password_too_similar: 'Dieses Passwort ähnelt deiner E-Mail-Adresse zu sehr.',
  childAge: 'Moonstep ist für Kinder von 0 bis 12 Jahren.',
  noSteps: 'Füge mindestens einen Schritt hinzu.',
  onsetBeforeBedtime: 'Das Einschlafen kann nicht vor dem Zubettgehen liegen.',
  wakeBeforeOnset: 'Das Aufwachen kann nicht vor dem Einschlafen liegen.',
  wakeInFuture: 'Diese Aufwachzeit liegt noch in der Zukunft.',
  unprintable_name:
    'Einige Zeichen sind nicht druckbar. Schreib deinen Namen wie auf deiner Versichertenkarte.',
};
