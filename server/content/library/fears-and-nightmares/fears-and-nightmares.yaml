title:
  en: Fears and nightmares
  de: Ängste und Albträume
questions:
  - correct_option: 1
    en:
      text: Your child is afraid of a monster. Which answer helps most?
      options:
        - “That scared you. You’re safe here.”
        - “Big children aren’t afraid of the dark.”
        - “I’ll search for it every night.”
      explanation: Acknowledge the feeling and lend your confidence. A nightly hunt suggests that there could be something to find.
    de:
      text: Dein Kind hat Angst vor einem Monster. Welche Antwort hilft am meisten?
      options:
        - „Das hat dich erschreckt. Du bist sicher.“
        - „Große Kinder haben doch keine Angst im Dunkeln.“
        - „Ich suche jetzt jeden Abend danach.“
      explanation: Erkenne das Gefühl an und leih deinem Kind deine Zuversicht. Eine tägliche Suche legt nahe, dass es etwas zu finden gibt.
  - correct_option: 3
    en:
      text: Early in the night, your child screams, doesn’t recognise you and later remembers nothing. What was it?
      options:
        - A nightmare
        - Fear of the dark
        - A night terror
      explanation: Night terrors come out of deep sleep, early in the night. The child stays asleep throughout.
    de:
      text: Dein Kind schreit früh in der Nacht, erkennt dich nicht und weiß später nichts davon. Was war das?
      options:
        - Ein Albtraum
        - Angst vor der Dunkelheit
        - Ein Nachtschreck
      explanation: Der Nachtschreck kommt früh in der Nacht aus dem Tiefschlaf. Das Kind schläft dabei weiter.
  - correct_option: 2
    en:
      text: What should you do during a night terror?
      options:
        - Wake your child as quickly as you can
        - Stay close and keep them safe
        - Ask what they are dreaming about
      explanation: Waking your child adds confusion. Prevent injuries and wait for it to pass.
    de:
      text: Was tust du während eines Nachtschrecks?
      options:
        - Dein Kind so schnell wie möglich wecken
        - Dableiben und es schützen
        - Fragen, wovon es gerade träumt
      explanation: Wecken verwirrt dein Kind zusätzlich. Schütze es vor Verletzungen und warte, bis es vorbei ist.
  - correct_option: 3
    en:
      text: What is typical of a nightmare?
      options:
        - It comes right after falling asleep
        - The child pushes all comfort away
        - The child wakes and remembers it
      explanation: Nightmares tend to come later in the night. The child is fully awake afterwards and wants comfort.
    de:
      text: Was ist typisch für einen Albtraum?
      options:
        - Er kommt gleich nach dem Einschlafen
        - Das Kind wehrt jeden Trost ab
        - Das Kind wacht auf und erinnert sich
      explanation: Albträume kommen eher später in der Nacht. Das Kind ist danach richtig wach und sucht Trost.
  - correct_option: 2
    en:
      text: The same bad dream keeps bothering your child. What can you do together?
      options:
        - Go through every detail at night
        - Invent a new ending by day
        - Agree never to mention it
      explanation: Drawing the dream and changing its ending shows your child that they can influence the pictures. Ask for advice if it keeps returning.
    de:
      text: Derselbe böse Traum beschäftigt dein Kind immer wieder. Was könnt ihr tun?
      options:
        - Nachts jede Einzelheit durchgehen
        - Tagsüber ein neues Ende erfinden
        - Abmachen, nie darüber zu reden
      explanation: Den Traum zu malen und zu verändern, zeigt deinem Kind, dass es die Bilder beeinflussen kann. Hol Rat, wenn er immer wiederkehrt.
  - correct_option: 1
    en:
      text: What makes night terrors more likely?
      options:
        - Being overtired
        - A dim night light
        - A regular bedtime
      explanation: Too little sleep, fever and irregular times can set them off. Enough sleep is the best prevention.
    de:
      text: Was macht einen Nachtschreck wahrscheinlicher?
      options:
        - Übermüdung
        - Ein schwaches Nachtlicht
        - Eine feste Schlafenszeit
      explanation: Zu wenig Schlaf, Fieber und unregelmäßige Zeiten können ihn auslösen. Genug Schlaf beugt am besten vor.
