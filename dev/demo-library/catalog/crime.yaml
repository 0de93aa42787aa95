section: Krimi
publisher: Küstenverlag
publicationPlace: Kiel
titles:
  - id: 1
    format: book
    title: Nebel über dem Watt
    subtitle: Kriminalroman
    author: Brodersen, Hanna
    year: 2024
    isbn: '9783999800011'
    extent: 384 Seiten
    series: Kommissarin Lund
    seriesNumber: '3'
    subjects: [Krimi, Nordfriesland, Hallig]
    summary: Ein Fischer verschwindet, und auf der Hallig will niemand etwas gesehen haben. Kommissarin Lund kehrt an den Ort ihrer Kindheit zurück und stößt auf eine Abmachung, die seit der Sturmflut von 1976 gilt. Als der Nebel die Fähre festhält, ist sie mit einundzwanzig Verdächtigen allein.
    coverMotif: sea
    addedDaysAgo: 925
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 22 }
      - { branch: NORD, status: reserved }
  - id: 2
    format: ebook
    title: Das letzte Gleis
    subtitle: Kriminalroman
    author: Aydin, Murat
    year: 2025
    isbn: '9783999800028'
    extent: 1 Online-Ressource (320 Seiten)
    subjects: [Krimi, Eisenbahn, Ruhrgebiet]
    summary: Im stillgelegten Rangierbahnhof von Hamm liegt ein Toter mit einer Fahrkarte von 1989. Bahnpolizist Demir folgt ihr bis in die eigene Familie.
    coverMotif: rails
    addedDaysAgo: 582
  - id: 3
    format: audiobook
    title: Tod im Weinberg
    subtitle: Ein Moselkrimi
    author: Weiß, Clara
    narrator: Reuter, Katharina
    year: 2023
    isbn: '9783999800035'
    extent: 6 CDs (427 Min.)
    subjects: [Krimi, Mosel, Weinbau]
    summary: Am Morgen der Lese liegt der Kellermeister zwischen den Reben. Winzerin Josefine Thiel glaubt nicht an einen Sturz.
    coverMotif: hills
    addedDaysAgo: 1339
    copies:
      - { branch: ZB }
  - id: 4
    format: book
    title: Die stille Zeugin
    subtitle: Kriminalroman
    author: Lindqvist, Paul
    year: 2022
    isbn: '9783999800042'
    extent: 224 Seiten
    subjects: [Krimi, Schweden, Gericht]
    summary: Eine gehörlose Frau hat den Mord am See beobachtet. Nur ihre Dolmetscherin merkt, dass sie etwas verschweigt.
    coverMotif: forest
    addedDaysAgo: 1553
    copies:
      - { branch: NORD }
  - id: 5
    format: book
    title: Kalte Spur
    subtitle: Thriller
    author: Marx, Eva
    year: 2021
    isbn: '9783999800059'
    extent: 304 Seiten
    subjects: [Krimi, Thriller, Alpen]
    summary: Der Gletscher gibt nach dreißig Jahren eine Leiche frei. Die Bergführerin, die damals als Einzige zurückkam, ist heute Bürgermeisterin.
    coverMotif: mountains
    addedDaysAgo: 1968
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 9 }
  - id: 6
    format: book
    title: Schweigen am Deich
    subtitle: Kriminalroman
    author: Brodersen, Hanna
    year: 2020
    isbn: '9783999800066'
    extent: 208 Seiten
    series: Kommissarin Lund
    seriesNumber: '1'
    subjects: [Krimi, Nordfriesland]
    summary: Der Deichgraf wird tot im Siel gefunden. In ihrem ersten Fall lernt Kommissarin Lund, wie lange ein Dorf den Mund halten kann.
    coverMotif: sea
    addedDaysAgo: 2280
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS, status: in_transit }
  - id: 7
    format: book
    title: Springflut
    subtitle: Kriminalroman
    author: Brodersen, Hanna
    year: 2022
    isbn: '9783999800073'
    extent: 480 Seiten
    series: Kommissarin Lund
    seriesNumber: '2'
    subjects: [Krimi, Nordfriesland]
    summary: Eine Wattwanderung endet mit einer Person zu wenig. Lund bleiben sechs Stunden, bis das Wasser alle Spuren nimmt.
    coverMotif: sea
    addedDaysAgo: 1539
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 5 }
      - { branch: ZB, status: on_loan, dueInDays: 17 }
  - id: 8
    format: ebook
    title: Das Licht von Süderoog
    subtitle: Kriminalroman
    author: Brodersen, Hanna
    year: 2026
    isbn: '9783999800080'
    extent: 1 Online-Ressource (400 Seiten)
    series: Kommissarin Lund
    seriesNumber: '4'
    subjects: [Krimi, Nordfriesland]
    summary: Auf der unbewohnten Sandbank brennt nachts eine Lampe. Wer nachsieht, kommt nicht zurück.
    coverMotif: sea
    addedDaysAgo: 135
  - id: 9
    format: book
    title: Möwen lügen nicht
    subtitle: Ostseekrimi
    author: Petersen, Jörn
    year: 2023
    isbn: '9783999800097'
    extent: 432 Seiten
    subjects: [Krimi, Ostsee, Humor]
    summary: Strandkorbvermieter Kuddel findet in Korb 114 einen Kurgast, der nie wieder Kurtaxe zahlen wird.
    coverMotif: sea
    addedDaysAgo: 1357
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 26 }
      - { branch: NORD, status: on_loan, dueInDays: 25 }
  - id: 10
    format: book
    title: Der Tote im Stellwerk
    subtitle: Kriminalroman
    author: Aydin, Murat
    year: 2022
    isbn: '9783999800103'
    extent: 304 Seiten
    subjects: [Krimi, Eisenbahn, Ruhrgebiet]
    summary: Zwei Güterzüge entgehen knapp einem Zusammenstoß. Der Fahrdienstleiter war zu diesem Zeitpunkt seit Stunden tot.
    coverMotif: rails
    addedDaysAgo: 1719
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 17 }
  - id: 11
    format: ebook
    title: Schwarzer Frost
    subtitle: Thriller
    author: Marx, Eva
    year: 2024
    isbn: '9783999800110'
    extent: 1 Online-Ressource (256 Seiten)
    subjects: [Krimi, Thriller, Winter]
    summary: Ein Forsthaus, ein Stromausfall und ein Anruf von einer Nummer, die es seit zehn Jahren nicht mehr gibt.
    coverMotif: forest
    addedDaysAgo: 780
  - id: 12
    format: book
    title: Mord mit Streuseln
    subtitle: Ein Café-Krimi
    author: Huber, Rosalie
    year: 2024
    isbn: '9783999800127'
    extent: 224 Seiten
    subjects: [Krimi, Bayern, Humor]
    summary: Beim Backwettbewerb von Oberaudach bricht der Juror über dem Zwetschgendatschi zusammen. Konditorin Vroni muss ihren Ruf retten.
    coverMotif: plate
    addedDaysAgo: 1014
    copies:
      - { branch: NORD }
  - id: 13
    format: ebook
    title: Die Akte Lindenau
    subtitle: Kriminalroman
    author: Schröter, Falk
    year: 2023
    isbn: '9783999800134'
    extent: 1 Online-Ressource (240 Seiten)
    subjects: [Krimi, Kleinstadt, DDR]
    summary: Im Keller des Stadtarchivs fehlt genau ein Ordner. Die Archivarin, die danach fragt, fehlt am nächsten Tag auch.
    coverMotif: city
    addedDaysAgo: 1283
  - id: 14
    format: book
    title: Hafenschatten
    subtitle: Ein Hamburg-Krimi
    author: Nowak, Ilka
    year: 2021
    isbn: '9783999800141'
    extent: 480 Seiten
    subjects: [Krimi, Hamburg, Hafen]
    summary: Ein Container aus Valparaíso wiegt achtzig Kilo zu viel. Zollfahnderin Rehberg öffnet ihn gegen jede Anweisung.
    coverMotif: city
    addedDaysAgo: 2032
    copies:
      - { branch: ZB }
  - id: 15
    format: audiobook
    title: Sieben Stufen
    subtitle: Psychothriller
    author: Falkner, Nora
    narrator: Bach, Simon
    year: 2022
    isbn: '9783999800158'
    extent: 5 CDs (370 Min.)
    subjects: [Krimi, Thriller]
    summary: Jeden Abend zählt Marit die Kellerstufen ihres neuen Hauses. Heute sind es acht.
    coverMotif: geometry
    addedDaysAgo: 1637
    copies:
      - { branch: ZB }
  - id: 16
    format: book
    title: Das Moor vergisst nichts
    subtitle: Kriminalroman
    author: Tammen, Wiebke
    year: 2019
    isbn: '9783999800165'
    extent: 384 Seiten
    subjects: [Krimi, Ostfriesland, Moor]
    summary: Torfstecher finden eine Moorleiche mit einer Digitaluhr am Handgelenk.
    coverMotif: forest
    addedDaysAgo: 2790
    copies:
      - { branch: NORD, status: on_loan, dueInDays: 5 }
  - id: 17
    format: ebook
    title: Letzter Aufguss
    subtitle: Ein Kurort-Krimi
    author: Huber, Rosalie
    year: 2025
    isbn: '9783999800172'
    extent: 1 Online-Ressource (352 Seiten)
    subjects: [Krimi, Bayern, Humor]
    summary: Der Kurdirektor überlebt die lange Saunanacht nicht. Alle Verdächtigen trugen nur ein Handtuch.
    coverMotif: mountains
    addedDaysAgo: 589
  - id: 18
    format: book
    title: Wiener Blutorangen
    subtitle: Kriminalroman
    author: Pospischil, Leopold
    year: 2020
    isbn: '9783999800189'
    extent: 304 Seiten
    subjects: [Krimi, Wien, Geschichte 1913]
    summary: 'Wien 1913: Am Naschmarkt stirbt ein Südfrüchtehändler, und der Hof interessiert sich auffallend dafür.'
    coverMotif: city
    addedDaysAgo: 2339
    copies:
      - { branch: ZB }
  - id: 19
    format: book
    title: Die dritte Schicht
    subtitle: Kriminalroman
    author: Aydin, Murat
    year: 2019
    isbn: '9783999800196'
    extent: 480 Seiten
    subjects: [Krimi, Ruhrgebiet, Bergbau]
    summary: Am letzten Tag der Zeche fahren zwölf Männer ein und elf wieder aus.
    coverMotif: city
    addedDaysAgo: 2799
    copies:
      - { branch: NORD }
  - id: 20
    format: ebook
    title: Kein Alibi für Frau Kessler
    subtitle: Kriminalroman
    author: Dorn, Beate
    year: 2022
    isbn: '9783999800202'
    extent: 1 Online-Ressource (304 Seiten)
    subjects: [Krimi, Humor, Alter]
    summary: Mit 81 wird Frau Kessler zum ersten Mal verdächtigt. Sie ist geschmeichelt und ermittelt selbst.
    coverMotif: flowers
    addedDaysAgo: 1690
  - id: 21
    format: book
    title: Eisvogel
    subtitle: Thriller
    author: Lindqvist, Paul
    year: 2025
    isbn: '9783999800219'
    extent: 384 Seiten
    subjects: [Krimi, Thriller, Spionage]
    summary: Eine pensionierte Funkerin hört auf Kurzwelle ihren alten Decknamen.
    coverMotif: geometry
    addedDaysAgo: 600
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 12 }
      - { branch: NORD, status: on_loan, dueInDays: 3 }
    queueLength: 1
  - id: 22
    format: book
    title: Schatten über dem Spreewald
    subtitle: Kriminalroman
    author: Schröter, Falk
    year: 2021
    isbn: '9783999800226'
    extent: 208 Seiten
    subjects: [Krimi, Spreewald]
    summary: Ein leerer Kahn treibt durch Lehde, gedeckt für zwei Personen.
    coverMotif: forest
    addedDaysAgo: 1911
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 19 }
  - id: 23
    format: audiobook
    title: Nebel über dem Watt
    subtitle: Kriminalroman, ungekürzte Lesung
    author: Brodersen, Hanna
    narrator: Reuter, Katharina
    year: 2024
    isbn: '9783999800233'
    extent: 5 CDs (366 Min.)
    series: Kommissarin Lund
    seriesNumber: '3'
    subjects: [Krimi, Nordfriesland, Hallig]
    summary: Ein Fischer verschwindet, und auf der Hallig will niemand etwas gesehen haben. Der dritte Fall für Kommissarin Lund als Lesung.
    coverMotif: sea
    addedDaysAgo: 866
    copies:
      - { branch: NORD }
  - id: 24
    format: book
    title: Der Fall Morgenstern
    subtitle: Kriminalroman
    author: Nowak, Ilka
    year: 2024
    isbn: '9783999800240'
    extent: 320 Seiten
    subjects: [Krimi, Hamburg, Kunstraub]
    summary: Ein gestohlenes Gemälde hängt plötzlich wieder im Museum. Es ist besser als das Original.
    coverMotif: stars
    addedDaysAgo: 1009
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 25
    format: ebook
    title: Tödliche Auslese
    subtitle: Ein Moselkrimi
    author: Weiß, Clara
    year: 2025
    isbn: '9783999800257'
    extent: 1 Online-Ressource (240 Seiten)
    subjects: [Krimi, Mosel, Weinbau]
    summary: Bei der Versteigerung eines Jahrhundertweins ist eine Flasche zu viel im Keller und ein Bieter zu wenig im Saal.
    coverMotif: hills
    addedDaysAgo: 477
  - id: 26
    format: book
    title: Wer den Wolf ruft
    subtitle: Kriminalroman
    author: Tammen, Wiebke
    year: 2023
    isbn: '9783999800264'
    extent: 448 Seiten
    subjects: [Krimi, Lüneburger Heide, Wolf]
    summary: Erst sterben Schafe, dann der Wolfsberater. Die Bissspuren passen zu keinem Tier.
    coverMotif: forest
    addedDaysAgo: 1138
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS }
  - id: 27
    format: book
    title: Nachtfähre nach Trelleborg
    subtitle: Ostseekrimi
    author: Petersen, Jörn
    year: 2018
    isbn: '9783999800271'
    extent: 320 Seiten
    subjects: [Krimi, Ostsee]
    summary: Kabine 312 ist von innen verriegelt und leer. Bis zum Anlegen bleiben sechs Stunden.
    addedDaysAgo: 3064
    copies:
      - { branch: NORD }
  - id: 28
    format: book
    title: Die Frauen vom Salzhof
    subtitle: Thriller
    author: Falkner, Nora
    year: 2026
    isbn: '9783999800288'
    extent: 448 Seiten
    itemType: BEST
    subjects: [Krimi, Thriller, Bestseller]
    summary: Drei Schwestern erben einen Hof und ein Geständnis. Jede hält eine andere für die Täterin.
    coverMotif: hills
    addedDaysAgo: 152
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 6 }
