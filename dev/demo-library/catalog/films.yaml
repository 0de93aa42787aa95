section: Film
publisher: Nordlicht Film
publicationPlace: Berlin
titles:
  - id: 112
    format: dvd
    title: Der letzte Leuchtturm
    author: Hartmann, Ines
    year: 2022
    extent: 1 DVD (117 Min.)
    audience: FSK 6
    subjects: [Spielfilm, Drama]
    summary: Ein Wärter soll sein Feuer abschalten und bekommt Besuch von der Ingenieurin, die es ersetzt.
    coverMotif: sea
    addedDaysAgo: 1729
    copies:
      - { branch: ZB }
  - id: 113
    format: dvd
    title: Schweigen am Deich
    subtitle: Der Film
    author: Kaya, Deniz
    year: 2023
    extent: 1 DVD (94 Min.)
    audience: FSK 12
    subjects: [Krimi, Literaturverfilmung]
    summary: Die Verfilmung des ersten Falls von Kommissarin Lund.
    coverMotif: sea
    addedDaysAgo: 1126
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 12 }
  - id: 114
    format: dvd
    title: Drei Tage Paris
    author: Moreau, Claire
    year: 2021
    extent: 1 DVD (106 Min.)
    audience: FSK 0
    subjects: [Spielfilm, Komödie]
    summary: Ein Ehepaar gewinnt eine Reise, eine Woche nach der Scheidung.
    coverMotif: city
    addedDaysAgo: 2013
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 23 }
      - { branch: BUS }
  - id: 115
    format: dvd
    title: Wilde Alpen
    subtitle: Ein Jahr über der Baumgrenze
    author: Gruber, Alois
    year: 2020
    extent: 1 DVD (104 Min.)
    audience: FSK 0
    subjects: [Dokumentarfilm, Alpen]
    summary: Steinbock, Bartgeier und Murmeltier durch vier Jahreszeiten.
    coverMotif: mountains
    addedDaysAgo: 2462
    copies:
      - { branch: ZB }
  - id: 116
    format: dvd
    title: Pelle Pinguin
    subtitle: Das große Abenteuer
    author: Hartmann, Ines
    year: 2024
    extent: 1 DVD (108 Min.)
    audience: FSK 0
    subjects: [Kinderfilm, Zeichentrickfilm]
    summary: Diesmal nimmt Pelle das Schiff.
    coverMotif: dots
    addedDaysAgo: 997
    copies:
      - { branch: ZB }
  - id: 117
    format: dvd
    title: Orbit
    author: Kaya, Deniz
    year: 2025
    extent: 1 DVD (105 Min.)
    audience: FSK 12
    subjects: [Spielfilm, Science-Fiction]
    summary: Zwei Astronautinnen, eine Rückkehrkapsel, neunzig Minuten.
    coverMotif: stars
    addedDaysAgo: 534
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 118
    format: dvd
    title: Revier Nord
    subtitle: Staffel 1
    author: Lehmann, Ralf
    year: 2022
    extent: 3 DVDs (360 Min.)
    audience: FSK 12
    subjects: [Krimi, Fernsehserie]
    summary: Acht Fälle für die kleinste Wache der Stadt.
    coverMotif: city
    addedDaysAgo: 1624
    copies:
      - { branch: ZB }
      - { branch: BUS }
  - id: 119
    format: dvd
    title: Die Chorprobe
    author: Moreau, Claire
    year: 2023
    extent: 1 DVD (88 Min.)
    audience: FSK 0
    subjects: [Spielfilm, Musik]
    summary: Ein zerstrittener Dorfchor erhält versehentlich eine Einladung in die Philharmonie.
    coverMotif: rings
    addedDaysAgo: 1244
    copies:
      - { branch: ZB }
  - id: 120
    format: dvd
    title: Vulkane
    subtitle: Die Macht der Erde
    author: Gruber, Alois
    year: 2019
    extent: 1 DVD (111 Min.)
    audience: FSK 0
    subjects: [Dokumentarfilm, Vulkan]
    summary: Aufnahmen vom Kraterrand auf Island, Java und Sizilien.
    coverMotif: volcano
    addedDaysAgo: 2837
    copies:
      - { branch: ZB }
  - id: 121
    format: dvd
    title: Das Mädchen und der Fuchswald
    author: Lehmann, Ralf
    year: 2018
    extent: 1 DVD (99 Min.)
    audience: FSK 6
    subjects: [Kinderfilm, Abenteuer]
    summary: Juli hat einen Sommer Zeit, um den Wald hinter dem Haus zu retten.
    coverMotif: forest
    addedDaysAgo: 3113
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 122
    format: dvd
    title: Nachtschicht
    author: Kaya, Deniz
    year: 2017
    extent: 1 DVD (94 Min.)
    audience: FSK 16
    subjects: [Spielfilm, Drama]
    summary: Eine Nacht in einer Notaufnahme, in einer einzigen Einstellung.
    addedDaysAgo: 3523
    copies:
      - { branch: ZB }
  - id: 123
    format: dvd
    title: Endstation Süden
    author: Hartmann, Ines
    year: 2026
    extent: 1 DVD (111 Min.)
    audience: FSK 0
    subjects: [Spielfilm, Komödie]
    summary: Eine Lokführerin fährt an ihrem letzten Arbeitstag einfach weiter.
    coverMotif: rails
    addedDaysAgo: 10
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 14 }
