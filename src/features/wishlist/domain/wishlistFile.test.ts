import { buildWishlistEntry } from '../../../../test/buildWishlistEntry';
import { createWishlistFile, MAX_FILE_SIZE_IN_BYTES, readWishlistFile } from './wishlistFile';

const entries = [
  buildWishlistEntry({ titleId: '1', snapshotTitle: 'Öko-Küche "leicht"', isWatched: true }),
];
const { content } = createWishlistFile(entries, new Date(0));

const readText = (text: string) =>
  readWishlistFile({ sizeInBytes: text.length, readText: async () => text });
const changeContent = (changes: object) => JSON.stringify({ ...JSON.parse(content), ...changes });

it('reads back what it exported', async () => {
  expect(await readText(content)).toEqual(entries);
});

it('ignores a byte order mark', async () => {
  expect(await readText(`\uFEFF${content}`)).toEqual(entries);
});

it.each([
  ['an empty file', '', 'keine Merkliste'],
  ['a truncated export', content.slice(0, -20), 'keine Merkliste'],
  ['other JSON', '[1, 2]', 'keine Merkliste'],
  [
    "another library's export",
    changeContent({ applicationId: 'de.example.other' }),
    'anderen Bibliothek',
  ],
  ['a later version', changeContent({ version: 2 }), 'neueren Version'],
  ['one invalid entry', changeContent({ entries: [...entries, { titleId: '2' }] }), 'beschädigt'],
  [
    'a title id with a comma',
    changeContent({ entries: [buildWishlistEntry({ titleId: '1,2' })] }),
    'beschädigt',
  ],
])('rejects %s with a reason', async (_name, text, expectedReason) => {
  await expect(readText(text)).rejects.toHaveProperty(
    'userMessage',
    expect.stringContaining(expectedReason),
  );
});

it('rejects an oversized file without reading it', async () => {
  const file = { sizeInBytes: MAX_FILE_SIZE_IN_BYTES + 1, readText: jest.fn() };

  await expect(readWishlistFile(file)).rejects.toThrow('expected at most');
  expect(file.readText).not.toHaveBeenCalled();
});
