import { buildCopy, buildDetails, buildTitle } from '../../../../dev/fake-api/builders';
import { flattenPages, formatAuthors, formatCitation, listFacts, sortCopies } from './titles';

const { title } = buildTitle({ id: '1', title: 'Es', authors: [], year: null });

it('names every author of a short list', () => {
  expect(formatAuthors(['Li Na', 'Eva Marx', 'Kai Roth'])).toBe('Li Na, Eva Marx, Kai Roth');
});

it('abbreviates a long list of authors', () => {
  expect(formatAuthors(['Konstantinos Papadimitriou', 'Hanna Brodersen'])).toBe(
    'Konstantinos Papadimitriou u.\u00A0a.',
  );
});

it('cites a title that has neither author nor year', () => {
  expect(formatCitation(title)).toBe('„Es“ (Buch)');
});

it('lists a title once if two pages contain it', () => {
  const titles = flattenPages([{ titles: [title] }, { titles: [title, { ...title, id: '2' }] }]);

  expect(titles.map(({ id }) => id)).toEqual(['1', '2']);
});

it('omits the facts that a record lacks', () => {
  expect(listFacts(title, buildDetails({ publisher: null }))).toEqual([
    { label: 'Sprache', value: 'Deutsch' },
  ]);
});

it('orders copies by how soon they can be borrowed', () => {
  const copies = sortCopies([
    buildCopy({ copyId: 'reference', status: 'not_lendable' }),
    buildCopy({ copyId: 'april', status: 'on_loan', dueDate: '2027-04-01' }),
    buildCopy({ copyId: 'march', status: 'on_loan', dueDate: '2027-03-15' }),
    buildCopy({ copyId: 'shelf', status: 'available' }),
  ]);

  expect(copies.map(({ copyId }) => copyId)).toEqual(['shelf', 'march', 'april', 'reference']);
});
