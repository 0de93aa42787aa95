import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { addDays, buildLoan } from '../../../dev/fake-api/builders';
import { buildMember } from '../../../dev/fake-api/memberData';
import type { ReceivedRequest } from '../../../dev/fake-api/overrides';
import { openAccount, toggleLoan } from '../../../test/accountActions';
import { openTab, press, renderApp } from '../../../test/renderApp';
import { storeCards } from '../../../test/storeCards';
import { createTestEnvironment } from '../../../test/testEnvironment';

const CARD_NUMBERS = ['1111', '2222', '3333', '4444', '5555', '6666'];

const isAccountRequest = ({ cardNumber }: ReceivedRequest) => cardNumber !== null;

async function storeCardsWith100Loans(cardNumbers: string[]) {
  const environment = await createTestEnvironment();
  for (const cardNumber of cardNumbers) {
    const loans = Array.from({ length: 100 }, (_, index) =>
      buildLoan({ id: `${cardNumber}-${index}`, dueDate: addDays('2027-03-02', index) }),
    );
    environment.api.state.members[cardNumber] = buildMember({
      cardNumber,
      displayName: `Mitglied ${cardNumber}`,
      loans,
    });
  }
  await storeCards(environment, ...cardNumbers);
  return environment;
}

test("shows neither the rows nor the selection of the previous card when that card's reply is late", async () => {
  const environment = await createTestEnvironment();
  const { api } = environment;
  await storeCards(environment, 'anna', 'jonas');
  api.state.members.anna.loans.push(buildLoan({ id: '111', dueDate: '2027-03-02' }));
  const releaseAnna = api.hold(
    ({ cardNumber }) => cardNumber === api.state.members.anna.cardNumber,
  );
  await renderApp(environment);
  await openTab('Konto');
  await toggleLoan('Der Garten der Stille');

  await press(/^Jonas Weber/);
  releaseAnna();

  await screen.findByRole('button', { name: 'Anna Weber, 2 bald fällig' });
  expect(screen.getByRole('checkbox', { name: /zum Verlängern/ })).toHaveAccessibleName(
    /^Inselbaumeister/,
  );
  expect(screen.queryByText(/^Verlängern/)).toBeNull();
});

test('renews the loans of one card although the other card fails', async () => {
  const environment = await createTestEnvironment();
  const { api } = environment;
  await storeCards(environment, 'anna', 'jonas');
  api.fail(({ cardNumber }) => cardNumber === api.state.members.jonas.cardNumber);
  await renderApp(environment);
  await openTab('Konto');
  await press('Alle Ausweise');
  await screen.findByText(/^Jonas Weber: Das Bibliothekssystem/);

  await toggleLoan('Der Garten der Stille');
  await toggleLoan('Inselbaumeister');
  await press('Verlängern (2)');
  await press('Jetzt verlängern');

  expect(await screen.findByText('Verlängert bis 01.04.2027')).toBeOnTheScreen();
  expect(
    await screen.findByRole('checkbox', { name: /Jonas Weber.*Nicht bestätigt/ }),
  ).toBeEnabled();
});

test('adds up the fees of all cards', async () => {
  await openAccount(await createTestEnvironment(), 'anna', 'jonas');

  await press('Alle Ausweise');
  await press('Gebühren', 'tab');

  expect(screen.getByText('5,50 €')).toBeOnTheScreen();
});

test('renders only the row and the button when one of 100 loans is toggled', async () => {
  const environment = await storeCardsWith100Loans(['1111']);
  environment.api.hold('all');
  await renderApp(environment);
  await openTab('Konto');
  // An element receives a new props object whenever the component that creates it renders.
  const getListProps = () => screen.UNSAFE_getAllByType(FlatList).at(-1)?.props;
  const getCheckboxProps = () => screen.getAllByRole('checkbox').map((checkbox) => checkbox.props);
  const [listProps, checkboxProps] = [getListProps(), getCheckboxProps()];

  await toggleLoan('Titel 1111-3');

  const renderedRows = getCheckboxProps().filter((props) => !checkboxProps.includes(props));
  expect(renderedRows).toMatchObject([
    { accessibilityLabel: expect.stringContaining('Titel 1111-3') },
  ]);
  expect(getListProps()).toBe(listProps);
  expect(screen.getByRole('button', { name: 'Verlängern (1)' })).toBeOnTheScreen();
});

describe('with six cards of 100 loans', () => {
  async function openHousehold() {
    const environment = await storeCardsWith100Loans(CARD_NUMBERS);
    const { api } = environment;
    const releaseFunctions = CARD_NUMBERS.map((cardNumber) => {
      api.state.members[cardNumber]?.loans.pop();
      return api.hold((request) => request.cardNumber === cardNumber);
    });
    await renderApp(environment);
    await openTab('Konto');
    await press('Alle Ausweise');
    return { api, releaseFunctions };
  }

  test('shows the cache before any reply and renders only the first rows', async () => {
    await openHousehold();

    expect(screen.getByText('Ausleihen 600')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Titel \d/)).toHaveLength(10);
  });

  test('sends all requests in parallel and fills in card by card', async () => {
    const { api, releaseFunctions } = await openHousehold();
    await api.waitForRequests(isAccountRequest, 24);

    for (const [index, releaseReplies] of releaseFunctions.entries()) {
      releaseReplies();
      expect(await screen.findByText(`Ausleihen ${599 - index}`)).toBeOnTheScreen();
    }
    expect(api.getRequests(isAccountRequest)).toHaveLength(24);
  });
});
