export const en = {
  readMore: 'Read more',
  readMoreAbout: 'Read more: {{title}}',
  none: {
    title: 'No suggestion right now',
    message: 'Keep logging. The coach speaks up once the diary shows a clear pattern.',
  },
  disclaimer:
    'Suggestions come from your diary and are no diagnosis. If sleep worries you, ask your paediatrician.',
  titles: {
    routineEffect: 'Your routine seems to help',
    steadyBedtime: 'Bedtime is steady',
    irregularBedtime: 'Try a steadier bedtime',
    weekendShift: 'Weekends shift bedtime',
    planOffer: 'Try a later bedtime for a while',
    keepTarget: 'Keep to your target bedtime',
    lateOnset: 'Talk to your paediatrician',
    planRunning: 'Bedtime plan: in bed at {{bedtime}}',
    planStepReady: 'Ready for an earlier bedtime',
    planComplete: 'You reached your goal',
    planStalled: 'Talk to your paediatrician',
  },
  routineEffect:
    'On routine nights {{name}} fell asleep {{difference}} sooner on average ({{routineNightCount}} nights with, {{otherNightCount}} without).',
  regularity: {
    variation:
      'Over {{nightCount}} nights, bedtime was around {{bedtime}}, give or take {{variation}}.',
    weekendLater: 'Fridays and Saturdays were {{shift}} later.',
    weekendEarlier: 'Fridays and Saturdays were {{shift}} earlier.',
    weekendSame: 'Weekends were no different.',
    advice: 'Similar times every day help the body clock.',
  },
  proposal: {
    evidence:
      'This past week ({{nightCount}} nights logged), {{name}} typically needed {{latency}} and fell asleep at about {{onset}}.',
    planOffer: 'A plan starts at {{start}} and works back to {{target}} in small steps.',
    keepTarget: 'A later bedtime would not help here. Aim for {{target}} every evening.',
    lateOnset:
      'That is far from your target of {{target}}, so it is worth asking before you move bedtime.',
  },
  progress: {
    planRunning:
      '{{streakLength}} of {{requiredLength}} nights in a row asleep within {{limit}} minutes. Your goal is {{goal}}. Keep the wake time the same every day.',
    planStepReady:
      '{{name}} fell asleep within {{limit}} minutes on {{streakLength}} nights in a row. The next step towards {{goal}} is {{next}}.',
    planComplete:
      'In bed at {{bedtime}}, {{name}} fell asleep within {{limit}} minutes on {{streakLength}} nights in a row.',
    planStalled:
      'After {{maxNightCount}} nights at {{bedtime}} ({{nightCount}} logged), {{name}} is not yet falling asleep within {{limit}} minutes reliably. Take the diary along.',
  },
  actions: {
    open: 'See the plan',
    start: 'Start at {{bedtime}}',
    acceptStep: 'Move bedtime to {{bedtime}}',
    finish: 'Finish the plan',
    stop: 'Stop the plan',
  },
  stop: {
    title: 'Stop the bedtime plan?',
    message: 'Bedtime goes back to {{goal}}.',
  },
  naps: {
    title: 'First, one question',
    question: 'Does {{name}} often nap in the late afternoon?',
    explanation: 'That includes dozing off in the car or the buggy.',
    yes: 'Yes, often',
    no: 'No, rarely or never',
    adviceTitle: 'Start with the nap',
    advice:
      'After a late nap, {{name}} may simply not be tired at bedtime. Try an earlier or shorter nap for a week before you move bedtime.',
    article: 'Read about naps',
    proceed: 'See the plan anyway',
  },
  plan: {
    title: 'The bedtime plan',
    startTitle: 'In bed at {{bedtime}}',
    startMessage: 'That is {{stepMinutes}} minutes before {{name}} usually falls asleep.',
    wakeTitle: 'Keep the wake time fixed',
    wakeMessage: 'Get up at about {{wake}} every day, also after a short night.',
    stepTitle: 'Step back to {{goal}}',
    stepMessage:
      'After {{requiredLength}} nights in a row asleep within {{limit}} minutes, you can go {{stepMinutes}} minutes earlier. You can stop at any time.',
  },
};

export const de: typeof en = {
  readMore: 'Mehr dazu',
  readMoreAbout: 'Mehr dazu: {{title}}',
  none: {
    title: 'Gerade kein Vorschlag',
    message: 'Trag weiter ein. Der Coach meldet sich, sobald das Tagebuch ein klares Muster zeigt.',
  },
  disclaimer:
    'Die Vorschläge beruhen auf deinem Tagebuch und sind keine Diagnose. Wenn dir der Schlaf Sorgen macht, frag in der Kinderarztpraxis nach.',
  titles: {
    routineEffect: 'Eure Routine scheint zu helfen',
    steadyBedtime: 'Die Bettzeit ist regelmäßig',
    irregularBedtime: 'Versuch eine festere Bettzeit',
    weekendShift: 'Das Wochenende verschiebt die Bettzeit',
    planOffer: 'Versuch eine Weile eine spätere Bettzeit',
    keepTarget: 'Bleib bei eurer Bettzeit',
    lateOnset: 'Frag in der Kinderarztpraxis nach',
    planRunning: 'Einschlafplan: um {{bedtime}} ins Bett',
    planStepReady: 'Bereit für eine frühere Bettzeit',
    planComplete: 'Ihr habt euer Ziel erreicht',
    planStalled: 'Frag in der Kinderarztpraxis nach',
  },
  routineEffect:
    'Mit Routine schlief {{name}} im Schnitt {{difference}} schneller ein ({{routineNightCount}} Nächte mit, {{otherNightCount}} ohne).',
  regularity: {
    variation:
      'In {{nightCount}} Nächten lag die Bettzeit bei {{bedtime}}, mit etwa {{variation}} Schwankung.',
    weekendLater: 'Freitags und samstags war sie {{shift}} später.',
    weekendEarlier: 'Freitags und samstags war sie {{shift}} früher.',
    weekendSame: 'Am Wochenende war sie nicht anders.',
    advice: 'Ähnliche Zeiten an jedem Tag helfen der inneren Uhr.',
  },
  proposal: {
    evidence:
      'In der letzten Woche ({{nightCount}} Nächte eingetragen) brauchte {{name}} meist {{latency}} und schlief gegen {{onset}} ein.',
    planOffer: 'Ein Plan beginnt um {{start}} und führt in kleinen Schritten zurück zu {{target}}.',
    keepTarget: 'Eine spätere Bettzeit hilft hier nicht. Peil jeden Abend {{target}} an.',
    lateOnset:
      'Das ist weit weg von eurem Ziel {{target}}. Hol dir Rat, bevor du die Bettzeit verschiebst.',
  },
  progress: {
    planRunning:
      '{{streakLength}} von {{requiredLength}} Nächten in Folge innerhalb von {{limit}} Minuten eingeschlafen. Euer Ziel ist {{goal}}. Steht jeden Tag zur selben Zeit auf.',
    planStepReady:
      '{{name}} ist {{streakLength}} Nächte in Folge innerhalb von {{limit}} Minuten eingeschlafen. Der nächste Schritt Richtung {{goal}} ist {{next}}.',
    planComplete:
      'Mit der Bettzeit {{bedtime}} ist {{name}} {{streakLength}} Nächte in Folge innerhalb von {{limit}} Minuten eingeschlafen.',
    planStalled:
      'Nach {{maxNightCount}} Nächten mit der Bettzeit {{bedtime}} ({{nightCount}} eingetragen) schläft {{name}} noch nicht verlässlich innerhalb von {{limit}} Minuten ein. Nimm das Tagebuch mit.',
  },
  actions: {
    open: 'Plan ansehen',
    start: 'Mit {{bedtime}} starten',
    acceptStep: 'Bettzeit auf {{bedtime}} setzen',
    finish: 'Plan abschließen',
    stop: 'Plan beenden',
  },
  stop: {
    title: 'Einschlafplan beenden?',
    message: 'Die Bettzeit ist dann wieder {{goal}}.',
  },
  naps: {
    title: 'Zuerst eine Frage',
    question: 'Schläft {{name}} oft am späten Nachmittag?',
    explanation: 'Auch ein Nickerchen im Auto oder im Buggy zählt.',
    yes: 'Ja, oft',
    no: 'Nein, selten oder nie',
    adviceTitle: 'Fang beim Tagschlaf an',
    advice:
      'Nach einem späten Nickerchen ist {{name}} abends vielleicht noch nicht müde. Versuch eine Woche lang einen früheren oder kürzeren Tagschlaf, bevor du die Bettzeit verschiebst.',
    article: 'Mehr zum Tagschlaf',
    proceed: 'Plan trotzdem ansehen',
  },
  plan: {
    title: 'Der Einschlafplan',
    startTitle: 'Um {{bedtime}} ins Bett',
    startMessage: 'Das ist {{stepMinutes}} Minuten, bevor {{name}} meist einschläft.',
    wakeTitle: 'Feste Aufstehzeit',
    wakeMessage: 'Steht jeden Tag gegen {{wake}} auf, auch nach einer kurzen Nacht.',
    stepTitle: 'Schrittweise zurück zu {{goal}}',
    stepMessage:
      'Klappt das Einschlafen {{requiredLength}} Nächte in Folge innerhalb von {{limit}} Minuten, geht es {{stepMinutes}} Minuten früher ins Bett. Du kannst jederzeit aufhören.',
  },
};
