section: Musik
publisher: Tonspur Records
publicationPlace: Köln
titles:
  - id: 141
    format: music_cd
    title: Lieder vom Fluss
    author: Lenz, Marta
    year: 2023
    extent: 1 CD (43 Min.)
    subjects: [Liedermacher, Folk]
    summary: Zwölf Lieder für Stimme, Gitarre und Cello.
    coverMotif: hills
    addedDaysAgo: 1323
    copies:
      - { branch: ZB }
  - id: 142
    format: music_cd
    title: Blaue Stunde
    subtitle: Live im Stadtgarten
    author: Okoye, Daniel
    year: 2022
    extent: 1 CD (61 Min.)
    subjects: [Jazz, Klavier]
    summary: Ein Abend mit Klavier, Bass und Schlagzeug.
    coverMotif: rings
    addedDaysAgo: 1590
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 17 }
  - id: 143
    format: music_cd
    title: Nordlichter
    subtitle: Werke für Streichorchester
    author: Halvorsen, Ingrid
    year: 2021
    extent: 1 CD (49 Min.)
    subjects: [Klassik, Orchester]
    summary: Drei Suiten über den Winter am Polarkreis.
    coverMotif: stars
    addedDaysAgo: 1953
    copies:
      - { branch: ZB }
  - id: 144
    format: music_cd
    title: Neonregen
    author: Kaminski, Zoe
    year: 2025
    extent: 1 CD (61 Min.)
    subjects: [Pop, Elektronische Musik]
    summary: Das zweite Album, aufgenommen in einem leeren Kaufhaus.
    coverMotif: city
    addedDaysAgo: 628
    copies:
      - { branch: NORD }
  - id: 145
    format: music_cd
    title: Hüpfen, Klatschen, Stampfen
    subtitle: Bewegungslieder
    author: Lenz, Marta
    year: 2020
    extent: 1 CD (55 Min.)
    audience: ab 2 Jahren
    subjects: [Kinderlied]
    summary: Zwanzig Lieder zum Mitmachen.
    coverMotif: dots
    addedDaysAgo: 2419
    copies:
      - { branch: ZB }
      - { branch: BUS }
  - id: 146
    format: music_cd
    title: Cellosuiten
    author: Halvorsen, Ingrid
    year: 2018
    extent: 1 CD (56 Min.)
    subjects: [Klassik, Violoncello]
    summary: Sechs Suiten für Violoncello allein.
    coverMotif: rings
    addedDaysAgo: 3070
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 147
    format: music_cd
    title: Rost und Rosen
    author: Wolter, Hannes
    year: 2019
    extent: 1 CD (44 Min.)
    subjects: [Rock]
    summary: Elf Stücke aus dem Proberaum unter der Autobahn.
    coverMotif: geometry
    addedDaysAgo: 2650
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 15 }
  - id: 148
    format: music_cd
    title: Winterlieder
    subtitle: Chormusik aus fünf Jahrhunderten
    author: Brandes, Ulrike
    year: 2022
    extent: 1 CD (44 Min.)
    subjects: [Chor, Weihnachten]
    summary: Der Lindenauer Kammerchor in der Marktkirche.
    coverMotif: forest
    addedDaysAgo: 1650
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 25 }
      - { branch: BUS }
  - id: 149
    format: music_cd
    title: Tango am Hafen
    author: Okoye, Daniel
    year: 2017
    extent: 1 CD (61 Min.)
    subjects: [Tango, Weltmusik]
    summary: Bandoneon und Klavier zwischen Buenos Aires und Bremerhaven.
    addedDaysAgo: 3371
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 16 }
  - id: 150
    format: music_cd
    title: Meeresrauschen
    subtitle: Klänge zum Entspannen
    author: Brandes, Ulrike
    year: 2024
    extent: 1 CD (68 Min.)
    subjects: [Entspannung]
    summary: Eine Stunde Brandung, Wind und leises Klavier.
    coverMotif: sea
    addedDaysAgo: 939
    copies:
      - { branch: NORD }
  - id: 151
    format: music_cd
    title: Sonntagmorgen
    subtitle: Gitarrenmusik
    author: Lenz, Marta
    year: 2026
    extent: 1 CD (50 Min.)
    subjects: [Gitarre, Folk]
    summary: Vierzehn Instrumentalstücke, aufgenommen am offenen Fenster.
    coverMotif: flowers
    addedDaysAgo: 25
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 9 }
      - { branch: NORD }
  - id: 152
    format: music_cd
    title: Die vier Winde
    subtitle: Sinfonische Dichtung
    author: Halvorsen, Ingrid
    year: 2024
    extent: 1 CD (47 Min.)
    subjects: [Klassik, Orchester]
    summary: Ein Konzertmitschnitt aus der Lindenauer Stadthalle.
    coverMotif: mountains
    addedDaysAgo: 966
    copies:
      - { branch: ZB }
  - id: 153
    format: music_cd
    title: Bassstation
    author: Kaminski, Zoe
    year: 2022
    extent: 1 CD (67 Min.)
    subjects: [Elektronische Musik]
    summary: 'Das Debüt: neun Stücke aus Synthesizern und Bahnhofsgeräuschen.'
    coverMotif: hexagons
    addedDaysAgo: 1625
    copies:
      - { branch: ZB }
