export const en = {
  privacy: {
    link: 'Privacy',
    title: 'Your privacy',
    lead: 'No ads, no tracking, and nothing is sold.',
    account: {
      title: 'Your account',
      text: 'Our server stores your e-mail address, a hash of your password and the date of each sign-in that is still valid. If you use Apple, it also stores the identifier that Apple gives us and a token that lets us end the link.',
    },
    family: {
      title: 'Your family’s records',
      text: 'Each child’s name, birth date and bedtime, routines and their runs, nights with your notes, and stars are stored on this phone and on our server, so that your other phones get them too.',
    },
    purchases: {
      title: 'Purchases and the course',
      text: 'We store what you bought and when, your time zone, your quiz answers and course progress, and your certificate with the name and e-mail address that you give for it. Payment details stay with your app store.',
    },
    recipients: {
      title: 'Who else sees something',
      text: 'The companies that host our server and deliver our e-mails handle data for us. Apple or Google confirms your purchases. Reminders are made on your phone. To stop password guessing, we briefly keep a hash of your network address and of the e-mail address entered.',
    },
    control: {
      title: 'Export and deletion',
      text: 'You can export your records in Profile. Deleting your account removes all of the above from the server and from this phone, and from your other phones when they next connect. Only an anonymous hash of each purchase stays, so that it can’t be used twice, and server backups until they are replaced.',
    },
  },
  terms: {
    link: 'Terms',
    title: 'Terms of use',
    lead: 'What you can expect from Moonstep.',
    purpose: {
      title: 'Guidance, not medical advice',
      text: 'Moonstep gives general information about children’s sleep. It doesn’t diagnose or treat anything. If you are worried about your child’s sleep, breathing or health, talk to your paediatrician.',
    },
    account: {
      title: 'Your account',
      text: 'An account is for an adult and their family. Anyone who knows your password can see and change your records, so share it only with people you trust. What you enter stays yours.',
    },
    subscription: {
      title: 'Moonstep Pro',
      text: 'Pro is billed by your app store and renews until you cancel it there. Deleting your account does not cancel it. When Pro ends, your records stay readable.',
    },
    course: {
      title: 'The course',
      text: 'The course is one payment and includes Pro for 90 days. The certificate needs 7 passed quizzes and 10 routines, on different days, within that time. Whether any cost is paid back is your insurer’s decision.',
    },
    ending: {
      title: 'Leaving',
      text: 'You can delete your account in Profile at any time. Refunds follow your app store’s rules. Your rights as a consumer are not affected.',
    },
  },
};

export const de: typeof en = {
  privacy: {
    link: 'Datenschutz',
    title: 'Deine Daten',
    lead: 'Keine Werbung, kein Tracking, kein Verkauf.',
    account: {
      title: 'Dein Konto',
      text: 'Unser Server speichert deine E-Mail-Adresse, einen Hash deines Passworts und das Datum jeder noch gültigen Anmeldung. Wenn du Apple nutzt, speichert er außerdem die Kennung, die Apple uns gibt, und ein Token, mit dem wir die Verknüpfung beenden können.',
    },
    family: {
      title: 'Eure Einträge',
      text: 'Name, Geburtsdatum und Schlafenszeit jedes Kindes, Routinen und ihre Durchläufe, Nächte mit deinen Notizen und Sterne liegen auf diesem Handy und auf unserem Server, damit auch eure anderen Handys sie bekommen.',
    },
    purchases: {
      title: 'Käufe und Kurs',
      text: 'Wir speichern, was du wann gekauft hast, deine Zeitzone, deine Quizantworten, deinen Kursfortschritt und deine Bescheinigung mit dem Namen und der E-Mail-Adresse, die du dafür angibst. Zahlungsdaten bleiben bei deinem App-Store.',
    },
    recipients: {
      title: 'Wer noch etwas sieht',
      text: 'Die Firmen, die unseren Server betreiben und unsere E-Mails zustellen, verarbeiten Daten für uns. Apple oder Google bestätigt deine Käufe. Erinnerungen entstehen auf deinem Handy. Damit niemand Passwörter durchprobiert, speichern wir kurz einen Hash deiner Netzwerkadresse und der eingegebenen E-Mail-Adresse.',
    },
    control: {
      title: 'Export und Löschung',
      text: 'Im Profil kannst du deine Einträge exportieren. Löschst du dein Konto, verschwindet all das vom Server und von diesem Handy, und von euren anderen Handys bei der nächsten Verbindung. Es bleiben nur ein anonymer Hash jedes Kaufs, damit er nicht zweimal gilt, und Server-Sicherungen, bis sie ersetzt werden.',
    },
  },
  terms: {
    link: 'Bedingungen',
    title: 'Bedingungen',
    lead: 'Was du von Moonstep erwarten kannst.',
    purpose: {
      title: 'Orientierung, kein ärztlicher Rat',
      text: 'Moonstep informiert allgemein über Kinderschlaf. Die App stellt keine Diagnose und behandelt nichts. Wenn dir Schlaf, Atmung oder Gesundheit deines Kindes Sorgen machen, wende dich an eure Kinderarztpraxis.',
    },
    account: {
      title: 'Dein Konto',
      text: 'Ein Konto ist für eine erwachsene Person und ihre Familie. Wer dein Passwort kennt, kann eure Einträge sehen und ändern. Teile es also nur mit Menschen, denen du vertraust. Was du einträgst, bleibt deins.',
    },
    subscription: {
      title: 'Moonstep Pro',
      text: 'Pro wird über deinen App-Store abgerechnet und verlängert sich, bis du es dort kündigst. Das Löschen des Kontos ist keine Kündigung. Endet Pro, bleiben deine Einträge lesbar.',
    },
    course: {
      title: 'Der Kurs',
      text: 'Der Kurs wird einmal bezahlt und enthält Pro für 90 Tage. Für die Bescheinigung brauchst du in dieser Zeit 7 bestandene Quizze und 10 Routinen an verschiedenen Tagen. Ob Kosten übernommen werden, entscheidet deine Krankenkasse.',
    },
    ending: {
      title: 'Aufhören',
      text: 'Du kannst dein Konto jederzeit im Profil löschen. Für Rückzahlungen gelten die Regeln deines App-Stores. Deine Verbraucherrechte bleiben unberührt.',
    },
  },
};
