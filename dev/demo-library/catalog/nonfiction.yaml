section: Sach
publisher: Edition Weitblick
publicationPlace: München
titles:
  - id: 57
    format: book
    title: Sterne für Anfänger
    subtitle: Der Nachthimmel in zwölf Spaziergängen
    author: Okafor, Tom
    year: 2026
    isbn: '9783999800578'
    extent: 448 Seiten
    subjects: [Astronomie, Sternbild]
    summary: 'Für jeden Monat ein Abendspaziergang: Was am Himmel steht, wie man es ohne Teleskop findet und welche Geschichten dazugehören.'
    coverMotif: stars
    addedDaysAgo: 2
    copies:
      - { branch: NORD, status: on_loan, dueInDays: 20 }
  - id: 58
    format: book
    title: Brot und Salz
    subtitle: Backen mit Zeit und Sauerteig
    author: Kovač, Mira
    year: 2026
    isbn: '9783999800585'
    extent: 240 Seiten
    subjects: [Backen, Brot, Kochbuch]
    summary: Sechzig Rezepte vom ersten Anstellgut bis zur Pogača der Großmutter, mit Zeitplänen für Berufstätige.
    coverMotif: plate
    addedDaysAgo: 3
    copies:
      - { branch: NORD }
  - id: 59
    format: book
    title: Vulkane
    subtitle: Feuer aus der Tiefe
    author: Steiner, Maja
    year: 2023
    isbn: '9783999800592'
    extent: 448 Seiten
    subjects: [Vulkan, Geologie]
    summary: Eine Vulkanologin erklärt, warum die Erde Feuer spuckt, und führt vom Ätna bis in die Eifel.
    coverMotif: volcano
    addedDaysAgo: 1196
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 60
    format: book
    title: Öko-Küche
    subtitle: Saisonal kochen, wenig wegwerfen
    author: Krüger, Maren
    year: 2022
    isbn: '9783999800608'
    extent: 384 Seiten
    subjects: [Kochbuch, Nachhaltigkeit]
    summary: Hundert Alltagsgerichte nach dem Saisonkalender, mit Ideen für Schalen, Blätter und Reste.
    coverMotif: plate
    addedDaysAgo: 1620
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 3 }
      - { branch: NORD }
  - id: 61
    format: book
    title: C++ für Einsteiger
    subtitle: Programmieren lernen in 30 Projekten
    author: Neumann, Jan
    year: 2024
    isbn: '9783999800615'
    extent: 384 Seiten
    subjects: [Programmierung, Informatik]
    summary: Vom ersten Programm bis zum eigenen Spiel, mit Übungen und Lösungen.
    coverMotif: geometry
    addedDaysAgo: 910
    copies:
      - { branch: ZB }
  - id: 62
    format: ebook
    title: Python im Alltag
    subtitle: Lästige Aufgaben automatisieren
    author: Neumann, Jan
    year: 2025
    isbn: '9783999800622'
    extent: 1 Online-Ressource (288 Seiten)
    subjects: [Programmierung, Informatik]
    summary: 'Dateien sortieren, Tabellen auswerten, Erinnerungen verschicken: kleine Programme für Menschen ohne Vorkenntnisse.'
    coverMotif: hexagons
    addedDaysAgo: 563
  - id: 63
    format: book
    title: Das geheime Leben der Moore
    author: Tiedemann, Birte
    year: 2023
    isbn: '9783999800639'
    extent: 464 Seiten
    subjects: [Moor, Klimaschutz, Natur]
    summary: Warum nasse Böden das Klima schützen und wer in ihnen wohnt.
    coverMotif: forest
    addedDaysAgo: 1307
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 13 }
  - id: 64
    format: book
    title: Der Balkongarten
    subtitle: Gemüse auf vier Quadratmetern
    author: Krüger, Maren
    year: 2024
    isbn: '9783999800646'
    extent: 224 Seiten
    subjects: [Garten, Gemüse, Balkon]
    summary: Pflanzpläne für Sonne und Schatten, von der Aussaat bis zur Urlaubsbewässerung.
    coverMotif: flowers
    addedDaysAgo: 1018
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 9 }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 19 }
  - id: 65
    format: book
    title: Wandern rund um Lindenau
    subtitle: 40 Touren mit Bus und Bahn
    author: Förster, Uwe
    year: 2025
    isbn: '9783999800653'
    extent: 208 Seiten
    subjects: [Wandern, Lindenau, Reiseführer]
    summary: Vierzig Rundwege zwischen Mühlbachtal und Hoher Linde, alle ohne Auto erreichbar.
    coverMotif: hills
    addedDaysAgo: 514
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS }
      - { branch: ZB, status: not_lendable }
  - id: 66
    format: book
    title: Geschichte der Stadt Lindenau
    subtitle: In drei Bänden
    author: Mertens, Gisela
    year: 2015
    isbn: '9783999800660'
    extent: 3 Bände
    subjects: [Lindenau, Stadtgeschichte]
    summary: Das Standardwerk zur Stadtgeschichte, von der ersten Urkunde 1147 bis zur Gegenwart.
    coverMotif: city
    addedDaysAgo: 4088
    copies:
      - { branch: ZB, issue: Band 1 }
      - { branch: ZB, issue: Band 2, status: on_loan, dueInDays: 11 }
      - { branch: ZB, issue: Band 3, status: on_loan, dueInDays: 19 }
  - id: 67
    format: book
    title: Geld verstehen
    subtitle: Konto, Rente, Rücklagen
    author: Brandt, Sophie
    year: 2025
    isbn: '9783999800677'
    extent: 480 Seiten
    subjects: [Finanzen, Ratgeber]
    summary: Was man über Geld wissen muss, erklärt an sieben Haushalten.
    coverMotif: geometry
    addedDaysAgo: 561
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 24 }
  - id: 68
    format: ebook
    title: Gut schlafen
    subtitle: Was die Forschung wirklich weiß
    author: Haddad, Samir
    year: 2024
    isbn: '9783999800684'
    extent: 1 Online-Ressource (224 Seiten)
    subjects: [Schlaf, Gesundheit]
    summary: Ein Schlafmediziner trennt Mythen von Befunden und stellt ein Programm für sechs Wochen vor.
    coverMotif: stars
    addedDaysAgo: 1018
  - id: 69
    format: book
    title: Diskriminierung erkennen
    subtitle: Ein Handbuch für Schule und Beruf
    author: Mensah, Abena
    year: 2022
    isbn: '9783999800691'
    extent: 480 Seiten
    subjects: [Gesellschaft, Gleichbehandlung]
    summary: Fallbeispiele, Rechtslage und Gesprächshilfen für den Alltag.
    coverMotif: dots
    addedDaysAgo: 1505
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 12 }
  - id: 70
    format: book
    title: Die Alpen
    subtitle: Eine Naturgeschichte
    author: Steiner, Maja
    year: 2020
    isbn: '9783999800707'
    extent: 240 Seiten
    subjects: [Alpen, Geologie, Natur]
    summary: Wie aus einem Meeresboden ein Gebirge wurde und was die Wärme mit ihm macht.
    coverMotif: mountains
    addedDaysAgo: 2229
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 9 }
  - id: 71
    format: book
    title: Deutsch im Alltag
    subtitle: Übungsbuch A2
    author: Lorenz, Katja
    year: 2023
    isbn: '9783999800714'
    extent: 192 Seiten
    subjects: [Deutsch als Fremdsprache, Lehrbuch]
    summary: 'Einkaufen, Arztbesuch, Elternabend: Dialoge und Übungen mit Lösungen.'
    coverMotif: dots
    addedDaysAgo: 1394
    copies:
      - { branch: ZB }
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS }
  - id: 72
    format: book
    title: Mit dem Nachtzug durch Europa
    subtitle: 25 Reisen im Schlaf
    author: Förster, Uwe
    year: 2024
    isbn: '9783999800721'
    extent: 224 Seiten
    subjects: [Reiseführer, Eisenbahn, Europa]
    summary: Strecken, Abteile und Ankunftsmorgen von Stockholm bis Palermo.
    coverMotif: rails
    addedDaysAgo: 880
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 21 }
  - id: 73
    format: book
    title: Bienen halten
    subtitle: Das erste Jahr am eigenen Stock
    author: Tiedemann, Birte
    year: 2021
    isbn: '9783999800738'
    extent: 416 Seiten
    subjects: [Imkerei, Biene]
    summary: Monat für Monat durch das Bienenjahr, mit Einkaufsliste und Notfallplan.
    coverMotif: hexagons
    addedDaysAgo: 2002
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 21 }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 5 }
  - id: 74
    format: book
    title: Reparieren statt wegwerfen
    subtitle: Haushalt, Fahrrad, Kleidung
    author: Wolter, Hannes
    year: 2022
    isbn: '9783999800745'
    extent: 352 Seiten
    subjects: [Heimwerken, Nachhaltigkeit]
    summary: Achtzig Reparaturen in Bildern, sortiert nach Schwierigkeit.
    coverMotif: geometry
    addedDaysAgo: 1736
    copies:
      - { branch: ZB }
  - id: 75
    format: audiobook
    title: Eine kurze Geschichte der Zeitmessung
    author: Okafor, Tom
    narrator: Bach, Simon
    year: 2023
    isbn: '9783999800752'
    extent: 6 CDs (441 Min.)
    subjects: [Uhr, Wissenschaftsgeschichte]
    summary: Von der Sonnenuhr zur Atomsekunde, und warum wir trotzdem zu spät kommen.
    coverMotif: rings
    addedDaysAgo: 1389
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 76
    format: book
    title: Yoga für den Rücken
    subtitle: 15 Minuten am Tag
    author: Nair, Priya
    year: 2023
    isbn: '9783999800769'
    extent: 240 Seiten
    subjects: [Yoga, Gesundheit]
    summary: Zwölf kurze Übungsfolgen für Schreibtischmenschen.
    coverMotif: rings
    addedDaysAgo: 1133
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 77
    format: book
    title: Die ersten drei Jahre
    subtitle: Gelassen durch die Kleinkindzeit
    author: Lorenz, Katja
    year: 2021
    isbn: '9783999800776'
    extent: 416 Seiten
    subjects: [Erziehung, Kleinkind]
    summary: Antworten auf die Fragen, die Eltern nachts um drei haben.
    coverMotif: dots
    addedDaysAgo: 1901
    copies:
      - { branch: ZB }
  - id: 78
    format: ebook
    title: Künstliche Intelligenz
    subtitle: Was sie kann und was nicht
    author: Mensah, Abena
    year: 2026
    isbn: '9783999800783'
    extent: 1 Online-Ressource (304 Seiten)
    subjects: [Informatik, Gesellschaft]
    summary: Eine Einführung ohne Formeln, mit Beispielen aus Klinik, Amt und Klassenzimmer.
    coverMotif: hexagons
    addedDaysAgo: 15
  - id: 79
    format: book
    title: Levante vegetarisch
    subtitle: Rezepte aus Beirut und Aleppo
    author: Haddad, Rima
    year: 2024
    isbn: '9783999800790'
    extent: 368 Seiten
    subjects: [Kochbuch, Vegetarische Küche]
    summary: Mezze, Eintöpfe und Süßes für große Tische.
    coverMotif: plate
    addedDaysAgo: 841
    copies:
      - { branch: ZB }
  - id: 80
    format: book
    title: Das Wattenmeer
    subtitle: Ein Naturführer
    author: Tiedemann, Birte
    year: 2019
    isbn: '9783999800806'
    extent: 416 Seiten
    subjects: [Nordsee, Natur, Wattenmeer]
    summary: Zweihundert Tiere und Pflanzen zwischen Ebbe und Flut bestimmen.
    coverMotif: sea
    addedDaysAgo: 2777
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 11 }
      - { branch: NORD, status: on_loan, dueInDays: 25 }
  - id: 81
    format: book
    title: Bauhaus für alle
    subtitle: Ideen, die den Alltag formten
    author: Mertens, Gisela
    year: 2019
    isbn: '9783999800813'
    extent: 352 Seiten
    subjects: [Design, Architektur]
    summary: Fünfzig Gegenstände und die Menschen, die sie entwarfen.
    coverMotif: geometry
    addedDaysAgo: 2733
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 82
    format: book
    title: Wörterbuch der Lindenauer Mundart
    author: Mertens, Gisela
    year: 1998
    isbn: '9783999800820'
    extent: 480 Seiten
    subjects: [Lindenau, Mundart, Wörterbuch]
    summary: Sechstausend Stichwörter mit Belegen. Nur im Lesesaal.
    addedDaysAgo: 10393
    copies:
      - { branch: ZB, status: not_lendable }
  - id: 83
    format: book
    title: Bewerben mit Plan
    subtitle: Anschreiben, Lebenslauf, Gespräch
    author: Brandt, Sophie
    year: 2023
    isbn: '9783999800837'
    extent: 240 Seiten
    subjects: [Bewerbung, Ratgeber]
    summary: Muster und Checklisten für Ausbildung, Wechsel und Wiedereinstieg.
    addedDaysAgo: 1261
    copies:
      - { branch: ZB }
      - { branch: ZB, status: lost }
      - { branch: NORD, status: hidden }
  - id: 84
    format: book
    title: Aquarell in zehn Minuten
    subtitle: Kleine Motive für jeden Tag
    author: Nair, Priya
    year: 2026
    isbn: '9783999800844'
    extent: 400 Seiten
    subjects: [Malen, Aquarell]
    summary: Fünfzig Motive, die mit drei Farben und einem Pinsel gelingen.
    coverMotif: flowers
    addedDaysAgo: 18
    copies:
      - { branch: ZB }
