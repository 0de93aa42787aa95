import { estimateTextWidth, getInitial, layOutCoverText } from './coverText';

const box = { width: 84, height: 80, maxFontSize: 15, minFontSize: 9 };
const longTitle =
  'Die wunderbare Reise des kleinen Nils mit den Wildgänsen durch ganz Schweden und '.repeat(3);

it('sets a short title at the maximum font size', () => {
  expect(layOutCoverText('Es', box)).toEqual({ fontSize: 15, lines: ['Es'] });
});

it('shrinks the font until the longest word fits', () => {
  const layout = layOutCoverText('Der Garten der Uhrmacherin', box);

  expect(layout?.lines).toContain('Uhrmacherin');
  expect(estimateTextWidth('Uhrmacherin', layout?.fontSize ?? Infinity)).toBeLessThanOrEqual(
    box.width,
  );
});

it('ends a line after a hyphen', () => {
  expect(layOutCoverText('Ostsee-Kochbuch', box)?.lines).toEqual(['Ostsee-', 'Kochbuch']);
});

it('shortens a long title by whole words', () => {
  expect(layOutCoverText(longTitle, box)?.lines.join(' ')).toBe(
    'Die wunderbare Reise des kleinen Nils mit den …',
  );
});

it.each(['Donaudampfschifffahrtsgesellschaft', 'Das Bundesausbildungsförderungsgesetz', ' '])(
  'returns null for %j instead of breaking a word',
  (title) => {
    expect(layOutCoverText(title, box)).toBeNull();
  },
);

test.each([
  ['Konstruktionspraxis', 'K'],
  ['Der Augentäuscher', 'A'],
  ['„überlebenskünstler“', 'Ü'],
  ['Dienstleistungsmanagement', 'D'],
  ['???', ''],
])('the initial of "%s" is "%s"', (title, expected) => {
  expect(getInitial(title)).toBe(expected);
});
