export const en = {
  title: 'Safe sleep for babies',
  subtitle: 'Six rules for the first year, free to read',
  lead: 'These six rules lower the risk of sudden infant death. They apply to every sleep in the first year, including naps and nights away.',
  rules: {
    back: {
      title: 'On the back',
      message: 'Always lay your baby down on their back, never on the side or tummy.',
    },
    surface: {
      title: 'Firm and flat',
      message:
        'Use a firm, level mattress. Never fall asleep with your baby on a sofa or in an armchair.',
    },
    room: {
      title: 'Your room, their own bed',
      message: 'Put the cot close to your bed, and lay your baby back in it after feeding.',
    },
    bedding: {
      title: 'Nothing soft in the cot',
      message: 'No pillow, duvet, bumper or soft toy. A well-fitting sleeping bag is enough.',
    },
    temperature: {
      title: 'Not too warm',
      message: 'Dress your baby lightly, with no hat. The neck should feel warm, but not sweaty.',
    },
    smoke: {
      title: 'No smoke',
      message: 'Keep your home and car smoke-free, and ask visitors to do the same.',
    },
  },
  emergency: {
    title: 'In an emergency',
    message:
      'Call the emergency number at once if your baby is struggling to breathe, turns blue or grey, is limp or can’t be woken.',
  },
  source:
    'Based on the recommendations of the American Academy of Pediatrics (Moon et al. 2022, Pediatrics 150).',
};

export const de: typeof en = {
  title: 'Sicherer Babyschlaf',
  subtitle: 'Sechs Regeln fürs erste Jahr, kostenlos',
  lead: 'Diese sechs Regeln senken das Risiko für den plötzlichen Kindstod. Sie gelten im ersten Jahr für jeden Schlaf, auch tagsüber und unterwegs.',
  rules: {
    back: {
      title: 'Auf dem Rücken',
      message: 'Leg dein Baby immer in Rückenlage hin, nie auf die Seite oder den Bauch.',
    },
    surface: {
      title: 'Fest und flach',
      message:
        'Nimm eine feste, waagerechte Matratze. Schlaf nie mit deinem Baby auf dem Sofa oder im Sessel ein.',
    },
    room: {
      title: 'Euer Zimmer, eigenes Bett',
      message: 'Stell das Babybett nah an dein Bett und leg dein Baby nach dem Füttern zurück.',
    },
    bedding: {
      title: 'Nichts Weiches im Bett',
      message:
        'Kein Kissen, keine Decke, kein Nestchen, kein Kuscheltier. Ein passender Schlafsack genügt.',
    },
    temperature: {
      title: 'Nicht zu warm',
      message:
        'Zieh dein Baby leicht an, ohne Mütze. Der Nacken soll warm sein, aber nicht verschwitzt.',
    },
    smoke: {
      title: 'Rauchfrei',
      message: 'In Wohnung und Auto wird nicht geraucht. Das gilt auch für Besuch.',
    },
  },
  emergency: {
    title: 'Im Notfall',
    message:
      'Wähle sofort den Notruf, wenn dein Baby nach Luft ringt, blau oder grau wird, schlaff ist oder sich nicht wecken lässt.',
  },
  source:
    'Nach den Empfehlungen der American Academy of Pediatrics (Moon et al. 2022, Pediatrics 150).',
};
