# The fake Koha's settings for the demo library.
portalTitleUrl: https://emedien.lindenau.example/titel/
holdFeeMode: any_time_is_placed
categories:
  - { id: ERW, name: Erwachsene, holdFeeCents: 100 }
  - { id: KIND, name: Kinder, holdFeeCents: 0 }
itemTypes:
  - { id: BUCH, name: Buch, loanDays: 28, renewalsAllowed: 3 }
  - { id: BEST, name: Bestseller, loanDays: 14, renewalsAllowed: 1, rentalCents: 200 }
  - { id: EBOOK, name: E-Book }
  - { id: HOERBUCH, name: Hörbuch, loanDays: 28, renewalsAllowed: 3 }
  - { id: DVD, name: DVD, loanDays: 14, renewalsAllowed: 2 }
  - { id: SPIEL, name: Spiel, loanDays: 14, renewalsAllowed: 2 }
  - { id: ZS, name: Zeitschrift, loanDays: 14, renewalsAllowed: 1, holdsPerRecord: 5 }
  - { id: CD, name: Musik-CD, loanDays: 14, renewalsAllowed: 2 }
  - { id: DING, name: Gegenstand, loanDays: 14, renewalsAllowed: 1 }
branches:
  - id: ZB
    name: Zentralbibliothek
    street: Marktplatz 1
    postalCode: '04999'
    city: Lindenau
    phone: 030 23125 100
    email: zentralbibliothek@lindenau.example
    openingHours:
      Monday: { open: '10:00', close: '19:00' }
      Tuesday: { open: '10:00', close: '19:00' }
      Wednesday: { open: '10:00', close: '19:00' }
      Thursday: { open: '10:00', close: '20:00' }
      Friday: { open: '10:00', close: '19:00' }
      Saturday: { open: '10:00', close: '14:00' }
    closedInDays: [23]
  - id: NORD
    name: Stadtteilbibliothek Nord
    street: Mühlenweg 7
    postalCode: '04999'
    city: Lindenau
    phone: 030 23125 200
    email: nord@lindenau.example
    openingHours:
      Tuesday: { open: '14:00', close: '18:00' }
      Wednesday: { open: '10:00', close: '13:00' }
      Thursday: { open: '14:00', close: '18:00' }
      Friday: { open: '10:00', close: '16:00' }
    closedInDays: [9, 10, 23]
  - id: BUS
    name: Bücherbus
    street: Haltestelle Schulzentrum, Lindenallee 40
    postalCode: '04999'
    city: Lindenau
    phone: 030 23125 300
    email: buecherbus@lindenau.example
    openingHours:
      Monday: { open: '13:00', close: '17:00' }
      Wednesday: { open: '13:00', close: '17:00' }
