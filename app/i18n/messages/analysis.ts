export const en = {
  range: 'Period',
  days: '{{count}} days',
  hours: '{{hours}} h',
  outOfFive: '{{value}} of 5',
  average: '{{metric}}, average',
  metrics: {
    totalSleepMinutes: 'Total sleep',
    latencyMinutes: 'Time to fall asleep',
    wakings: 'Night wakings',
    quality: 'Night quality',
  },
  totalsNote: 'Totals leave out naps and include time awake at night.',
  comparison: 'vs. {{count}} days before',
  noChange: 'No change',
  noValues: 'None of these nights has this value.',
  summary_one: '{{metric}}: {{average}} on the one logged night.',
  summary_other:
    '{{metric}}: {{average}} on average over {{count}} nights, from {{min}} to {{max}}.',
  pattern: {
    title: 'Bedtime to waking, average',
    summary: 'Sleep pattern: on average asleep at {{onset}} and awake at {{wake}}.',
    latency: 'Falling asleep',
    sleep: 'Asleep',
  },
  evenings: {
    title: 'Routines and notes',
    showMore: 'Show earlier nights',
  },
  threshold: {
    title: 'Log {{count}} nights to see trends',
    message: '{{logged}} of {{required}} nights are in the diary.',
  },
  emptyRange: {
    title: 'No nights in the last {{count}} days',
    message: 'Add a night, or choose another period.',
  },
  locked: {
    title: 'See what helps your child sleep',
    message: 'Pro turns the diary into trends, and its coach suggests what to try next.',
  },
  expired: 'You can still read the analysis. The bedtime plan needs Pro.',
};

export const de: typeof en = {
  range: 'Zeitraum',
  days: '{{count}} Tage',
  hours: '{{hours}} Std.',
  outOfFive: '{{value}} von 5',
  average: '{{metric}} im Schnitt',
  metrics: {
    totalSleepMinutes: 'Schlafdauer',
    latencyMinutes: 'Einschlafdauer',
    wakings: 'Nachts wach',
    quality: 'Bewertung',
  },
  totalsNote: 'Die Schlafdauer zählt keinen Tagschlaf, aber nächtliche Wachzeiten mit.',
  comparison: 'zu den {{count}} Tagen davor',
  noChange: 'Unverändert',
  noValues: 'Keine dieser Nächte hat diesen Wert.',
  summary_one: '{{metric}}: {{average}} in der einen erfassten Nacht.',
  summary_other:
    '{{metric}}: im Schnitt {{average}} in {{count}} Nächten, von {{min}} bis {{max}}.',
  pattern: {
    title: 'Zeit im Bett im Schnitt',
    summary: 'Schlafmuster: im Schnitt um {{onset}} eingeschlafen und um {{wake}} aufgewacht.',
    latency: 'Einschlafen',
    sleep: 'Schlaf',
  },
  evenings: {
    title: 'Routinen und Notizen',
    showMore: 'Frühere Nächte zeigen',
  },
  threshold: {
    title: 'Trag {{count}} Nächte ein, um Trends zu sehen',
    message: '{{logged}} von {{required}} Nächten sind eingetragen.',
  },
  emptyRange: {
    title: 'Keine Nächte in den letzten {{count}} Tagen',
    message: 'Trag eine Nacht ein oder wähle einen anderen Zeitraum.',
  },
  locked: {
    title: 'Sieh, was deinem Kind beim Schlafen hilft',
    message: 'Pro macht aus dem Tagebuch Trends, und der Coach schlägt den nächsten Schritt vor.',
  },
  expired: 'Die Analyse kannst du weiter lesen. Für den Einschlafplan brauchst du Pro.',
};
