title:
  en: Room and daytime
  de: Zimmer und Tag
questions:
  - correct_option: 1
    en:
      text: How should you lay a baby down to sleep?
      options:
        - On the back
        - On the side
        - On the tummy
      explanation: The back is the safest position for every sleep in the first year, including naps.
    de:
      text: Wie legst du ein Baby zum Schlafen hin?
      options:
        - Auf den Rücken
        - Auf die Seite
        - Auf den Bauch
      explanation: Die Rückenlage ist im ersten Jahr für jeden Schlaf am sichersten, auch tagsüber.
  - correct_option: 3
    en:
      text: What belongs in a baby’s cot?
      options:
        - A flat pillow and a light blanket
        - A padded bumper around the bars
        - Only a firm mattress with a sheet
      explanation: Soft things can block a baby’s breathing. A well-fitting sleeping bag replaces the blanket.
    de:
      text: Was gehört ins Babybett?
      options:
        - Ein flaches Kissen und eine leichte Decke
        - Ein gepolstertes Nestchen am Gitter
        - Nur eine feste Matratze mit Laken
      explanation: Weiche Dinge können die Atmung behindern. Ein passender Schlafsack ersetzt die Decke.
  - correct_option: 2
    en:
      text: Where do you feel whether your child is too warm?
      options:
        - On the hands or the feet
        - On the neck or chest
        - On the tip of the nose
      explanation: The skin there should be warm and dry. Hands and feet are often cool even when a child is comfortable.
    de:
      text: Wo fühlst du, ob deinem Kind zu warm ist?
      options:
        - An den Händen oder Füßen
        - Im Nacken oder an der Brust
        - An der Nasenspitze
      explanation: Die Haut sollte dort warm und trocken sein. Hände und Füße sind oft auch dann kühl, wenn ein Kind sich wohlfühlt.
  - correct_option: 3
    en:
      text: After late naps, your three-year-old lies awake for ages. What do you try first?
      options:
        - An earlier bedtime on those days
        - Wild games just before bed
        - An earlier or shorter nap
      explanation: Sleep pressure needs time to build after a nap. Move or shorten it before you drop it.
    de:
      text: Nach spätem Mittagsschlaf liegt dein dreijähriges Kind ewig wach. Was versuchst du zuerst?
      options:
        - An diesen Tagen früher ins Bett gehen
        - Direkt vor dem Schlafen toben
        - Mittags früher oder kürzer schlafen
      explanation: Nach dem Mittagsschlaf muss sich der Schlafdruck erst wieder aufbauen. Verleg oder kürze ihn, bevor du ihn streichst.
  - correct_option: 2
    en:
      text: What did a screen-free last hour do for toddlers in a trial?
      options:
        - It ended night wakings altogether
        - It improved their sleep a little
        - It made falling asleep harder
      explanation: The gain was modest. It is worth trying, but it won’t solve every sleep problem.
    de:
      text: Was bewirkte eine bildschirmfreie letzte Stunde in einer Studie bei Kleinkindern?
      options:
        - Sie wachten nachts gar nicht mehr auf
        - Sie schliefen etwas besser
        - Sie schliefen schwerer ein
      explanation: Der Gewinn war klein. Einen Versuch ist es wert, aber es löst nicht jedes Schlafproblem.
  - correct_option: 1
    en:
      text: Which night light is the best choice?
      options:
        - Dim, warm and placed low
        - Cool white and close to the pillow
        - Bright, with moving patterns
      explanation: A faint, steady light gives reassurance without telling the body clock that it is daytime.
    de:
      text: Welches Nachtlicht eignet sich am besten?
      options:
        - Schwach, warm und tief angebracht
        - Kaltweiß und nah am Kopfkissen
        - Hell und mit wandernden Mustern
      explanation: Ein schwaches, gleichbleibendes Licht beruhigt, ohne der inneren Uhr Tag zu melden.
