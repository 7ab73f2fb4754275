export const en = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  bedtime: '{{name}}’s bedtime is {{bedtime}}',
  startTime: 'Start at {{start}} to be in bed by {{bedtime}}',
};

export const de: typeof en = {
  greeting: {
    morning: 'Guten Morgen',
    afternoon: 'Guten Tag',
    evening: 'Guten Abend',
  },
  bedtime: '{{name}} geht um {{bedtime}} ins Bett',
  startTime: 'Beginnt um {{start}}, um bis {{bedtime}} im Bett zu sein',
};
