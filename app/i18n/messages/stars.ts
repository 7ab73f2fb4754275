export const en = {
  locked: {
    title: 'Small wins, big smiles',
    message:
      'Your child earns stars at bedtime and trades them for rewards that you choose together.',
  },
};

export const de: typeof en = {
  locked: {
    title: 'Kleine Erfolge, große Freude',
    message:
      'Dein Kind sammelt abends Sterne und tauscht sie gegen Belohnungen, die ihr gemeinsam aussucht.',
  },
};
