section: Dinge
publisher: Bibliothek der Dinge
publicationPlace: Lindenau
titles:
  - id: 201
    format: other
    title: Teleskop
    subtitle: Spiegelteleskop mit Stativ
    year: 2024
    extent: 1 Gerät mit Tasche und Sternkarte
    subjects: [Astronomie, Bibliothek der Dinge]
    summary: Zeigt Mondkrater und die Ringe des Saturn. In zehn Minuten aufgebaut.
    coverMotif: stars
    addedDaysAgo: 420
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 8 }
  - id: 202
    format: other
    title: Strommessgerät
    year: 2022
    extent: 1 Gerät mit Anleitung
    subjects: [Energiesparen, Bibliothek der Dinge]
    summary: Misst an der Steckdose, was Kühlschrank und Fernseher verbrauchen.
    addedDaysAgo: 1200
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 203
    format: other
    title: Ukulele
    subtitle: Mit Stimmgerät und Grifftabelle
    year: 2025
    extent: 1 Instrument mit Tasche
    subjects: [Musikinstrument, Bibliothek der Dinge]
    summary: Vier Saiten zum Ausprobieren, bevor man selbst eine kauft.
    coverMotif: rings
    addedDaysAgo: 200
    copies:
      - { branch: NORD }
