import { signInFormSchema, type SignInForm } from './signInForm';

function parseForm(fields: Partial<SignInForm>) {
  return signInFormSchema.safeParse({
    cardNumber: '12345678',
    password: 'x',
    nickname: '',
    ...fields,
  });
}

test.each([
  '12345678\u202C',
  '12345678\u00A0',
  '\uFEFF 12345678\n',
  '1234 5678',
  '１２３４５６７８',
])('accepts the card number %j as 12345678', (cardNumber) => {
  expect(parseForm({ cardNumber }).data?.cardNumber).toBe('12345678');
});

test.each(['00012345', 'aB12', 'A'.repeat(20)])(
  'keeps the card number %s as it is',
  (cardNumber) => {
    expect(parseForm({ cardNumber }).data?.cardNumber).toBe(cardNumber);
  },
);

test.each(['', ' 123 ', '1'.repeat(21), '1234/5678', 'Ä1234'])(
  'rejects the card number %j',
  (cardNumber) => {
    expect(parseForm({ cardNumber }).error?.issues).toMatchObject([
      { message: 'Bitte 4 bis 20 Buchstaben oder Ziffern.' },
    ]);
  },
);

test.each([' a<b&c+%d ', 'Grüße€1', ' '])('keeps the password %j as it is', (password) => {
  expect(parseForm({ password }).data?.password).toBe(password);
});

test('rejects an empty password', () => {
  expect(parseForm({ password: '' }).error?.issues).toMatchObject([{ path: ['password'] }]);
});

test('collapses the white space of a nickname', () => {
  expect(parseForm({ nickname: ' Oma \n Erika ' }).data?.nickname).toBe('Oma Erika');
});
