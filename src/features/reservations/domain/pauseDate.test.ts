import { createPauseDateSchema } from './pauseDate';

const schema = createPauseDateSchema('2027-03-01');

test.each(['05.04.2027', '5.4.27', ' 5. 4. 2027 ', '05/04/2027'])(
  'reads %j as 2027-04-05',
  (text) => {
    expect(schema.parse(text)).toBe('2027-04-05');
  },
);

test.each([
  ['31.04.2027', 'Bitte ein Datum als TT.MM.JJJJ eingeben.'],
  ['morgen', 'Bitte ein Datum als TT.MM.JJJJ eingeben.'],
  ['01.03.2027', 'Das Datum muss in der Zukunft liegen.'],
])('rejects %j', (text, message) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
});
