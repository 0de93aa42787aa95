# The server's settings for the demo library. The fees agree with koha.yaml.
name: Stadtbibliothek Lindenau
timeZone: Europe/Berlin
portalUrl: https://emedien.lindenau.example/
passwordHint: Ihr Passwort haben Sie bei der Anmeldung in der Bibliothek erhalten.
paymentNote: Gebühren zahlen Sie bar oder mit Karte an jedem Standort.
links:
  imprintUrl: https://bibliothek.lindenau.example/impressum
  privacyUrl: https://bibliothek.lindenau.example/datenschutz
  accessibilityUrl: https://bibliothek.lindenau.example/barrierefreiheit
  passwordResetUrl: https://bibliothek.lindenau.example/passwort
barcode:
  symbology: code39
circulation:
  renewals:
    enabled: true
    maxDebt: '10.00'
  reservations:
    enabled: true
    maxDebt: '10.00'
    onShelf: always
    pickupBranchChoice: true
    pause: true
  loanHistory: true
fees:
  reservation:
    mode: always
    standardAmount: '1.00'
    amountByCategory: { ERW: '1.00', KIND: '0.00' }
