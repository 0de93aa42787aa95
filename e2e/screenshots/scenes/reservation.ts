import { buildTitle } from '../../../dev/fake-api/builders';
import { createErrorReply } from '../../../dev/fake-api/replies';
import { openTab, openTitle, press, setOnline } from '../../harness/actions';
import type { Scene } from '../scene';
import { changePassword, restartAfter } from './account';
import { showAnna, showFamily, showLongAccounts } from './accountData';
import { changeApi, createScene, showText, tap, type Step } from './accountSteps';
import { restartLocked } from './cards';

function openSheet(title = 'Tod im Weinberg'): Step {
  return async (page) => {
    await openTab(page, 'Suche');
    await openTitle(page, title);
    await press(page, 'Vorbestellen');
  };
}

const addMagazine = changeApi((api) =>
  api.state.titles.push(
    buildTitle(
      {
        id: '20',
        title: 'Garten heute',
        format: 'magazine',
        reservable: true,
        reservationFee: '1.00',
      },
      ['Heft 2/2027', 'Heft 1/2027', 'Heft 12/2026'].map((volume) => ({
        volume,
        status: 'on_loan',
        dueDate: '2027-03-12',
      })),
    ),
  ),
);

const showFee = showText('Gebühr: 1,00');
const confirm = tap('Gebührenpflichtig bestätigen');
const narrow = true;

export const reservationScenes: Scene[] = [
  createScene('reserve', [showFamily, openSheet(), showFee], { narrow }),
  createScene('reserve-free', [
    showFamily,
    openSheet(),
    tap('Jonas'),
    showText('Gebühr: kostenlos'),
  ]),
  createScene('reserve-loading', [
    showAnna,
    changeApi((api) => api.hold(({ cardNumber }) => cardNumber !== null)),
    openSheet(),
  ]),
  createScene('reserve-fee-unknown', [
    showAnna,
    changeApi((api) => (api.state.switches.feeFailure = true)),
    openSheet(),
    showText('Gebühr nicht abrufbar'),
  ]),
  createScene(
    'reserve-fee-changed',
    [
      showFamily,
      openSheet(),
      showFee,
      changeApi((api) => (api.state.members.anna.reservationFee = '1.50')),
      confirm,
      showText('Die Gebühr hat sich geändert'),
    ],
    { narrow },
  ),
  createScene('reserve-refused', [
    changeApi((api) =>
      api.fail(
        'placeReservation',
        createErrorReply(422, 'refused', 'Sie haben die Höchstzahl an Vorbestellungen erreicht.'),
      ),
    ),
    showAnna,
    openSheet(),
    confirm,
    showText('Höchstzahl'),
  ]),
  createScene('reserve-success', [showAnna, openSheet(), confirm, showText('Abholort:')]),
  createScene('reserve-issue', [
    addMagazine,
    showAnna,
    openSheet('Garten heute'),
    showText('Heft 2/2027'),
  ]),
  createScene('reserve-offline', [
    showAnna,
    openSheet(),
    showFee,
    (page) => setOnline(page, false),
  ]),
  createScene('reserve-sign-in-needed', [
    showAnna,
    restartAfter(changePassword, 'Anmeldung nötig'),
    openSheet(),
  ]),
  createScene('reserve-locked', [showFamily, ...restartLocked, openSheet()]),
  createScene('reserve-long', [showLongAccounts, openSheet(), showFee], { narrow }),
];
