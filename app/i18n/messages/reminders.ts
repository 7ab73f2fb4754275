export const en = {
  title: 'Reminders',
  scheduleFailed: 'Your reminders could not be set. Please restart Moonstep.',
  prompt: {
    title: 'A nudge at {{time}}?',
    message: 'Every evening, {{minutes}} minutes before {{name}}’s bedtime.',
    accept: 'Remind me',
    decline: 'No thanks',
    enabled: 'Reminder set for {{time}}',
  },
  permission: {
    title: 'Notifications are off',
    askable: {
      message: 'Moonstep needs your permission to remind you.',
      action: 'Allow notifications',
    },
    denied: {
      message: 'To get reminders, open your phone’s settings and allow notifications for Moonstep.',
      action: 'Open settings',
    },
  },
  bedtime: {
    title: 'Bedtime',
    message: '{{minutes}} minutes before each child’s bedtime, on this phone.',
    time: 'Every day at {{time}}',
  },
  course: {
    title: 'Course',
    message: 'Three weeks and one week before your course ends.',
    switch: 'Course reminders',
  },
  timer: {
    title: 'Timers',
    message: 'If your screen is locked when a timer ends, a notification tells you.',
  },
  exactAlarms: {
    title: 'Right on time',
    message: 'Android may deliver late unless Moonstep is allowed under “Alarms & reminders”.',
    action: 'Open “Alarms & reminders”',
  },
  channels: {
    bedtime: 'Bedtime reminder',
    timer: 'Timer',
    mutedTimer: 'Muted timer',
    course: 'Course deadline',
  },
  notification: {
    bedtimeTitle: 'Nearly bedtime for {{name}}',
    bedtimeBody: 'In bed by {{time}}. Tap for tonight’s routine.',
    timerTitle: 'Time is up',
    timerBody: 'Your timer has finished.',
    stepTimerBody: 'On to the next step of “{{name}}”.',
    courseTitle_one: 'One week left in your course',
    courseTitle_other: '{{count}} weeks left in your course',
    courseBody: 'It ends on {{date}}. See what is still to do.',
  },
};

export const de: typeof en = {
  title: 'Erinnerungen',
  scheduleFailed: 'Deine Erinnerungen konnten nicht gestellt werden. Bitte starte Moonstep neu.',
  prompt: {
    title: 'Erinnerung um {{time}}?',
    message: 'Jeden Abend, {{minutes}} Minuten bevor {{name}} ins Bett geht.',
    accept: 'Erinnere mich',
    decline: 'Nein danke',
    enabled: 'Erinnerung für {{time}} gestellt',
  },
  permission: {
    title: 'Mitteilungen sind aus',
    askable: {
      message: 'Moonstep braucht deine Erlaubnis, um dich zu erinnern.',
      action: 'Mitteilungen erlauben',
    },
    denied: {
      message:
        'Für Erinnerungen öffne die Einstellungen deines Handys und erlaube Moonstep Mitteilungen.',
      action: 'Einstellungen öffnen',
    },
  },
  bedtime: {
    title: 'Schlafenszeit',
    message: '{{minutes}} Minuten vor der Schlafenszeit jedes Kindes, auf diesem Handy.',
    time: 'Täglich um {{time}}',
  },
  course: {
    title: 'Kurs',
    message: 'Drei Wochen und eine Woche bevor dein Kurs endet.',
    switch: 'Kurserinnerungen',
  },
  timer: {
    title: 'Timer',
    message: 'Läuft ein Timer bei gesperrtem Bildschirm ab, bekommst du eine Mitteilung.',
  },
  exactAlarms: {
    title: 'Ganz pünktlich',
    message:
      'Android stellt oft später zu, wenn Moonstep unter „Wecker und Erinnerungen“ nicht erlaubt ist.',
    action: '„Wecker und Erinnerungen“ öffnen',
  },
  channels: {
    bedtime: 'Erinnerung zur Schlafenszeit',
    timer: 'Timer',
    mutedTimer: 'Stummer Timer',
    course: 'Kursende',
  },
  notification: {
    bedtimeTitle: 'Bald ist Schlafenszeit für {{name}}',
    bedtimeBody: 'Um {{time}} geht es ins Bett. Tippe für die heutige Routine.',
    timerTitle: 'Die Zeit ist um',
    timerBody: 'Dein Timer ist abgelaufen.',
    stepTimerBody: 'Weiter zum nächsten Schritt von „{{name}}“.',
    courseTitle_one: 'Noch eine Woche in deinem Kurs',
    courseTitle_other: 'Noch {{count}} Wochen in deinem Kurs',
    courseBody: 'Er endet am {{date}}. Sieh nach, was noch offen ist.',
  },
};
