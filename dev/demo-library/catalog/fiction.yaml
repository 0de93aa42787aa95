section: Roman
publisher: Verlag am Mühlbach
publicationPlace: Leipzig
titles:
  - id: 29
    format: book
    title: Der Garten der Uhrmacherin
    subtitle: Roman
    author: Sommer, Lea
    year: 2026
    isbn: '9783999800295'
    extent: 384 Seiten
    subjects: [Familie, Schwarzwald, Garten]
    summary: Als Agnes die Werkstatt ihrer Großmutter auflöst, findet sie den Plan für einen Garten, dessen Blüten die Stunden anzeigen. Sie gibt sich einen Sommer, um ihn anzulegen.
    coverMotif: flowers
    addedDaysAgo: 1
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 30
    format: book
    title: Die Insel
    subtitle: Roman
    author: Petersen, Jule
    year: 2026
    isbn: '9783999800301'
    extent: 192 Seiten
    subjects: [Insel, Freundschaft, Nordsee]
    summary: Vier Freundinnen verbringen einen Winter als Vogelwartinnen auf einer Insel, die jedes Jahr ein Stück wandert.
    coverMotif: sea
    addedDaysAgo: 4
    queueLength: 1
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 15 }
  - id: 31
    format: book
    title: Was der Fluss behält
    subtitle: Roman
    author: Demirci, Selin
    year: 2024
    isbn: '9783999800318'
    extent: 416 Seiten
    subjects: [Familie, Migration, Rhein]
    summary: Drei Generationen zwischen Izmir und Duisburg, erzählt an einem einzigen Hochwassertag.
    coverMotif: hills
    addedDaysAgo: 812
    copies:
      - { branch: ZB }
  - id: 32
    format: book
    title: Ein Sommer ohne Uhren
    subtitle: Roman
    author: Sommer, Lea
    year: 2023
    isbn: '9783999800325'
    extent: 352 Seiten
    subjects: [Sommer, Erwachsenwerden]
    summary: Mit siebzehn hütet Toni ein fremdes Haus am See und beschließt, alle Uhren anzuhalten.
    coverMotif: hills
    addedDaysAgo: 1301
    copies:
      - { branch: ZB }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 13 }
  - id: 33
    format: book
    title: Die Kartografin
    subtitle: Historischer Roman
    author: Albrecht, Henrike
    year: 2022
    isbn: '9783999800332'
    extent: 288 Seiten
    subjects: [Historischer Roman, Amsterdam, Geschichte 1660]
    summary: 'Amsterdam 1660: Griet zeichnet unter dem Namen ihres Bruders die besten Seekarten der Stadt, bis eine erfundene Insel Schiffe anlockt.'
    coverMotif: stars
    addedDaysAgo: 1692
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 34
    format: ebook
    title: Zimmer mit Nordlicht
    subtitle: Roman
    author: Voss, Marlene
    year: 2025
    isbn: '9783999800349'
    extent: 1 Online-Ressource (256 Seiten)
    subjects: [Liebe, Norwegen]
    summary: Eine Übersetzerin flieht vor einem Abgabetermin nach Tromsø und mietet sich ausgerechnet beim Autor ein.
    coverMotif: stars
    addedDaysAgo: 633
  - id: 35
    format: book
    title: Herr Yilmaz zählt die Tauben
    subtitle: Roman
    author: Demirci, Selin
    year: 2021
    isbn: '9783999800356'
    extent: 256 Seiten
    subjects: [Alter, Nachbarschaft, Humor]
    summary: Seit er in Rente ist, führt Herr Yilmaz Buch über den Hinterhof. Dann fehlt eine Taube, und er muss mit den Nachbarn reden.
    coverMotif: city
    addedDaysAgo: 1922
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 24 }
  - id: 36
    format: book
    title: Die Straße der Kraniche
    subtitle: Roman
    author: Öztürk, Leyla
    year: 2020
    isbn: '9783999800363'
    extent: 240 Seiten
    subjects: [Reise, Vater, Vogelzug]
    summary: Vater und Tochter folgen den Kranichen von Rügen bis in die Extremadura. Gesprochen wird erst ab Lyon.
    coverMotif: hills
    addedDaysAgo: 2328
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 10 }
  - id: 37
    format: book
    title: Das Salz der frühen Jahre
    subtitle: Roman
    author: Böhm, Konrad
    year: 2017
    isbn: '9783999800370'
    extent: 448 Seiten
    subjects: [Nachkriegszeit, Kindheit]
    summary: Eine Kindheit in der Lüneburger Saline, zwischen Schwarzmarkt und erstem Fernseher.
    addedDaysAgo: 3382
    copies:
      - { branch: ZB }
  - id: 38
    format: audiobook
    title: Der Garten der Uhrmacherin
    subtitle: Roman, ungekürzte Lesung
    author: Sommer, Lea
    narrator: Winter, Johanna
    year: 2026
    isbn: '9783999800387'
    extent: 8 CDs (584 Min.)
    subjects: [Familie, Schwarzwald, Garten]
    summary: Agnes legt den Garten an, den ihre Großmutter nur gezeichnet hat.
    coverMotif: flowers
    addedDaysAgo: 9
    copies:
      - { branch: NORD }
  - id: 39
    format: book
    title: Vierzehn Arten Regen
    subtitle: Erzählungen
    author: Kovač, Mira
    year: 2022
    isbn: '9783999800394'
    extent: 416 Seiten
    subjects: [Erzählungen, Alltag]
    summary: Vierzehn Geschichten über Menschen, die sich irgendwo unterstellen müssen.
    coverMotif: dots
    addedDaysAgo: 1566
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 20 }
  - id: 40
    format: ebook
    title: Alles, was wir nicht bestellt haben
    subtitle: Roman
    author: Voss, Marlene
    year: 2023
    isbn: '9783999800400'
    extent: 1 Online-Ressource (352 Seiten)
    subjects: [Liebe, Humor, Berlin]
    summary: Weil er im Erdgeschoss wohnt, nimmt Ben alle Pakete an. Eines holt niemand ab.
    coverMotif: dots
    addedDaysAgo: 1372
  - id: 41
    format: book
    title: Die Glasbläser von Lauscha
    partNumber: Band 1
    partName: Der Aufbruch
    author: Albrecht, Henrike
    year: 2019
    isbn: '9783999800417'
    extent: 240 Seiten
    subjects: [Historischer Roman, Thüringen, Familiensaga]
    summary: '1847: Aus Not bläst Johanna Greiner Äpfel aus Glas für den Weihnachtsbaum.'
    coverMotif: forest
    addedDaysAgo: 2606
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 15 }
      - { branch: NORD }
      - { branch: BUS }
  - id: 42
    format: book
    title: Die Glasbläser von Lauscha
    partNumber: Band 2
    partName: Die goldenen Jahre
    author: Albrecht, Henrike
    year: 2020
    isbn: '9783999800424'
    extent: 224 Seiten
    subjects: [Historischer Roman, Thüringen, Familiensaga]
    summary: '1880: Ein Auftrag aus Amerika macht die Greiners reich und entzweit die Geschwister.'
    coverMotif: forest
    addedDaysAgo: 2482
    copies:
      - { branch: ZB }
  - id: 43
    format: book
    title: Die Glasbläser von Lauscha
    partNumber: Band 3
    partName: Scherben
    author: Albrecht, Henrike
    year: 2021
    isbn: '9783999800431'
    extent: 416 Seiten
    subjects: [Historischer Roman, Thüringen, Familiensaga]
    summary: '1914: Die Öfen erkalten, und die Enkelin muss entscheiden, was von der Hütte bleibt.'
    coverMotif: forest
    addedDaysAgo: 2122
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 44
    format: book
    title: Station Europa
    subtitle: Science-Fiction-Roman
    author: Reinhardt, Timo
    year: 2024
    isbn: '9783999800448'
    extent: 288 Seiten
    subjects: [Science-Fiction, Raumfahrt]
    summary: Unter dem Eis des Jupitermonds empfängt die Besatzung ein Signal. Es ist ihr eigener Notruf von morgen.
    coverMotif: stars
    addedDaysAgo: 986
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 8 }
      - { branch: NORD }
  - id: 45
    format: ebook
    title: Die Bibliothek der verlorenen Winter
    subtitle: Fantasyroman
    author: Eschenbach, Ylva
    year: 2024
    isbn: '9783999800455'
    extent: 1 Online-Ressource (384 Seiten)
    subjects: [Fantasy, Bibliothek]
    summary: Jeder Winter, an den sich niemand erinnert, wird zu einem Buch. Lehrling Runa leiht verbotenerweise eines aus.
    coverMotif: mountains
    addedDaysAgo: 947
  - id: 46
    format: book
    title: Krone aus Asche
    subtitle: Fantasyroman
    author: Eschenbach, Ylva
    year: 2022
    isbn: '9783999800462'
    extent: 256 Seiten
    series: Die Aschechronik
    seriesNumber: '1'
    subjects: [Fantasy, Drache]
    summary: Die letzte Drachenhüterin soll einen König krönen, den sie selbst gestürzt hat.
    coverMotif: volcano
    addedDaysAgo: 1538
    copies:
      - { branch: ZB }
      - { branch: NORD, status: on_loan, dueInDays: 22 }
  - id: 47
    format: book
    title: Thron aus Glut
    subtitle: Fantasyroman
    author: Eschenbach, Ylva
    year: 2023
    isbn: '9783999800479'
    extent: 304 Seiten
    series: Die Aschechronik
    seriesNumber: '2'
    subjects: [Fantasy, Drache]
    summary: Der Berg erwacht, und mit ihm eine Schuld, die älter ist als das Reich.
    coverMotif: volcano
    addedDaysAgo: 1340
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 8 }
  - id: 48
    format: book
    title: '1989'
    subtitle: Roman eines Herbstes
    author: Böhm, Konrad
    year: 2019
    isbn: '9783999800486'
    extent: 288 Seiten
    subjects: [Leipzig, Friedliche Revolution]
    summary: Sechs Montage in Leipzig, gesehen von einer Straßenbahnfahrerin und ihrem Sohn bei der Bereitschaftspolizei.
    coverMotif: geometry
    addedDaysAgo: 2758
    copies:
      - { branch: NORD }
  - id: 49
    format: book
    title: Über Nacht ein Meer
    subtitle: Gedichte
    author: Achterberg, Nele
    year: 2023
    isbn: '9783999800493'
    extent: 192 Seiten
    subjects: [Lyrik]
    summary: Achtzig Gedichte über Küsten, Küchen und das Wachliegen.
    coverMotif: sea
    addedDaysAgo: 1157
    copies:
      - { branch: ZB }
  - id: 50
    format: book
    title: Das Jahr der Quitten
    subtitle: Roman
    author: Grünwald, Ruth
    year: 2025
    isbn: '9783999800509'
    extent: 304 Seiten
    itemType: BEST
    subjects: [Dorf, Neuanfang, Bestseller]
    summary: Eine Richterin zieht auf eine Streuobstwiese und gerät in den ersten Streit, den sie nicht entscheiden darf.
    coverMotif: flowers
    addedDaysAgo: 487
    copies:
      - { branch: ZB }
      - { branch: NORD }
  - id: 51
    format: audiobook
    title: Herr Yilmaz zählt die Tauben
    subtitle: Roman, Autorinnenlesung
    author: Demirci, Selin
    year: 2022
    isbn: '9783999800516'
    extent: 6 CDs (443 Min.)
    subjects: [Alter, Nachbarschaft, Humor]
    summary: Die Geschichte vom Buchhalter des Hinterhofs, gelesen von der Autorin.
    coverMotif: city
    addedDaysAgo: 1743
    copies:
      - { branch: ZB }
      - { branch: BUS, status: on_loan, dueInDays: 26 }
  - id: 52
    format: book
    title: The Lighthouse Year
    subtitle: A novel
    author: Whitcombe, Alice
    year: 2023
    isbn: '9783999800523'
    extent: 272 Seiten
    language: eng
    subjects: [Englisch, Schottland]
    summary: Eine Witwe übernimmt für ein Jahr einen Leuchtturm auf den Hebriden. In englischer Sprache.
    coverMotif: sea
    addedDaysAgo: 1170
    copies:
      - { branch: ZB, status: on_loan, dueInDays: 20 }
      - { branch: NORD }
      - { branch: BUS, status: on_loan, dueInDays: 4 }
  - id: 53
    format: book
    title: Café Größenwahn
    subtitle: Roman
    author: Pospischil, Leopold
    year: 2016
    isbn: '9783999800530'
    extent: 416 Seiten
    subjects: [Wien, Künstler]
    summary: Ein Oberkellner schreibt vierzig Jahre lang mit, was die Dichter an seinen Tischen verwerfen.
    addedDaysAgo: 3746
    copies:
      - { branch: ZB }
  - id: 54
    format: ebook
    title: Funkstille
    subtitle: Roman
    author: Reinhardt, Timo
    year: 2026
    isbn: '9783999800547'
    extent: 1 Online-Ressource (240 Seiten)
    subjects: [Dystopie, Internet]
    summary: Am neunten Tag ohne Netz wird die Stadtbücherei zum wichtigsten Ort der Stadt.
    coverMotif: geometry
    addedDaysAgo: 12
  - id: 55
    format: book
    title: Die Lehrerin von Hiddensee
    subtitle: Roman
    author: Grünwald, Ruth
    year: 2021
    isbn: '9783999800554'
    extent: 336 Seiten
    subjects: [Ostsee, Schule, Geschichte 1950]
    summary: '1950 tritt Marta ihre erste Stelle an: elf Kinder, ein Ofen und ein Schulrat, der alles wissen will.'
    coverMotif: sea
    addedDaysAgo: 2083
    copies:
      - { branch: NORD }
  - id: 56
    format: book
    title: Halbe Treppe
    subtitle: Roman
    author: Achterberg, Nele
    year: 2026
    isbn: '9783999800561'
    extent: 320 Seiten
    subjects: [Wohngemeinschaft, Generationen]
    summary: Eine Studentin und eine Neunzigjährige teilen sich eine Wohnung und bald auch ein Geheimnis.
    coverMotif: city
    addedDaysAgo: 7
    copies:
      - { branch: ZB, status: on_order }
