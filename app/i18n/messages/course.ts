export const en = {
  title: 'Sleep course',
  teaser: '7 quizzes, 10 evenings and a certificate of participation',
  quizzes: 'Quizzes {{done}}/{{total}}',
  routines: 'Routines {{done}}/{{total}}',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  waitingToSync: 'waiting to sync',
  status: { completed: 'Completed', expired: 'Expired' },
  heading: { completed: 'Course completed', expired: 'Course expired' },
  explanation: {
    active: 'Finish by {{date}}, {{time}} to earn your certificate.',
    completed: 'Every quiz and every evening. Well done!',
    expired:
      'The 90 days ended on {{date}} before everything was done, so there is no certificate for this course.',
  },
  none: { title: 'You have no course yet', action: 'See the course' },
  next: {
    quizzes_one: 'Pass {{count}} more quiz',
    quizzes_other: 'Pass {{count}} more quizzes',
    quizHint: 'Each topic in Learn has one. Try as often as you like.',
    routines_one: 'Finish {{count}} more routine',
    routines_other: 'Finish {{count}} more routines',
    routineHint: 'One a day counts. Tonight’s is next.',
    countedToday: 'Today’s has counted. The next one counts tomorrow.',
  },
  lateSync: {
    title: 'Did you finish offline?',
    message:
      'Quizzes and routines from before the deadline still count if that phone is online before {{date}}.',
  },
  restart: { title: 'Start a new course', message: 'Another 90 days, with both counters at zero' },
  certificate: {
    request: 'Request certificate',
    resend: 'Resend',
    open: 'Open the PDF',
    fileName: 'Moonstep-certificate.pdf',
    earlierCourse: 'From your earlier course',
    resendsLeft_one: 'You can resend it {{count}} more time.',
    resendsLeft_other: 'You can resend it {{count}} more times.',
    noResendsLeft: 'All resends are used. You can always open the PDF here.',
    ready: {
      title: 'Your certificate is ready',
      message: 'Tell us which name to print, and we’ll send it to you as a PDF.',
    },
    queued: { title: 'Certificate on its way', message: 'For {{name}}, to {{email}}.' },
    delayed: {
      title: 'The e-mail is delayed',
      message: 'We keep trying to send it to {{email}}. You can open the PDF now.',
    },
    sent: {
      title: 'Certificate sent',
      message: 'For {{name}}, to {{email}}. Look in your spam folder too.',
    },
    refused: {
      title: 'The e-mail was refused',
      message: 'It could not be delivered to {{email}}. Resend it to another address.',
    },
  },
  form: {
    request: {
      title: 'Your certificate',
      message: 'We print your name on the certificate and send it to you as a PDF.',
    },
    resend: {
      title: 'Resend the certificate',
      message: 'You can correct the name or the address before it is sent again.',
    },
    name: 'Your full name',
    nameHint: 'As on your insurance card',
    email: 'Send it to',
    submit: 'Send certificate',
  },
  insurer: {
    title: 'For your health insurer',
    certificate: {
      title: 'Fill in the certificate',
      message:
        'It comes by e-mail after the course. Add your date of birth and insurance number, and sign it.',
    },
    invoice: {
      title: 'Find your invoice',
      appStore:
        'It is the receipt that Apple e-mailed you. Or open Settings › your name › Media & Purchases › View Account › Purchase History.',
      googlePlay:
        'It is the receipt that Google Play e-mailed you. Or open the Play Store › your profile › Payments & subscriptions › Budget & history.',
    },
    submit: {
      title: 'Submit both',
      message:
        'Many insurers accept them in their app or on their website. They decide whether they pay, and how much.',
    },
  },
};

export const de: typeof en = {
  title: 'Schlafkurs',
  teaser: '7 Quiz, 10 Abende und eine Bescheinigung',
  quizzes: 'Quiz {{done}}/{{total}}',
  routines: 'Routinen {{done}}/{{total}}',
  daysLeft_one: 'Noch {{count}} Tag',
  daysLeft_other: 'Noch {{count}} Tage',
  waitingToSync: 'wartet auf Abgleich',
  status: { completed: 'Abgeschlossen', expired: 'Abgelaufen' },
  heading: { completed: 'Kurs geschafft', expired: 'Kurs abgelaufen' },
  explanation: {
    active: 'Schließe ihn bis {{date}}, {{time}} ab, um deine Bescheinigung zu bekommen.',
    completed: 'Jedes Quiz und jeder Abend. Gut gemacht!',
    expired:
      'Die 90 Tage endeten am {{date}}, bevor alles geschafft war. Deshalb gibt es für diesen Kurs keine Bescheinigung.',
  },
  none: { title: 'Du hast noch keinen Kurs', action: 'Kurs ansehen' },
  next: {
    quizzes_one: 'Noch {{count}} Quiz bestehen',
    quizzes_other: 'Noch {{count}} Quiz bestehen',
    quizHint: 'Jedes Thema unter Wissen hat eins. Versuch es, so oft du magst.',
    routines_one: 'Noch {{count}} Routine schaffen',
    routines_other: 'Noch {{count}} Routinen schaffen',
    routineHint: 'Eine pro Tag zählt. Heute Abend geht es weiter.',
    countedToday: 'Die von heute ist gezählt. Die nächste zählt morgen.',
  },
  lateSync: {
    title: 'Offline fertig geworden?',
    message:
      'Quiz und Routinen aus der Kurszeit zählen noch, wenn das Handy vor dem {{date}} online ist.',
  },
  restart: {
    title: 'Neuen Kurs beginnen',
    message: 'Wieder 90 Tage, beide Zähler starten bei null',
  },
  certificate: {
    request: 'Bescheinigung anfordern',
    resend: 'Erneut senden',
    open: 'PDF öffnen',
    fileName: 'Moonstep-Teilnahmebescheinigung.pdf',
    earlierCourse: 'Aus deinem früheren Kurs',
    resendsLeft_one: 'Du kannst sie noch {{count}}-mal erneut senden.',
    resendsLeft_other: 'Du kannst sie noch {{count}}-mal erneut senden.',
    noResendsLeft: 'Erneut senden geht nicht mehr. Das PDF kannst du hier jederzeit öffnen.',
    ready: {
      title: 'Deine Bescheinigung ist bereit',
      message: 'Sag uns, welcher Name darauf stehen soll, und wir schicken sie dir als PDF.',
    },
    queued: { title: 'Bescheinigung ist unterwegs', message: 'Für {{name}}, an {{email}}.' },
    delayed: {
      title: 'Die E-Mail verzögert sich',
      message: 'Wir versuchen weiter, sie an {{email}} zu senden. Das PDF kannst du schon öffnen.',
    },
    sent: {
      title: 'Bescheinigung gesendet',
      message: 'Für {{name}}, an {{email}}. Schau auch im Spam-Ordner nach.',
    },
    refused: {
      title: 'Die E-Mail wurde abgelehnt',
      message: 'Sie ließ sich nicht an {{email}} zustellen. Sende sie an eine andere Adresse.',
    },
  },
  form: {
    request: {
      title: 'Deine Bescheinigung',
      message: 'Wir drucken deinen Namen auf die Bescheinigung und schicken sie dir als PDF.',
    },
    resend: {
      title: 'Erneut senden',
      message: 'Du kannst Namen oder Adresse vorher noch korrigieren.',
    },
    name: 'Vor- und Nachname',
    nameHint: 'Wie auf deiner Versichertenkarte',
    email: 'Senden an',
    submit: 'Bescheinigung senden',
  },
  insurer: {
    title: 'Für deine Krankenkasse',
    certificate: {
      title: 'Bescheinigung ausfüllen',
      message:
        'Sie kommt nach dem Kurs per E-Mail. Trage Geburtsdatum und Versichertennummer ein und unterschreibe.',
    },
    invoice: {
      title: 'Rechnung heraussuchen',
      appStore:
        'Das ist der Beleg, den Apple dir gemailt hat. Oder öffne Einstellungen › dein Name › Medien & Käufe › Account anzeigen › Kaufstatistik.',
      googlePlay:
        'Das ist der Beleg, den Google Play dir gemailt hat. Oder öffne Play Store › dein Profil › Zahlungen und Abos › Budget und Verlauf.',
    },
    submit: {
      title: 'Beides einreichen',
      message:
        'Bei vielen Kassen geht das in der App oder auf der Website. Ob und wie viel sie zahlt, entscheidet deine Kasse.',
    },
  },
};
