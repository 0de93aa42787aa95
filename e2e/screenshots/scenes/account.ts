import type { FakeApi } from '../../../dev/fake-api/startFakeApi';
import { addCards, renewSelectedLoans, toggleLoan } from '../../harness/accountActions';
import { openTab, setOnline } from '../../harness/actions';
import type { Scene } from '../scene';
import { changeApi, createScene, showText, tap, type Step } from './accountSteps';
import { showAnna, showFamily, showLongAccounts } from './accountData';

const openReservations: Step = tap(/^Vorbestellt/, 'tab');
const openFees: Step = tap('Gebühren', 'tab');
const openHousehold: Step = tap('Alle Ausweise');
const selectDueLoans: Step = tap('Alle fälligen auswählen');
const openHistory: Step = tap('Frühere Ausleihen');
const showMia: Step = (page, api) => addCards(page, api.state.members.mia);

/** Restarts the app after `changeServer`, and waits for `text` on the Account tab. */
export function restartAfter(changeServer: (api: FakeApi) => void, text: string): Step {
  return async (page, api) => {
    changeServer(api);
    await page.reload();
    await openTab(page, 'Konto');
    await showText(text)(page, api);
  };
}

export function changePassword(api: FakeApi): void {
  api.state.sessions.clear();
  api.state.members.anna.password = 'changed';
}

const goOffline: Step = (page) => setOnline(page, false);
const narrow = true;

export const accountScenes: Scene[] = [
  createScene('account-signed-out', [(page) => openTab(page, 'Konto')], { narrow }),
  createScene('account-loans', [showFamily, selectDueLoans], { narrow }),
  createScene('account-loading', [
    changeApi((api) => api.hold((request) => request.cardNumber !== null)),
    showMia,
  ]),
  createScene('account-empty', [showMia, showText('Keine Ausleihen')], { narrow }),
  createScene('account-renew-dialog', [showAnna, selectDueLoans, tap(/^Verlängern/)], { narrow }),
  createScene('account-renew-results', [
    showAnna,
    (page) => toggleLoan(page, 'Die stille Zeugin'),
    (page) => toggleLoan(page, 'Der Garten der Stille'),
    renewSelectedLoans,
    showText('1 von 2 verlängert'),
  ]),
  createScene('account-renew-unconfirmed', [
    showAnna,
    selectDueLoans,
    changeApi((api) => api.fail('renewLoans', 'disconnect')),
    renewSelectedLoans,
    showText('Verlängerung nicht bestätigt'),
  ]),
  createScene('account-loan-detail', [showAnna, tap(/^Die stille Zeugin,/)], { narrow }),
  createScene('account-loan-detail-not-renewable', [showAnna, tap(/^Sommer am Fluss,/)]),
  createScene('account-reservations', [showFamily, openReservations], { narrow }),
  createScene('account-reservations-empty', [
    showMia,
    openReservations,
    showText('Keine Vorbestellungen'),
  ]),
  createScene('account-cancel-dialog', [
    showAnna,
    openReservations,
    tap('Kalte Spuren stornieren'),
  ]),
  createScene('account-pause-sheet', [showAnna, openReservations, tap('Kalte Spuren pausieren')], {
    narrow,
  }),
  createScene('account-pause-invalid-date', [
    showAnna,
    openReservations,
    tap('Kalte Spuren pausieren'),
    (page) => page.getByLabel('Pausieren bis').fill('31.02.2027'),
    tap('Pausieren'),
  ]),
  createScene('account-fees-error', [
    changeApi((api) => api.fail('listFees')),
    showMia,
    openFees,
    showText('Erneut versuchen'),
  ]),
  createScene('account-fees', [showFamily, openFees], { narrow }),
  createScene('account-fees-empty', [showMia, openFees, showText('Keine offenen Gebühren')]),
  createScene('account-offline', [showFamily, goOffline]),
  createScene('account-incomplete', [
    showFamily,
    restartAfter((api) => (api.state.switches.emptyWithError = true), 'Erneut versuchen'),
  ]),
  createScene('account-error', [
    changeApi((api) => api.fail('listLoans')),
    showMia,
    showText('Erneut versuchen'),
  ]),
  createScene(
    'account-sign-in-needed',
    [showFamily, restartAfter(changePassword, 'Erneut versuchen')],
    { narrow },
  ),
  createScene('account-new-password', [
    showAnna,
    restartAfter(changePassword, 'Anmeldung nötig'),
    tap('Passwort eingeben'),
  ]),
  createScene('account-card-expiring', [
    changeApi((api) => (api.state.members.anna.expiryDate = '2027-03-21')),
    showAnna,
  ]),
  createScene('account-household', [showFamily, openHousehold], { narrow }),
  createScene('account-household-reservations', [showFamily, openHousehold, openReservations]),
  createScene('account-household-fees', [showFamily, openHousehold, openFees]),
  createScene('account-household-one-failed', [
    showFamily,
    restartAfter(changePassword, 'Erneut versuchen'),
    openHousehold,
  ]),
  createScene('account-history', [showFamily, openHistory, showText('Brot und Salz')], { narrow }),
  createScene('account-history-not-kept', [
    changeApi((api) => (api.state.members.mia.loanHistory = null)),
    showMia,
    openHistory,
    showText('Kein Verlauf gespeichert'),
  ]),
  createScene('account-history-empty', [
    showMia,
    openHistory,
    showText('Noch keine früheren Ausleihen'),
  ]),
  createScene('account-history-loading', [
    changeApi((api) => api.hold('listLoanHistory')),
    showMia,
    openHistory,
  ]),
  createScene('account-history-error', [
    changeApi((api) => api.fail('listLoanHistory')),
    showMia,
    openHistory,
    showText('Erneut versuchen'),
  ]),
  createScene('account-history-offline', [showAnna, goOffline, openHistory]),
  createScene('account-long-loans', [showLongAccounts, openHousehold], { narrow }),
  createScene('account-long-renew-dialog', [showLongAccounts, selectDueLoans, tap(/^Verlängern/)], {
    narrow,
  }),
  createScene('account-long-loan-detail', [showLongAccounts, tap(/^Vollständige/)], { narrow }),
  createScene('account-long-reservations', [showLongAccounts, openHousehold, openReservations], {
    narrow,
  }),
  createScene('account-long-fees', [showLongAccounts, openHousehold, openFees], { narrow }),
];
