title:
  en: How children sleep
  de: Wie Kinder schlafen
questions:
  - correct_option: 2
    en:
      text: How much sleep is recommended for a four-year-old, naps included?
      options:
        - 8 to 10 hours
        - 10 to 13 hours
        - 13 to 16 hours
      explanation: Children aged three to five need 10 to 13 hours in a whole day. Anywhere in that range can be right for your child.
    de:
      text: Wie viel Schlaf wird für ein vierjähriges Kind empfohlen, Mittagsschlaf eingerechnet?
      options:
        - 8 bis 10 Stunden
        - 10 bis 13 Stunden
        - 13 bis 16 Stunden
      explanation: Kinder von drei bis fünf Jahren brauchen 10 bis 13 Stunden pro Tag. Jeder Wert in dieser Spanne kann für dein Kind richtig sein.
  - correct_option: 3
    en:
      text: What tells you best whether your child sleeps enough?
      options:
        - How long friends of the same age sleep
        - The number of hours spent in bed
        - Their mood and energy by day
      explanation: Sleep need varies widely. A child who wakes easily and is in good spirits for most of the day is probably getting enough.
    de:
      text: Woran erkennst du am besten, ob dein Kind genug schläft?
      options:
        - Daran, wie lange Gleichaltrige schlafen
        - An der Zahl der Stunden im Bett
        - An Laune und Energie am Tag
      explanation: Der Schlafbedarf ist sehr verschieden. Ein Kind, das leicht wach wird und tagsüber meist gut gelaunt ist, schläft wahrscheinlich genug.
  - correct_option: 1
    en:
      text: What sets the body clock most strongly?
      options:
        - Light
        - Room temperature
        - The size of supper
      explanation: Morning light tends to move the clock earlier, and bright evening light moves it later.
    de:
      text: Was stellt die innere Uhr am stärksten?
      options:
        - Licht
        - Die Zimmertemperatur
        - Die Größe des Abendessens
      explanation: Licht am Morgen macht eher früher müde. Helles Licht am Abend schiebt die Müdigkeit nach hinten.
  - correct_option: 3
    en:
      text: Your child dozed in the car at five and is wide awake at bedtime. Why?
      options:
        - Sleep in a car is unusually deep
        - Short naps reverse the body clock
        - The doze lowered the sleep pressure
      explanation: The need for sleep builds while we are awake. Even a short, late nap takes some of it away.
    de:
      text: Dein Kind ist um fünf im Auto eingenickt und abends hellwach. Warum?
      options:
        - Schlaf im Auto ist ungewöhnlich tief
        - Kurze Schläfchen kehren die innere Uhr um
        - Der Schlafdruck ist gesunken
      explanation: Das Bedürfnis nach Schlaf wächst, solange wir wach sind. Schon ein kurzes, spätes Nickerchen nimmt einen Teil davon weg.
  - correct_option: 1
    en:
      text: When does most deep sleep happen?
      options:
        - In the first hours of the night
        - In the last hours before waking up
        - Evenly throughout the night
      explanation: Deep sleep comes mostly early. Towards morning, sleep is lighter and holds more dreams.
    de:
      text: Wann findet der meiste Tiefschlaf statt?
      options:
        - In den ersten Stunden der Nacht
        - In den letzten Stunden vor dem Aufwachen
        - Gleichmäßig über die Nacht verteilt
      explanation: Tiefschlaf liegt vor allem am Anfang. Gegen Morgen wird der Schlaf leichter und enthält mehr Träume.
  - correct_option: 2
    en:
      text: What does “sleeping through” really mean?
      options:
        - Staying in deep sleep until morning
        - Settling again unnoticed after brief wakings
        - Sleeping without any dreams
      explanation: Everyone surfaces between sleep cycles. Children who sleep through drift off again without calling.
    de:
      text: Was bedeutet „Durchschlafen“ eigentlich?
      options:
        - Bis zum Morgen im Tiefschlaf bleiben
        - Nach kurzem Aufwachen unbemerkt weiterschlafen
        - Ganz ohne Träume schlafen
      explanation: Zwischen den Schlafzyklen tauchen alle kurz auf. Kinder, die durchschlafen, finden ohne Rufen zurück in den Schlaf.
