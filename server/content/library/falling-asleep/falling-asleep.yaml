title:
  en: Falling asleep
  de: Einschlafen
questions:
  - correct_option: 2
    en:
      text: Your child lies calmly awake for 20 minutes before sleeping. What does that suggest?
      options:
        - Bedtime is far too early
        - It is within the usual range
        - A sleep disorder is likely
      explanation: Falling asleep within about 30 minutes counts as a sign of good sleep.
    de:
      text: Dein Kind liegt 20 Minuten ruhig wach, bevor es einschläft. Was bedeutet das?
      options:
        - Es geht viel zu früh ins Bett
        - Das liegt im üblichen Rahmen
        - Eine Schlafstörung ist wahrscheinlich
      explanation: Innerhalb von etwa 30 Minuten einzuschlafen, gilt als Zeichen für guten Schlaf.
  - correct_option: 1
    en:
      text: How does bedtime fading begin?
      options:
        - With bedtime near the real time of sleep
        - With bedtime an hour earlier than it is now
        - With a longer nap in the afternoon
      explanation: You start when your child is truly sleepy. Once falling asleep is easy, bedtime moves earlier in small steps.
    de:
      text: Wie beginnt die Methode „Erst später, dann früher“?
      options:
        - Ins Bett nah an der echten Einschlafzeit
        - Ins Bett eine Stunde früher als bisher üblich
        - Mit einem längeren Mittagsschlaf
      explanation: Ihr beginnt, wenn dein Kind wirklich müde ist. Klappt das Einschlafen, rückt die Schlafenszeit in kleinen Schritten nach vorn.
  - correct_option: 3
    en:
      text: What happens to the morning during bedtime fading?
      options:
        - Your child sleeps in to catch up
        - You wake your child earlier each day
        - The waking time stays the same
      explanation: A fixed morning keeps the body clock steady and lets sleep pressure build for the evening.
    de:
      text: Was passiert währenddessen mit dem Morgen?
      options:
        - Dein Kind schläft zum Ausgleich aus
        - Du weckst dein Kind jeden Tag früher
        - Die Aufstehzeit bleibt gleich
      explanation: Ein fester Morgen hält die innere Uhr im Takt und lässt bis zum Abend genug Schlafdruck entstehen.
  - correct_option: 1
    en:
      text: Your three-month-old cries at bedtime. What is right at this age?
      options:
        - Comfort them, and feed if hungry
        - Wait a little longer each evening
        - Move your chair towards the door
      explanation: Sleep training is not for babies under six months. They need a prompt response.
    de:
      text: Dein drei Monate altes Baby weint beim Einschlafen. Was ist in diesem Alter richtig?
      options:
        - Trösten und bei Hunger füttern
        - Jeden Abend etwas länger abwarten
        - Mit dem Stuhl Richtung Tür rücken
      explanation: Schlaftraining ist nichts für Babys unter sechs Monaten. Sie brauchen eine rasche Antwort.
  - correct_option: 3
    en:
      text: What does a bedtime pass allow?
      options:
        - Skipping one step of the routine
        - Staying up later at the weekend
        - One short trip out of the room
      explanation: The card is traded for one brief request. Pain, real fear and the toilet never need a pass.
    de:
      text: Was erlaubt die Gutenachtkarte?
      options:
        - Einen Schritt der Routine auszulassen
        - Am Wochenende länger aufzubleiben
        - Einen kurzen Ausflug aus dem Zimmer
      explanation: Die Karte wird gegen einen kleinen Wunsch getauscht. Bei Schmerzen, echter Angst und für die Toilette braucht es nie eine Karte.
  - correct_option: 2
    en:
      text: You want your child to need less help to fall asleep. What works best?
      options:
        - Sneaking out when their eyes close
        - Giving a little less every few evenings
        - Trying a different approach every night
      explanation: Small, predictable steps let your child get used to each change. Sneaking out can make them more watchful.
    de:
      text: Dein Kind soll mit weniger Hilfe einschlafen. Was klappt am besten?
      options:
        - Hinausschleichen, sobald die Augen zufallen
        - Alle paar Abende etwas weniger helfen
        - Jeden Abend etwas anderes probieren
      explanation: Kleine, vorhersehbare Schritte lassen Zeit zur Gewöhnung. Hinausschleichen kann dein Kind wachsamer machen.
