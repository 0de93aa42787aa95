section: Zeitschrift
publisher: Lindenauer Presseverlag
publicationPlace: Lindenau
titles:
  - id: 134
    format: magazine
    title: Garten heute
    subtitle: Das Magazin für Beet und Balkon
    year: 2012
    subjects: [Garten, Zeitschrift]
    summary: Pflanzideen, Gartenporträts und der Arbeitskalender für den Monat.
    coverMotif: flowers
    addedDaysAgo: 5322
    copies:
      - { branch: ZB, issue: Heft 4, status: not_lendable }
      - { branch: ZB, issue: Heft 3, status: on_loan, dueInDays: 6 }
      - { branch: ZB, issue: Heft 2, status: on_loan, dueInDays: 2 }
      - { branch: ZB, issue: Heft 1 }
  - id: 135
    format: magazine
    title: Kochlust
    subtitle: Einfach gut essen
    year: 2015
    subjects: [Kochen, Zeitschrift]
    summary: Saisonale Rezepte für jeden Tag.
    coverMotif: plate
    addedDaysAgo: 4252
    copies:
      - { branch: ZB, issue: Heft 3 }
      - { branch: ZB, issue: Heft 2, status: on_loan, dueInDays: 9 }
      - { branch: NORD, issue: Heft 1 }
  - id: 136
    format: magazine
    title: Weitblick
    subtitle: Reportagen aus Natur und Wissenschaft
    year: 2008
    subjects: [Wissenschaft, Zeitschrift]
    summary: Große Reportagen und Fotostrecken aus aller Welt.
    coverMotif: mountains
    addedDaysAgo: 6646
    copies:
      - { branch: ZB, issue: Heft 2 }
      - { branch: ZB, issue: Heft 1 }
  - id: 137
    format: magazine
    title: Geprüft
    subtitle: Das Verbrauchermagazin
    year: 2001
    subjects: [Warentest, Zeitschrift]
    summary: Unabhängige Tests von der Waschmaschine bis zur Versicherung.
    coverMotif: geometry
    addedDaysAgo: 9162
    copies:
      - { branch: ZB, issue: Heft 3, status: not_lendable }
      - { branch: ZB, issue: Heft 2, status: on_loan, dueInDays: 4 }
      - { branch: ZB, issue: Heft 1, status: on_loan, dueInDays: 10 }
  - id: 138
    format: magazine
    title: Funkelfisch
    subtitle: Das Wissensheft für Kinder
    year: 2018
    audience: ab 6 Jahren
    subjects: [Kinderzeitschrift]
    summary: Tiere, Rätsel und Experimente.
    coverMotif: sea
    addedDaysAgo: 3139
    copies:
      - { branch: NORD, issue: Heft 2 }
      - { branch: BUS, issue: Heft 1 }
  - id: 139
    format: magazine
    title: Radzeit
    subtitle: Touren, Technik, Alltag
    year: 2016
    subjects: [Fahrrad, Zeitschrift]
    summary: Tourenvorschläge und Werkstatttipps.
    coverMotif: hills
    addedDaysAgo: 3946
    copies:
      - { branch: ZB, issue: Heft 2 }
      - { branch: ZB, issue: Heft 1 }
  - id: 140
    format: magazine
    title: Lindenauer Heimatblätter
    year: 1974
    subjects: [Lindenau, Zeitschrift]
    summary: Beiträge des Geschichtsvereins.
    addedDaysAgo: 19111
    copies:
      - { branch: ZB, issue: Heft 1, status: not_lendable }
