export const en = {
  title: 'Timer',
  minutes: 'Minutes',
  start: 'Start timer',
  pause: 'Pause timer',
  resume: 'Resume timer',
  stop: 'Stop timer',
  running: 'left',
  paused: 'Paused',
  finished: 'Time is up',
  remaining: '{{label}}, {{countdown}} left',
  mute: 'Turn sound off',
  unmute: 'Turn sound on',
};

export const de: typeof en = {
  title: 'Timer',
  minutes: 'Minuten',
  start: 'Timer starten',
  pause: 'Timer anhalten',
  resume: 'Timer fortsetzen',
  stop: 'Timer beenden',
  running: 'übrig',
  paused: 'Angehalten',
  finished: 'Die Zeit ist um',
  remaining: '{{label}}, noch {{countdown}}',
  mute: 'Ton ausschalten',
  unmute: 'Ton einschalten',
};
