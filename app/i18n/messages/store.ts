export const en = {
  title: 'Moonstep Pro',
  perks: {
    play: 'Play mode and your own steps',
    analysis: 'Sleep analysis and coaching',
    stars: 'Star plan and printable board',
    articles: 'All articles, offline too',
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
};
