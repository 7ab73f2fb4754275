export const en = {
  locked: {
    title: 'Understand your child’s sleep',
    message: 'Short, clear articles, each with something to try tonight.',
  },
};

export const de: typeof en = {
  locked: {
    title: 'Versteh den Schlaf deines Kindes',
    message: 'Kurze, klare Artikel, jeder mit einer Idee für heute Abend.',
  },
};
