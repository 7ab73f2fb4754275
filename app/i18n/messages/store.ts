export const en = {
  title: 'Moonstep Pro',
  perks: {
    play: 'Play mode and your own steps',
    analysis: 'Sleep analysis and coaching',
    stars: 'Star plan and printable board',
    articles: 'All articles, offline too',
  },
  loading: 'Loading prices…',
  choosePlan: 'Choose a plan',
  continue: 'Continue',
  backToPlans: 'Back to the plans',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  connectToContinue: 'Connect to continue',
  unreachable: 'The prices could not be loaded. Check your connection and try again.',
  unconfirmed:
    'Your purchase is saved on this phone, and you won’t pay twice. It unlocks as soon as Moonstep can confirm it.',
  unavailable: {
    title: 'Purchases are unavailable in this build',
    message:
      'This version of Moonstep is not connected to an app store. Anything that your account already has keeps working.',
  },
  plans: {
    pro_yearly: {
      title: 'Yearly',
      subtitle: '{{monthlyPrice}} a month',
      conditions: 'Renews every year until you cancel it in your app store.',
    },
    pro_monthly: {
      title: 'Monthly',
      subtitle: 'Cancel any time',
      conditions: 'Renews every month until you cancel it in your app store.',
    },
    course: {
      title: 'Sleep course',
      subtitle: 'One payment, 90 days of Pro',
      conditions: 'Does not renew. You see the details before you pay.',
    },
  },
  current: {
    title: 'You have Pro until {{date}}',
    subscription: 'You can change or cancel your subscription in your app store.',
    course: 'It comes with your course. A subscription would start today.',
  },
  offer: {
    title: 'Before you buy the course',
    buy: 'Buy for {{price}}',
    completion: {
      title: 'What it takes',
      message:
        'Pass {{quizCount}} quizzes and finish a bedtime routine on {{routineCount}} different days, all within {{dayCount}} days of buying. You then get a certificate of participation.',
    },
    certified: {
      title: 'Certified prevention course',
      message:
        'Course ID {{courseId}}, offered by {{provider}}. The fee may be reimbursable in part or in full.',
    },
    uncertified: {
      title: 'Not approved by health insurers',
      message:
        'This course has no official course ID. Many insurers only pay for courses that have one.',
    },
    insurer: {
      title: 'Ask your insurer first',
      message:
        'They decide whether they pay, and how much. You pay now, and later send them the certificate and the invoice yourself.',
    },
  },
  success: {
    openCourse: 'Go to the course',
    pro: { title: 'Welcome to Pro', message: 'Thank you! All of this is now unlocked.' },
    course: {
      title: 'Your course has begun',
      message: 'Tonight’s routine already counts, and all of Pro is unlocked.',
    },
    restored: { title: 'Purchases restored', message: 'All of this is unlocked again.' },
  },
  outcomes: {
    cancelled: { title: 'Purchase cancelled', message: 'You were not charged.' },
    failed: {
      title: 'The store could not finish',
      message: 'Please try again. If you were charged, tap “Restore purchases”.',
    },
    pending: {
      title: 'Waiting for your payment',
      message:
        'The store is waiting for an approval or a payment. Once that is through, your purchase unlocks the next time you open Moonstep.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'The store has no current purchase for you. Check that this phone uses the store account you paid with.',
    },
    alreadyUsed: {
      title: 'Bought with another account',
      message:
        'This purchase belongs to another Moonstep account. Sign in with that account to use it.',
    },
    invalid: {
      title: 'Purchase not confirmed',
      message:
        'The store’s receipt was not valid. Try “Restore purchases”, or ask the store for a refund.',
    },
  },
};

export const de: typeof en = {
  title: 'Moonstep Pro',
  perks: {
    play: 'Spielmodus und eigene Schritte',
    analysis: 'Schlafanalyse und Coaching',
    stars: 'Sterneplan und Plan zum Ausdrucken',
    articles: 'Alle Artikel, auch offline',
  },
  loading: 'Preise werden geladen …',
  choosePlan: 'Angebot wählen',
  continue: 'Weiter',
  backToPlans: 'Zurück zu den Angeboten',
  restore: 'Wiederherstellen',
  terms: 'AGB',
  privacy: 'Datenschutz',
  connectToContinue: 'Zum Fortfahren verbinden',
  unreachable:
    'Die Preise konnten nicht geladen werden. Prüfe deine Verbindung und versuch es noch einmal.',
  unconfirmed:
    'Dein Kauf ist auf diesem Handy gespeichert, du zahlst nicht doppelt. Er wird freigeschaltet, sobald Moonstep ihn bestätigen kann.',
  unavailable: {
    title: 'In dieser Version sind keine Käufe möglich',
    message:
      'Diese Version von Moonstep ist mit keinem App-Store verbunden. Was dein Konto schon hat, funktioniert weiter.',
  },
  plans: {
    pro_yearly: {
      title: 'Jährlich',
      subtitle: '{{monthlyPrice}} im Monat',
      conditions: 'Verlängert sich jährlich, bis du im App-Store kündigst.',
    },
    pro_monthly: {
      title: 'Monatlich',
      subtitle: 'Jederzeit kündbar',
      conditions: 'Verlängert sich monatlich, bis du im App-Store kündigst.',
    },
    course: {
      title: 'Schlafkurs',
      subtitle: 'Einmal zahlen, 90 Tage Pro',
      conditions: 'Verlängert sich nicht. Die Details siehst du vor dem Kauf.',
    },
  },
  current: {
    title: 'Du hast Pro bis {{date}}',
    subscription: 'Dein Abo kannst du in deinem App-Store ändern oder kündigen.',
    course: 'Es gehört zu deinem Kurs. Ein Abo würde heute beginnen.',
  },
  offer: {
    title: 'Bevor du den Kurs kaufst',
    buy: 'Für {{price}} kaufen',
    completion: {
      title: 'Das gehört dazu',
      message:
        'Bestehe {{quizCount}} Quiz und schließe an {{routineCount}} verschiedenen Tagen eine Abendroutine ab, alles binnen {{dayCount}} Tagen ab Kauf. Dann bekommst du eine Teilnahmebescheinigung.',
    },
    certified: {
      title: 'Zertifizierter Präventionskurs',
      message:
        'Kurs-ID {{courseId}}, angeboten von {{provider}}. Die Gebühr kann ganz oder teilweise erstattungsfähig sein.',
    },
    uncertified: {
      title: 'Nicht von Krankenkassen anerkannt',
      message:
        'Dieser Kurs hat keine offizielle Kurs-ID. Viele Kassen zahlen nur für Kurse, die eine haben.',
    },
    insurer: {
      title: 'Frag vorher deine Kasse',
      message:
        'Sie entscheidet, ob und wie viel sie zahlt. Du zahlst jetzt und reichst Bescheinigung und Rechnung später selbst ein.',
    },
  },
  success: {
    openCourse: 'Zum Kurs',
    pro: { title: 'Willkommen bei Pro', message: 'Danke! Das alles ist jetzt freigeschaltet.' },
    course: {
      title: 'Dein Kurs läuft',
      message: 'Schon die heutige Routine zählt, und Pro ist freigeschaltet.',
    },
    restored: { title: 'Käufe sind wieder da', message: 'Das alles ist wieder freigeschaltet.' },
  },
  outcomes: {
    cancelled: { title: 'Kauf abgebrochen', message: 'Es wurde nichts berechnet.' },
    failed: {
      title: 'Der Store meldet einen Fehler',
      message:
        'Bitte versuch es noch einmal. Falls dir etwas berechnet wurde, tippe auf „Wiederherstellen“.',
    },
    pending: {
      title: 'Deine Zahlung steht noch aus',
      message:
        'Der Store wartet auf eine Freigabe oder Zahlung. Danach wird dein Kauf freigeschaltet, wenn du Moonstep das nächste Mal öffnest.',
    },
    nothingToRestore: {
      title: 'Keine Käufe gefunden',
      message:
        'Der Store kennt keinen laufenden Kauf von dir. Prüfe, ob dieses Handy das Store-Konto nutzt, mit dem du bezahlt hast.',
    },
    alreadyUsed: {
      title: 'Mit einem anderen Konto gekauft',
      message:
        'Dieser Kauf gehört zu einem anderen Moonstep-Konto. Melde dich mit diesem Konto an, um ihn zu nutzen.',
    },
    invalid: {
      title: 'Kauf nicht bestätigt',
      message:
        'Der Beleg des Stores war ungültig. Versuch es mit „Wiederherstellen“ oder bitte den Store um eine Rückzahlung.',
    },
  },
};
