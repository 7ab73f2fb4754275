title:
  en: Bedtime routines
  de: Abendroutinen
questions:
  - correct_option: 3
    en:
      text: What matters most in a bedtime routine?
      options:
        - That it includes a warm bath
        - That it offers something new each night
        - That the steps keep the same order
      explanation: Repetition makes the evening predictable and turns the steps into a signal for sleep. A bath is optional.
    de:
      text: Was ist bei einer Abendroutine am wichtigsten?
      options:
        - Dass ein warmes Bad dazugehört
        - Dass sie jeden Abend etwas Neues bietet
        - Dass die Reihenfolge gleich bleibt
      explanation: Wiederholung macht den Abend vorhersehbar und die Schritte zum Schlafsignal. Ein Bad muss nicht sein.
  - correct_option: 1
    en:
      text: How long should you try a new routine before judging it?
      options:
        - About two weeks
        - Two or three evenings
        - At least half a year
      explanation: The first evenings can be livelier than usual. In a trial, children fell asleep sooner and woke less after two weeks.
    de:
      text: Wie lange solltest du eine neue Routine ausprobieren, bevor du urteilst?
      options:
        - Etwa zwei Wochen
        - Zwei oder drei Abende
        - Mindestens ein halbes Jahr
      explanation: Die ersten Abende können lebhafter sein als sonst. In einer Studie schliefen Kinder nach zwei Wochen schneller ein und wachten seltener auf.
  - correct_option: 2
    en:
      text: Which order leads best towards sleep?
      options:
        - Story in bed, teeth, milk, song
        - Milk, teeth, story in bed, song
        - Teeth, story in bed, milk in the kitchen
      explanation: Food comes before the teeth, and the calm, close part comes last, in the place where your child sleeps.
    de:
      text: Welche Reihenfolge führt am besten zum Schlaf?
      options:
        - Geschichte im Bett, Zähne, Milch, Lied
        - Milch, Zähne, Geschichte im Bett, Lied
        - Zähne, Geschichte im Bett, Milch in der Küche
      explanation: Essen und Milch kommen vor dem Zähneputzen. Der ruhige Teil mit viel Nähe kommt zuletzt, dort, wo dein Kind schläft.
  - correct_option: 1
    en:
      text: Your child refuses to get changed. Which question helps most?
      options:
        - “Blue pyjamas or striped ones?”
        - “Shall we go to bed now?”
        - “Do you want to lose your cuddle?”
      explanation: You decide that it is bedtime, and your child gets a say in how. Both options should be fine with you.
    de:
      text: Dein Kind will sich nicht umziehen. Welche Frage hilft am ehesten?
      options:
        - „Blauer Schlafanzug oder gestreifter?“
        - „Wollen wir jetzt ins Bett gehen?“
        - „Soll das Kuscheln heute etwa ausfallen?“
      explanation: Du entscheidest, dass Schlafenszeit ist, und dein Kind redet beim Wie mit. Beide Möglichkeiten sollten für dich passen.
  - correct_option: 3
    en:
      text: What is a good thing to award a star for?
      options:
        - Falling asleep within ten minutes
        - Not waking up during the night
        - Coming to brush teeth when asked
      explanation: Reward what your child can control. Nobody can fall asleep or stay asleep by trying.
    de:
      text: Wofür eignet sich ein Stern?
      options:
        - Für Einschlafen in zehn Minuten
        - Für eine Nacht ohne Aufwachen
        - Dafür, gleich zum Zähneputzen zu kommen
      explanation: Belohne, was dein Kind steuern kann. Einschlafen und Durchschlafen gelingen niemandem durch Anstrengung.
  - correct_option: 2
    en:
      text: You missed the routine yesterday. What now?
      options:
        - Make tonight’s routine twice as long
        - Carry on as usual tonight
        - Start again with different steps
      explanation: One missed evening undoes nothing. What counts is using the routine on most nights.
    de:
      text: Gestern ist die Routine ausgefallen. Was nun?
      options:
        - Sie heute doppelt so lang machen
        - Heute wie gewohnt weitermachen
        - Mit anderen Schritten neu anfangen
      explanation: Ein ausgefallener Abend macht nichts zunichte. Es zählt, dass ihr die Routine an den meisten Abenden nutzt.
