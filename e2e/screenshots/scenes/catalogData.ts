import { buildDetails, buildTitle } from '../../../dev/fake-api/builders';
import type { FakeApi } from '../../../dev/fake-api/startFakeApi';
import type { CopyStatus } from '../../../src/core/api/generated/types.gen';

export const LONG_TITLE =
  'Vollständige und wahrhaftige Beschreibung der Donaudampfschifffahrtsgesellschaft nebst einem Krimi über ihre Kapitäne, Maschinisten und blinden Passagiere von den Anfängen bis in die heutige Gegenwart';

const COPY_STATUSES: CopyStatus[] = [
  'available',
  'on_loan',
  'reserved',
  'in_transit',
  'not_lendable',
];
const LONG_BRANCH_NAME = 'Stadtteil- und Schulbibliothek Lindenau-Oberwiesenthal';

/** Prepends crime titles with extreme data: 200 characters, no author, no year, 40 copies. */
export function addLongTitles(api: FakeApi): void {
  const details = buildDetails({ subjects: ['Krimi'] });
  const authors = [
    'Annemarie-Charlotte von Hohenlohe-Schillingsfürst',
    'Konstantinos Papadimitriou',
    'Li Na',
  ];
  api.state.titles.unshift(
    buildTitle(
      {
        id: '101',
        title: LONG_TITLE,
        subtitle: 'Mit 48 Abbildungen, einer Übersichtskarte und einem Nachwort der Herausgeberin',
        authors,
        reservable: true,
        details: buildDetails({
          ...details,
          publisher: 'Wissenschaftliche Verlagsbuchhandlung Oberwiesenthal, Lindenau und Wien',
          extent: 'XXIV, 1.248 Seiten, Illustrationen, Karten, 1 Beilage',
          people: authors.map((name) => ({ name, role: 'Herausgabe' })),
          subjects: ['Krimi', 'Donaudampfschifffahrtsgesellschaft Geschichte 1829–1991'],
          summary: `${LONG_TITLE}. `.repeat(4),
        }),
      },
      Array.from({ length: 40 }, (_, index) => ({
        branchName: index % 2 === 0 ? LONG_BRANCH_NAME : 'Zentralbibliothek',
        shelfMark: `Regionalgeschichte Wkl 21 Dona ${index + 1}`,
        status: index < 4 ? COPY_STATUSES[index] : 'not_lendable',
        dueDate: index === 1 ? '2027-03-22' : null,
      })),
    ),
    buildTitle({ id: '102', title: 'Es', authors: [], year: null, details }, []),
    buildTitle({ id: '103', title: 'Kriminalhauptkommissarinnen', format: 'magazine', details }, [
      { status: 'reserved' },
    ]),
    buildTitle(
      { id: '104', title: 'Die drei ??? und der Karpatenhund', format: 'music_cd', details },
      [{ status: 'not_lendable' }],
    ),
  );
}

/** Appends enough crime titles for a second page of results. */
export function addSecondPage(api: FakeApi): void {
  const details = buildDetails({ subjects: ['Krimi'] });
  for (let volume = 1; volume <= 20; volume++) {
    api.state.titles.push(
      buildTitle({ id: `series-${volume}`, title: `Lenz ermittelt, Fall ${volume}`, details }),
    );
  }
}

/** Leaves printed titles without copies, as in a catalog whose export has no copy data. */
export function removeCopies(api: FakeApi): void {
  api.state.titles = api.state.titles
    .filter(({ title }) => !title.isDigital)
    .map((record) => ({ ...record, copies: [] }));
}
