import type { Branch, Library, TitleWithCopies } from '../../src/core/api/generated/types.gen';
import { addDays, buildDetails, buildTitle } from './builders';

/** "Tod im Weinberg", the only reservable title. */
const RESERVABLE_TITLE_ID = '1';

function buildBranch(id: string, name: string, street: string, weekdays: number[]): Branch {
  return {
    id,
    name,
    address: `${street}\n04177 Lindenau`,
    phone: '030 23125 100',
    email: `${id.toLowerCase()}@bibliothek.lindenau.example`,
    openingHours: weekdays.map((weekday) => ({
      weekday,
      opens: '10:00',
      closes: weekday === 6 ? '14:00' : '18:00',
    })),
    closingDays: [],
  };
}

export function createLibrary(): Library {
  const websiteUrl = 'https://bibliothek.lindenau.example';
  return {
    name: 'Stadtbibliothek Lindenau',
    timeZone: 'Europe/Berlin',
    portalUrl: 'https://emedien.lindenau.example/',
    branches: [
      buildBranch('ZB', 'Zentralbibliothek', 'Marktplatz 4', [1, 2, 3, 4, 5, 6]),
      buildBranch('NORD', 'Stadtteilbibliothek Nord', 'Birkenallee 12', [2, 4]),
    ],
    links: {
      imprintUrl: `${websiteUrl}/impressum`,
      privacyUrl: `${websiteUrl}/datenschutz`,
      accessibilityUrl: `${websiteUrl}/barrierefreiheit`,
      passwordResetUrl: `${websiteUrl}/passwort`,
    },
    passwordHint: 'Ihr erstes Passwort ist Ihr Geburtsdatum (TT.MM.JJJJ).',
    paymentNote: 'Sie können Gebühren an der Theke bar oder mit Karte bezahlen.',
    barcode: { symbology: 'code39', startCharacter: 'A', stopCharacter: 'B' },
    capabilities: { openingHours: true, reservationPause: true, loanHistory: true },
  };
}

export function createTitles(today: string): TitleWithCopies[] {
  const crimeDetails = buildDetails({ subjects: ['Krimi'] });
  const northBranch = { branch: 'NORD', branchName: 'Stadtteilbibliothek Nord' };
  return [
    buildTitle(
      {
        id: RESERVABLE_TITLE_ID,
        title: 'Tod im Weinberg',
        subtitle: 'Kriminalroman',
        isbn: '9783161484100',
        reservable: true,
        reservationFee: '1.00',
        details: buildDetails({
          people: [{ name: 'Katrin Berger', role: null }],
          isbns: ['9783161484100'],
          edition: '2. Auflage',
          extent: '352 Seiten',
          series: [{ name: 'Kommissarin Lenz ermittelt', volume: '3' }],
          subjects: ['Krimi', 'Mosel'],
          summary:
            'Kurz vor der Lese liegt ein Winzer tot zwischen seinen Reben. Kommissarin Lenz stößt auf einen Streit, über den das Dorf seit dreißig Jahren schweigt.',
        }),
      },
      [
        { status: 'on_loan', dueDate: addDays(today, 9) },
        { ...northBranch, status: 'on_loan', dueDate: addDays(today, 16) },
      ],
    ),
    buildTitle({
      id: '2',
      title: 'Nebel über der Förde',
      authors: ['Jan Petersen'],
      format: 'ebook',
      details: crimeDetails,
    }),
    buildTitle({
      id: '3',
      title: 'Die letzte Fähre',
      authors: ['Maren Holt'],
      format: 'ebook',
      details: crimeDetails,
    }),
    buildTitle({
      id: '4',
      title: 'Kalte Spuren',
      authors: ['Tobias Lindner'],
      format: 'audiobook',
      details: crimeDetails,
    }),
    buildTitle({ id: '5', title: 'Der Garten der Stille', authors: ['Helene Maurer'] }, [
      { shelfMark: 'SL Mau' },
      { ...northBranch, shelfMark: 'SL Mau' },
    ]),
    buildTitle({ id: '6', title: 'Brot backen mit Sauerteig', authors: ['Lutz Ahrens'] }, [
      { ...northBranch, shelfMark: 'Xeo 21' },
    ]),
    buildTitle({ id: '7', title: 'Sommer am Fluss', authors: [], format: 'dvd' }),
    buildTitle({ id: '8', title: 'Inselbaumeister', authors: [], format: 'game' }),
    buildTitle({ id: '9', title: 'Pia und der Drache', authors: ['Nele Sommer'] }),
  ];
}
