import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildTitle } from '../../../dev/fake-api/builders';
import { searchFor, selectOption } from '../../../test/catalogActions';
import {
  advanceClock,
  enterText,
  press,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import { createTestEnvironment, type TestEnvironment } from '../../../test/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

const findRow = (name: RegExp) => screen.findByRole('button', { name });
const getLastSearch = () => environment.api.getRequests('searchCatalog').at(-1)?.query;

function addTwoPagesOfTitles() {
  environment.api.state.titles.push(
    ...Array.from({ length: 21 }, (_, index) =>
      buildTitle({ id: `atlas-${index}`, title: `Atlas ${index}` }),
    ),
  );
}

describe('results', () => {
  it('shows author, year, format and availability from one request', async () => {
    await renderApp(environment);

    await searchFor('Weinberg');

    expect(await findRow(/^Tod im Weinberg/)).toHaveAccessibleName(
      'Tod im Weinberg: Kriminalroman, Katrin Berger, 2025, Buch, Entliehen bis 10.03.2027',
    );
    expect(environment.api.getRequests('searchCatalog')).toHaveLength(1);
  });

  it('announces the number of hits', async () => {
    await renderApp(environment);

    await searchFor('Krimi');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('4 Treffer'),
    );
  });

  it('keeps the newer results when the reply to an earlier query arrives last', async () => {
    const releaseEarlierReply = environment.api.hold(({ query }) => query.q === 'Weinberg');
    await renderApp(environment);
    await searchFor('Weinberg');
    await environment.api.waitForRequests('searchCatalog');
    await searchFor('Drache');
    await findRow(/^Pia und der Drache/);

    releaseEarlierReply();
    await fetch(`${environment.api.url}/library`);

    expect(await findRow(/^Pia und der Drache/)).toBeOnTheScreen();
    expect(screen.queryByText('Tod im Weinberg')).toBeNull();
  });

  it('names the corrected query', async () => {
    const titles = [buildTitle({ id: '1', title: 'Kalte Spur' }).title];
    environment.api.respondWith('searchCatalog', {
      titles,
      hasMore: false,
      totalCount: 1,
      formatCounts: [],
      correctedQuery: 'Krimi',
    });
    await renderApp(environment);

    await searchFor('Krmi');

    expect(await screen.findByText('Ergebnisse für „Krimi“')).toBeOnTheScreen();
  });

  it('requests the second page on "Mehr laden"', async () => {
    addTwoPagesOfTitles();
    await renderApp(environment);
    await searchFor('Atlas');

    await press('Mehr laden');

    await waitFor(() => expect(screen.queryByText('Mehr laden')).toBeNull());
    expect(getLastSearch()).toMatchObject({ q: 'Atlas', page: '2' });
  });

  it('keeps the first page when the second fails', async () => {
    addTwoPagesOfTitles();
    environment.api.fail(({ query }) => query.page === '2');
    await renderApp(environment);
    await searchFor('Atlas');

    await press('Mehr laden');

    expect(await screen.findByText('Weitere Titel wurden nicht geladen')).toBeOnTheScreen();
    expect(screen.getByText('Atlas 0')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('sends the type, filters and sort order', async () => {
    await renderApp(environment);
    await selectOption(/^Suchen in/, /^Titel/);
    await selectOption(/^Standort/, /Nord/);
    await press('Nur verfügbar');
    await searchFor('Garten');

    await selectOption(/^Sortierung/, /^Neueste/);

    await waitFor(() =>
      expect(getLastSearch()).toEqual({
        q: 'Garten',
        type: 'title',
        branch: 'NORD',
        available: 'true',
        sort: 'newest',
        page: '1',
      }),
    );
  });

  it('shows the number of hits for each format', async () => {
    await renderApp(environment);
    await searchFor('Krimi');
    await screen.findByText('4 Treffer');

    await press(/^Format/);

    expect(await screen.findByRole('radio', { name: 'E-Book, 2' })).toBeOnTheScreen();
  });

  it('offers to remove the filters that leave no hit', async () => {
    await renderApp(environment);
    await selectOption(/^Format/, /^DVD/);
    await searchFor('Krimi');
    await screen.findByText('Keine Treffer');

    await press('Filter entfernen');

    expect(await screen.findByText('4 Treffer')).toBeOnTheScreen();
  });
});

describe('before a search', () => {
  it('searches for a selected suggestion', async () => {
    await renderApp(environment);
    await enterText('Suchbegriff', 'Nebel');
    await screen.findByText('Alle Treffer');
    await advanceClock(environment, 1000);

    await press(/^Nach Nebel über der Förde suchen/);

    expect(await findRow(/^Nebel über der Förde,/)).toBeOnTheScreen();
  });

  it('restores the type and filters of a recent search after a restart', async () => {
    await renderApp(environment);
    await selectOption(/^Suchen in/, /^Thema/);
    await selectOption(/^Format/, /^E-Book/);
    await searchFor('Krimi');
    await screen.findByText('2 Treffer');
    await restartApp(environment);

    await press('Nach Krimi suchen, Thema · E-Book');

    await screen.findByText('2 Treffer');
    expect(getLastSearch()).toMatchObject({ q: 'Krimi', type: 'subject', format: 'ebook' });
  });

  it('clears the recent searches', async () => {
    await renderApp(environment);
    await searchFor('Krimi');
    await press('Eingabe löschen');

    await press('Letzte Suchen löschen');

    await waitFor(() => expect(screen.queryByText('Zuletzt gesucht')).toBeNull());
  });

  it('lists all new titles', async () => {
    await renderApp(environment);

    await press('Alle neuen Titel anzeigen');

    expect(await findRow(/^Inselbaumeister,/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('offers a retry after 15 s without a reply', async () => {
    const releaseReplies = environment.api.hold('searchCatalog');
    await renderApp(environment);
    await searchFor('Krimi');
    await environment.api.waitForRequests('searchCatalog');
    await advanceClock(environment, 15_000);
    await screen.findByText('Das dauert zu lange');
    releaseReplies();

    await press('Erneut versuchen');

    expect(await screen.findByText('4 Treffer')).toBeOnTheScreen();
  });

  it('shows a server error instead of an empty result', async () => {
    environment.api.fail('searchCatalog');
    await renderApp(environment);

    await searchFor('Krimi');

    expect(await screen.findByText('Katalog nicht erreichbar')).toBeOnTheScreen();
  });

  it('keeps the recent searches visible and runs no search while offline', async () => {
    await renderApp(environment);
    await searchFor('Krimi');
    await screen.findByText('4 Treffer');
    await setOnline(environment, false);

    await searchFor('Garten');

    expect(await screen.findByText('Keine Internetverbindung')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nach Krimi suchen' })).toBeOnTheScreen();
    expect(getLastSearch()).toMatchObject({ q: 'Krimi' });
  });
});
