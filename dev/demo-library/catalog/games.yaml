section: Spiel
publisher: Würfelwerk
publicationPlace: Nürnberg
titles:
  - id: 124
    format: game
    title: Inselbauer
    subtitle: Strategiespiel für 2 bis 4 Personen
    author: Roth, Kai
    year: 2023
    extent: 1 Spiel mit Anleitung
    audience: ab 10 Jahren
    subjects: [Brettspiel, Strategie]
    summary: Häfen bauen, Waren tauschen und die Flut im Blick behalten. Eine Partie dauert etwa eine Stunde.
    coverMotif: hexagons
    addedDaysAgo: 1338
    copies:
      - { branch: ZB }
  - id: 125
    format: game
    title: Gleis an Gleis
    subtitle: Legespiel für 2 bis 5 Personen
    author: Roth, Kai
    year: 2021
    extent: 1 Spiel mit Anleitung
    audience: ab 8 Jahren
    subjects: [Brettspiel, Eisenbahn]
    summary: Wer verbindet die meisten Städte, bevor die Schienen ausgehen?
    coverMotif: rails
    addedDaysAgo: 2005
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 9 }
      - { branch: NORD }
  - id: 126
    format: game
    title: Wer war's im Schloss?
    subtitle: Kooperatives Detektivspiel
    author: Sander, Britta
    year: 2022
    extent: 1 Spiel mit Anleitung
    audience: ab 7 Jahren
    subjects: [Brettspiel, Detektiv]
    summary: Gemeinsam Hinweise sammeln, bevor die Turmuhr zwölf schlägt.
    coverMotif: geometry
    addedDaysAgo: 1610
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 19 }
  - id: 127
    format: game
    title: Hummelflug
    subtitle: Würfelspiel für die Kleinsten
    author: Sander, Britta
    year: 2020
    extent: 1 Spiel mit Anleitung
    audience: ab 3 Jahren
    subjects: [Kinderspiel, Farben]
    summary: Farben würfeln, Blüten anfliegen, Nektar heimbringen.
    coverMotif: flowers
    addedDaysAgo: 2479
    copies:
      - { branch: NORD, status: on_loan, dueInDays: 26 }
  - id: 128
    format: game
    title: Sternenhändler
    subtitle: Kartenspiel für 2 bis 6 Personen
    author: Ito, Kenji
    year: 2024
    extent: 1 Spiel mit Anleitung
    audience: ab 12 Jahren
    subjects: [Kartenspiel, Weltraum]
    summary: Bluffen und feilschen zwischen sieben Planeten.
    coverMotif: stars
    addedDaysAgo: 1003
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 15 }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 10 }
  - id: 129
    format: game
    title: Wortsalat
    subtitle: Partyspiel
    author: Ito, Kenji
    year: 2019
    extent: 1 Spiel mit Anleitung
    audience: ab 10 Jahren
    subjects: [Partyspiel, Sprache]
    summary: Neun Buchstaben, eine Sanduhr und keine Ausreden.
    coverMotif: dots
    addedDaysAgo: 2775
    copies:
      - { branch: NORD }
  - id: 130
    format: game
    title: Gipfelstürmer
    subtitle: Familienspiel
    author: Roth, Kai
    year: 2025
    extent: 1 Spiel mit Anleitung
    audience: ab 8 Jahren
    subjects: [Brettspiel, Familie]
    summary: Als Seilschaft zum Gipfel, solange das Wetter hält.
    coverMotif: mountains
    addedDaysAgo: 574
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 11 }
  - id: 131
    format: game
    title: Der Wald erwacht
    subtitle: Memospiel
    author: Sander, Britta
    year: 2023
    extent: 1 Spiel mit Anleitung
    audience: ab 4 Jahren
    subjects: [Kinderspiel, Tiere]
    summary: Welches Tier schläft unter welchem Blatt?
    coverMotif: forest
    addedDaysAgo: 1229
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 11 }
      - { branch: NORD }
      - { branch: BUS }
  - id: 132
    format: game
    title: Flucht vom Feuerberg
    subtitle: Kooperatives Abenteuerspiel
    author: Ito, Kenji
    year: 2026
    extent: 1 Spiel mit Anleitung
    audience: ab 8 Jahren
    subjects: [Brettspiel, Vulkan]
    summary: 'Alle gewinnen oder niemand: Die Lava rückt in jeder Runde vor.'
    coverMotif: volcano
    addedDaysAgo: 20
    copies:
      - { branch: ZB }
  - id: 133
    format: game
    title: Mosaik
    subtitle: Legespiel für 2 Personen
    author: Sander, Britta
    year: 2018
    extent: 1 Spiel mit Anleitung
    audience: ab 8 Jahren
    subjects: [Brettspiel, Strategie]
    summary: Abwechselnd Steine legen, bis das Muster einem gehört.
    addedDaysAgo: 3033
    copies:
      - { branch: ZB }
      - { branch: NORD }
