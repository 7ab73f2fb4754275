title:
  en: Keeping it up and getting help
  de: Dranbleiben und Hilfe holen
questions:
  - correct_option: 2
    en:
      text: You get home long after bedtime. What do you do about the routine?
      options:
        - Do every step, however late it gets
        - Use a short version of it
        - Replace it with a video
      explanation: A few core steps in the usual order give the familiar signal without costing more sleep.
    de:
      text: Ihr kommt lange nach der Schlafenszeit heim. Was wird aus der Routine?
      options:
        - Jeden Schritt machen, egal wie spät es wird
        - Eine Kurzfassung nutzen
        - Sie durch ein Video ersetzen
      explanation: Ein paar Kernschritte in der gewohnten Reihenfolge geben das vertraute Signal, ohne noch mehr Schlaf zu kosten.
  - correct_option: 3
    en:
      text: Your child is ill and wants you close at night. What is best?
      options:
        - Keep strictly to the plan so that it isn’t lost
        - Give up the routine for good
        - Comfort now, and return to the plan later
      explanation: Extra closeness during an illness spoils nothing. Go back to your usual evenings once your child is well.
    de:
      text: Dein Kind ist krank und will dich nachts bei sich haben. Was ist am besten?
      options:
        - Streng beim Plan bleiben, damit er nicht verloren geht
        - Die Routine ganz aufgeben
        - Jetzt trösten, später zum Plan zurückkehren
      explanation: Mehr Nähe bei Krankheit verdirbt nichts. Kehrt zu euren gewohnten Abenden zurück, sobald dein Kind gesund ist.
  - correct_option: 1
    en:
      text: How do you find out whether a change is helping?
      options:
        - Change one thing and compare weeks
        - Compare tonight with last night
        - Change several things at the same time
      explanation: Single nights vary a lot. One change, kept up for about two weeks, gives a clearer answer.
    de:
      text: Wie findest du heraus, ob eine Änderung hilft?
      options:
        - Eine Sache ändern und Wochen vergleichen
        - Die heutige Nacht mit der gestrigen vergleichen
        - Mehrere Dinge gleichzeitig ändern
      explanation: Einzelne Nächte schwanken stark. Eine Änderung, die ihr etwa zwei Wochen durchhaltet, gibt eine klarere Antwort.
  - correct_option: 3
    en:
      text: Your child snores regularly, even without a cold. What should you do?
      options:
        - Nothing, as it shows deep sleep
        - Give them a higher pillow
        - Tell your paediatrician
      explanation: Regular snoring can mean that the airway narrows during sleep. It should be checked, and soon if you notice pauses in breathing.
    de:
      text: Dein Kind schnarcht regelmäßig, auch ohne Erkältung. Was solltest du tun?
      options:
        - Nichts, denn das zeigt tiefen Schlaf
        - Ihm ein höheres Kissen geben
        - Es in der Kinderarztpraxis ansprechen
      explanation: Regelmäßiges Schnarchen kann bedeuten, dass die Atemwege im Schlaf zu eng werden. Lass es abklären, bei Atempausen möglichst bald.
  - correct_option: 1
    en:
      text: When may you give your child melatonin or a herbal sleep remedy?
      options:
        - Only on medical advice
        - Whenever it is sold without a prescription
        - As long as you halve the adult dose
      explanation: Being sold freely doesn’t make a product suitable for children. Ask your paediatrician first.
    de:
      text: Wann darfst du deinem Kind Melatonin oder ein pflanzliches Schlafmittel geben?
      options:
        - Nur nach ärztlichem Rat
        - Immer, wenn es ohne Rezept erhältlich ist
        - Solange du die Erwachsenendosis halbierst
      explanation: Frei verkäuflich heißt nicht, dass ein Mittel für Kinder geeignet ist. Frag vorher in der Kinderarztpraxis.
  - correct_option: 2
    en:
      text: What does the diary’s total sleep leave out?
      options:
        - Time awake during the night
        - Naps during the day
        - The hours before midnight
      explanation: It runs from falling asleep until waking in the morning. Add naps before comparing it with a recommendation.
    de:
      text: Was fehlt in der Schlafdauer des Tagebuchs?
      options:
        - Wachzeiten in der Nacht
        - Der Schlaf am Tag
        - Die Stunden vor Mitternacht
      explanation: Sie reicht vom Einschlafen bis zum Aufwachen am Morgen. Rechne den Tagschlaf dazu, bevor du sie mit einer Empfehlung vergleichst.
