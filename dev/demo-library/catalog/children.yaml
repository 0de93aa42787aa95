section: Kinder
publisher: Funkelfisch Verlag
publicationPlace: Hamburg
titles:
  - id: 85
    format: book
    title: Der Drache, der nicht schlafen wollte
    author: Fuchs, Lotta
    year: 2023
    isbn: '9783999800851'
    extent: 32 Seiten
    audience: ab 3 Jahren
    subjects: [Bilderbuch, Drache, Einschlafen]
    summary: Fridolin ist überhaupt nicht müde. Nur sein Feuer gähnt schon.
    coverMotif: stars
    addedDaysAgo: 1329
    copies:
      - { branch: NORD }
  - id: 86
    format: book
    title: Pelle Pinguin fährt Bus
    author: Fuchs, Lotta
    year: 2021
    isbn: '9783999800868'
    extent: 32 Seiten
    audience: ab 3 Jahren
    subjects: [Bilderbuch, Pinguin]
    summary: Pelle will zum Südpol. Die Linie 7 fährt immerhin bis zum Freibad.
    coverMotif: city
    addedDaysAgo: 1896
    copies:
      - { branch: ZB }
  - id: 87
    format: book
    title: Mia und das Mondschaf
    author: Engel, Marie
    year: 2024
    isbn: '9783999800875'
    extent: 40 Seiten
    audience: ab 4 Jahren
    subjects: [Bilderbuch, Mond]
    summary: Ein Schaf fällt beim Zählen aus dem Traum und muss vor dem Morgen zurück.
    coverMotif: stars
    addedDaysAgo: 970
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 10 }
  - id: 88
    format: book
    title: Die Kastanienbande und der Fahrraddieb
    author: Winkler, Paul
    year: 2021
    isbn: '9783999800882'
    extent: 208 Seiten
    series: Die Kastanienbande
    seriesNumber: '1'
    audience: ab 8 Jahren
    subjects: [Kinderkrimi, Detektiv, Freundschaft]
    summary: Vor der Schule verschwinden nur rote Räder. Vier Kinder und ein Dackel legen sich auf die Lauer.
    coverMotif: city
    addedDaysAgo: 2030
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 24 }
      - { branch: NORD }
  - id: 89
    format: book
    title: Die Kastanienbande im Geisterzug
    author: Winkler, Paul
    year: 2022
    isbn: '9783999800899'
    extent: 160 Seiten
    series: Die Kastanienbande
    seriesNumber: '2'
    audience: ab 8 Jahren
    subjects: [Kinderkrimi, Detektiv, Eisenbahn]
    summary: Um Mitternacht pfeift auf der stillgelegten Strecke eine Lok.
    coverMotif: rails
    addedDaysAgo: 1691
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 6 }
  - id: 90
    format: book
    title: Die Kastanienbande und der Schatz im Moor
    author: Winkler, Paul
    year: 2024
    isbn: '9783999800905'
    extent: 112 Seiten
    series: Die Kastanienbande
    seriesNumber: '3'
    audience: ab 8 Jahren
    subjects: [Kinderkrimi, Detektiv, Schatzsuche]
    summary: Auf der Klassenfahrt taucht eine halbe Karte auf. Die andere Hälfte hat der Herbergsvater.
    coverMotif: forest
    addedDaysAgo: 930
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 7 }
      - { branch: BUS, status: on_loan, dueInDays: 6 }
  - id: 91
    format: book
    title: Wie funktioniert ein Vulkan?
    subtitle: Sachwissen mit Klappen
    author: Steiner, Maja
    year: 2022
    isbn: '9783999800912'
    extent: 24 Seiten
    audience: ab 6 Jahren
    subjects: [Vulkan, Kindersachbuch]
    summary: Ein Blick in den Berg, mit einem Experiment für die Küche.
    coverMotif: volcano
    addedDaysAgo: 1665
    copies:
      - { branch: NORD, status: on_loan, dueInDays: 8 }
  - id: 92
    format: book
    title: Dinosaurier
    subtitle: Riesen der Urzeit
    author: Roth, Emil
    year: 2023
    isbn: '9783999800929'
    extent: 64 Seiten
    audience: ab 6 Jahren
    subjects: [Dinosaurier, Kindersachbuch]
    summary: Wer war am größten, wer am schnellsten, und woher wissen wir das?
    coverMotif: volcano
    addedDaysAgo: 1313
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 1 }
  - id: 93
    format: book
    title: Ronja Rakete fliegt zum Mars
    author: Engel, Marie
    year: 2025
    isbn: '9783999800936'
    extent: 56 Seiten
    audience: ab 6 Jahren
    subjects: [Weltraum, Erstlesebuch]
    summary: Aus drei Umzugskartons baut Ronja ein Raumschiff. Dass es startet, war nicht geplant.
    coverMotif: stars
    addedDaysAgo: 606
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 94
    format: book
    title: Das Internat der Wolkenreiter
    author: Eschenbach, Ylva
    year: 2023
    isbn: '9783999800943'
    extent: 192 Seiten
    audience: ab 10 Jahren
    subjects: [Fantasy, Internat]
    summary: Jaro hat Höhenangst und ein Stipendium für die höchste Schule der Welt.
    coverMotif: mountains
    addedDaysAgo: 1309
    copies:
      - { branch: ZB }
  - id: 95
    format: book
    title: Elf Freunde und ein Huhn
    author: Roth, Emil
    year: 2022
    isbn: '9783999800950'
    extent: 144 Seiten
    audience: ab 8 Jahren
    subjects: [Fußball, Humor]
    summary: Seit Henne Berta im Tor sitzt, hat der SV Lindenau nicht mehr verloren.
    coverMotif: hills
    addedDaysAgo: 1718
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 96
    format: audiobook
    title: Die Kastanienbande und der Fahrraddieb
    subtitle: Hörspiel
    author: Winkler, Paul
    year: 2022
    isbn: '9783999800967'
    extent: 1 CD (62 Min.)
    audience: ab 6 Jahren
    subjects: [Kinderkrimi, Hörspiel]
    summary: Der erste Fall der Kastanienbande mit Musik und Geräuschen.
    coverMotif: city
    addedDaysAgo: 1501
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 23 }
  - id: 97
    format: audiobook
    title: Gute Nacht, kleiner Dachs
    subtitle: Geschichten zum Einschlafen
    author: Fuchs, Lotta
    narrator: Winter, Johanna
    year: 2024
    isbn: '9783999800974'
    extent: 1 CD (55 Min.)
    audience: ab 3 Jahren
    subjects: [Einschlafen, Tiere]
    summary: Zwölf leise Geschichten aus dem Wald.
    coverMotif: forest
    addedDaysAgo: 1002
    copies:
      - { branch: NORD }
  - id: 98
    format: book
    title: Oma Ottilie zieht ins Baumhaus
    author: Engel, Marie
    year: 2020
    isbn: '9783999800981'
    extent: 112 Seiten
    audience: ab 7 Jahren
    subjects: [Großmutter, Humor]
    summary: Ins Heim? Oma hat eine bessere Idee, sechs Meter über dem Garten.
    coverMotif: forest
    addedDaysAgo: 2275
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 17 }
  - id: 99
    format: book
    title: Mein erstes Gartenbuch
    author: Krüger, Maren
    year: 2021
    isbn: '9783999800998'
    extent: 48 Seiten
    audience: ab 5 Jahren
    subjects: [Garten, Kindersachbuch]
    summary: 'Kresse, Kürbis, Sonnenblume: säen, gießen, staunen.'
    coverMotif: flowers
    addedDaysAgo: 1910
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS }
  - id: 100
    format: book
    title: Der Wal im Schwimmbad
    author: Jansen, Finn
    year: 2026
    isbn: '9783999801001'
    extent: 32 Seiten
    audience: ab 4 Jahren
    subjects: [Bilderbuch, Wal, Mut]
    summary: Ole traut sich nicht ins Tiefe. Der Wal traut sich nicht ins Flache.
    coverMotif: sea
    addedDaysAgo: 6
    copies:
      - { branch: ZB }
  - id: 101
    format: book
    title: Zwischen uns der Sommer
    subtitle: Jugendroman
    author: Jansen, Finn
    year: 2024
    isbn: '9783999801018'
    extent: 96 Seiten
    audience: ab 14 Jahren
    subjects: [Jugendbuch, Erste Liebe]
    summary: Ein Ferienjob am Kiosk, ein geliehenes Boot und sechs Wochen, um etwas zu sagen.
    coverMotif: sea
    addedDaysAgo: 915
    copies:
      - { branch: ZB }
  - id: 102
    format: ebook
    title: Level 13
    subtitle: Jugendthriller
    author: Reinhardt, Timo
    year: 2023
    isbn: '9783999801025'
    extent: 1 Online-Ressource (400 Seiten)
    audience: ab 12 Jahren
    subjects: [Jugendbuch, Computerspiel]
    summary: Das Spiel hat zwölf Level. Das dreizehnte beginnt vor Noahs Haustür.
    coverMotif: hexagons
    addedDaysAgo: 1393
  - id: 103
    format: book
    title: Käpt'n Krümel und die Keksinsel
    author: Roth, Emil
    year: 2019
    isbn: '9783999801032'
    extent: 144 Seiten
    audience: ab 5 Jahren
    subjects: [Pirat, Vorlesebuch]
    summary: Die gefräßigste Mannschaft der sieben Meere sucht Land.
    coverMotif: sea
    addedDaysAgo: 2739
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 11 }
      - { branch: NORD }
  - id: 104
    format: book
    title: Programmieren mit Robo
    subtitle: Erste Schritte am Computer
    author: Neumann, Jan
    year: 2024
    isbn: '9783999801049'
    extent: 144 Seiten
    audience: ab 8 Jahren
    subjects: [Programmierung, Kindersachbuch]
    summary: Mit bunten Bausteinen zum ersten eigenen Spiel.
    coverMotif: geometry
    addedDaysAgo: 970
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 7 }
  - id: 105
    format: book
    title: Ponyhof Apfelwiese
    subtitle: Ein Fohlen im Schnee
    author: Engel, Marie
    year: 2022
    isbn: '9783999801056'
    extent: 208 Seiten
    audience: ab 7 Jahren
    subjects: [Pferd, Freundschaft]
    summary: In der kältesten Nacht des Jahres kommt der Tierarzt nicht durch.
    coverMotif: hills
    addedDaysAgo: 1707
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 2 }
      - { branch: NORD }
  - id: 106
    format: book
    title: Wimmelbuch Lindenau
    author: Jansen, Finn
    year: 2023
    isbn: '9783999801063'
    extent: 16 Seiten
    audience: ab 2 Jahren
    subjects: [Bilderbuch, Lindenau]
    summary: 'Marktplatz, Freibad, Bücherbus: Wo steckt der Dackel?'
    coverMotif: city
    addedDaysAgo: 1340
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 26 }
  - id: 107
    format: book
    title: Das Faultier hat es eilig
    author: Fuchs, Lotta
    year: 2025
    isbn: '9783999801070'
    extent: 32 Seiten
    audience: ab 3 Jahren
    subjects: [Bilderbuch, Tiere]
    summary: Morgen hat der Tukan Geburtstag. Das Faultier ist schon seit März unterwegs.
    coverMotif: flowers
    addedDaysAgo: 544
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 16 }
  - id: 108
    format: book
    title: Warum ist das Meer salzig?
    subtitle: Hundert Kinderfragen
    author: Okafor, Tom
    year: 2021
    isbn: '9783999801087'
    extent: 144 Seiten
    audience: ab 6 Jahren
    subjects: [Kindersachbuch, Wissen]
    summary: Kurze Antworten auf Fragen, bei denen Erwachsene ins Stottern kommen.
    coverMotif: sea
    addedDaysAgo: 1990
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 20 }
      - { branch: BUS }
  - id: 109
    format: book
    title: Ritterin Rosa
    author: Roth, Emil
    year: 2024
    isbn: '9783999801094'
    extent: 48 Seiten
    audience: ab 6 Jahren
    subjects: [Ritter, Erstlesebuch]
    summary: Die Rüstung ist zu groß, das Pferd ein Esel und das Turnier schon morgen.
    coverMotif: hills
    addedDaysAgo: 855
    copies:
      - { branch: ZB }
  - id: 110
    format: audiobook
    title: Märchen aus aller Welt
    author: Engel, Marie
    narrator: Bach, Simon
    year: 2019
    isbn: '9783999801100'
    extent: 6 CDs (438 Min.)
    audience: ab 5 Jahren
    subjects: [Märchen]
    summary: Vierzehn Märchen von Island bis Indonesien.
    coverMotif: stars
    addedDaysAgo: 2597
    copies:
      - { branch: NORD, status: on_loan, dueInDays: 2 }
  - id: 111
    format: book
    title: Nachts im Museum der Tiere
    subtitle: Comic
    author: Jansen, Finn
    year: 2022
    isbn: '9783999801117'
    extent: 96 Seiten
    audience: ab 8 Jahren
    subjects: [Comic, Museum]
    summary: Wenn das Licht ausgeht, streiten Mammut und Dodo über die Aufsicht.
    coverMotif: dots
    addedDaysAgo: 1547
    copies:
      - { branch: ZB }
