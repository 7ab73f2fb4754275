title:
  en: Night wakings
  de: Nachts aufwachen
questions:
  - correct_option: 3
    en:
      text: Your healthy 18-month-old wakes once or twice a night. How unusual is that?
      options:
        - It is rare after the first birthday
        - It shows that the routine has failed
        - It is common at this age
      explanation: Studies of normal sleep find from none to two or three wakings a night between the ages of one and two.
    de:
      text: Dein gesundes Kind ist 18 Monate alt und wacht ein- bis zweimal pro Nacht auf. Wie ungewöhnlich ist das?
      options:
        - Nach dem ersten Geburtstag ist das selten
        - Es zeigt, dass die Routine nicht wirkt
        - In diesem Alter ist das häufig
      explanation: Studien zum normalen Schlaf finden bei Ein- bis Zweijährigen eine Spanne von keinem bis zwei- oder dreimal Aufwachen pro Nacht.
  - correct_option: 2
    en:
      text: Your child is awake at night but well. What helps them back to sleep?
      options:
        - A short video to calm down
        - Low light and a few quiet words
        - Playing until they are tired again
      explanation: Everything you do should say that it is safe and still night.
    de:
      text: Dein Kind ist nachts wach, aber ihm fehlt nichts. Was hilft zurück in den Schlaf?
      options:
        - Ein kurzes Video zum Beruhigen
        - Wenig Licht und leise Worte
        - Spielen, bis es wieder müde ist
      explanation: 'Alles, was du tust, sollte sagen: Du bist sicher, und es ist noch Nacht.'
  - correct_option: 1
    en:
      text: You are nodding off on the sofa with your baby. What is safest?
      options:
        - Laying your baby in their own bed
        - Wedging cushions around you both
        - Moving to an armchair together
      explanation: Sleeping with a baby on a sofa or in an armchair is particularly dangerous. Put your baby down on their back first.
    de:
      text: Dir fallen mit dem Baby auf dem Sofa die Augen zu. Was ist am sichersten?
      options:
        - Das Baby in sein eigenes Bett legen
        - Euch beide rundherum mit Kissen abstützen
        - Zusammen in einen Sessel wechseln
      explanation: Mit einem Baby auf dem Sofa oder im Sessel zu schlafen, ist besonders gefährlich. Leg es vorher auf dem Rücken in sein Bett.
  - correct_option: 2
    en:
      text: The crying is making you angry and desperate. What should you do?
      options:
        - Keep rocking, only more firmly
        - Put your child down safely and step out
        - Hold on until the crying stops, whatever it takes
      explanation: A few minutes in a safe place won’t harm your child. Breathe, call someone if you can, and never shake a baby.
    de:
      text: Das Schreien macht dich wütend und verzweifelt. Was solltest du tun?
      options:
        - Weiterschaukeln, nur kräftiger
        - Das Kind sicher ablegen und kurz hinausgehen
        - Um jeden Preis durchhalten, bis das Schreien aufhört
      explanation: Ein paar Minuten an einem sicheren Ort schaden deinem Kind nicht. Atme durch, ruf wenn möglich jemanden an, und schüttle niemals ein Baby.
  - correct_option: 1
    en:
      text: Your child sleeps enough but wakes at five. What is most likely to help?
      options:
        - Shifting the whole day later in small steps
        - One very late evening
        - A cartoon until breakfast
      explanation: The body clock moves slowly. Shift bedtime, naps and meals together, and allow a couple of weeks.
    de:
      text: Dein Kind schläft genug, wacht aber um fünf auf. Was hilft am ehesten?
      options:
        - Den ganzen Tag schrittweise später legen
        - Ein einzelner sehr später Abend
        - Ein Trickfilm bis zum Frühstück
      explanation: Die innere Uhr folgt langsam. Verschieb Schlafenszeit, Mittagsschlaf und Mahlzeiten zusammen und rechne mit ein paar Wochen.
  - correct_option: 3
    en:
      text: When is the best time to practise a new way of settling?
      options:
        - At the first waking after midnight
        - In the early hours of the morning
        - At bedtime
      explanation: In the evening, sleep pressure is high and you both have more strength. The nights often follow.
    de:
      text: Wann übt ihr eine neue Art einzuschlafen am besten?
      options:
        - Beim ersten Aufwachen nach Mitternacht
        - In den frühen Morgenstunden
        - Abends beim Zubettgehen
      explanation: Abends ist der Schlafdruck hoch, und ihr habt beide mehr Kraft. Die Nächte ziehen oft nach.
