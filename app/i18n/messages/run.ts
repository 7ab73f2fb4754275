export const en = {
  pauseTimer: 'Pause timer',
  resumeTimer: 'Resume timer',
  wellDone: 'Well done, {{name}}!',
  timeToDream: 'Time to dream.',
  goodNight: 'Good night',
};

export const de: typeof en = {
  pauseTimer: 'Timer anhalten',
  resumeTimer: 'Timer fortsetzen',
  wellDone: 'Gut gemacht, {{name}}!',
  timeToDream: 'Zeit zum Träumen.',
  goodNight: 'Gute Nacht',
};
