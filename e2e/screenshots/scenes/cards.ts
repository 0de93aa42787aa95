import { createErrorReply, type Reply } from '../../../dev/fake-api/replies';
import { submitLogin } from '../../harness/accountActions';
import { openTab, setOnline } from '../../harness/actions';
import type { Scene } from '../scene';
import { showAnna, showFamily, showLongAccounts } from './accountData';
import { changeApi, createScene, showText, tap, type Step } from './accountSteps';

const openSignIn: Step[] = [(page) => openTab(page, 'Konto'), tap('Ausweis hinzufügen')];
const openManager = tap('Ausweise verwalten');
const openBarcode = tap('Ausweis anzeigen');
const removePasscode: Step = (page) =>
  page.evaluate(() => (window.previewControls.authenticator.isPasscodeSet = false));

/** Enables the lock from the Account tab and restarts the app. */
export const restartLocked: Step[] = [
  openManager,
  tap('Konto schützen', 'switch'),
  (page) => page.getByRole('switch', { checked: true }).waitFor(),
  (page) => page.reload(),
];

const showLock: Step[] = [showAnna, ...restartLocked, (page) => openTab(page, 'Konto')];
const narrow = true;

const submitValidLogin: Step = (page, api) => submitLogin(page, api.state.members.anna);

function failSignIn(reply?: Reply): Step[] {
  return [
    changeApi((api) => api.fail('createSession', reply)),
    ...openSignIn,
    submitValidLogin,
    showText('Anmeldung fehlgeschlagen'),
  ];
}

const moveToBackground: Step = (page) =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

export const cardScenes: Scene[] = [
  createScene('sign-in', openSignIn, { narrow }),
  createScene('sign-in-invalid', [
    ...openSignIn,
    (page) => submitLogin(page, { cardNumber: '12', password: 'lesen' }),
    showText('Bitte 4 bis 20'),
  ]),
  createScene('sign-in-rejected', [
    ...openSignIn,
    (page) => submitLogin(page, { cardNumber: '10000001', password: 'falsch' }),
    showText('Anmeldung fehlgeschlagen'),
  ]),
  createScene(
    'sign-in-blocked',
    [
      ...openSignIn,
      (page, api) => submitLogin(page, api.state.members.blocked),
      showText('gesperrt'),
    ],
    { narrow },
  ),
  createScene('sign-in-service-down', failSignIn()),
  createScene(
    'sign-in-too-many-attempts',
    failSignIn(
      createErrorReply(
        429,
        'too_many_attempts',
        'Zu viele Fehlversuche. Bitte versuchen Sie es in 15 Minuten erneut.',
      ),
    ),
  ),
  createScene('sign-in-duplicate', [
    showAnna,
    tap('Ausweis hinzufügen'),
    submitValidLogin,
    showText('bereits gespeichert'),
  ]),
  createScene('sign-in-pending', [
    changeApi((api) => api.hold('createSession')),
    ...openSignIn,
    submitValidLogin,
    (_page, api) => api.waitForRequests('createSession'),
  ]),
  createScene('sign-in-offline', [...openSignIn, (page) => setOnline(page, false)]),
  createScene('cards-manager', [showFamily, openManager], { narrow }),
  createScene('cards-manager-empty', [tap('Einstellungen'), openManager]),
  createScene('cards-manager-long', [showLongAccounts, openManager], { narrow }),
  createScene('cards-manager-no-passcode', [
    showAnna,
    openManager,
    removePasscode,
    tap('Konto schützen', 'switch'),
    showText('Kein Gerätecode'),
  ]),
  createScene('cards-rename', [showFamily, openManager, tap('Jonas umbenennen')]),
  createScene('cards-remove', [showFamily, openManager, tap('Jonas entfernen')]),
  createScene('cards-barcode', [showFamily, openBarcode], { narrow }),
  createScene('cards-barcode-long', [showLongAccounts, openBarcode], { narrow }),
  createScene('cards-barcode-expired', [
    changeApi((api) => (api.state.members.anna.expiryDate = '2027-02-19')),
    showAnna,
    openBarcode,
  ]),
  createScene('cards-barcode-unavailable', [
    changeApi((api) => {
      api.state.library.barcode.symbology = 'codabar';
      api.state.members.anna.cardNumber = 'LX48213';
    }),
    (page) => page.reload(),
    showAnna,
    openBarcode,
  ]),
  createScene('lock', showLock),
  createScene('lock-privacy-cover', [
    ...showLock,
    moveToBackground,
    showText('Leselicht ist geschützt'),
  ]),
  createScene('lock-remove-all', [
    ...showLock,
    removePasscode,
    tap('Entsperren'),
    tap('Alle Ausweise entfernen'),
  ]),
  createScene(
    'lock-no-passcode',
    [...showLock, removePasscode, tap('Entsperren'), showText('Kein Gerätecode')],
    { narrow },
  ),
];
