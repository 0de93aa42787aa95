package catalogsync_test

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/alert"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
	"leselicht/server/internal/servertest"
)

const (
	pageSize = 2
	week     = 7 * 24 * time.Hour
)

// fixture is a syncer between a fake Koha and a real database, with one clock for both.
type fixture struct {
	t        *testing.T
	koha     *fakekoha.Koha
	clock    *servertest.Clock
	database *mysql.Database
	mirror   *mysql.CatalogMirror
	syncer   *catalogsync.Syncer
	mailbox  *mailbox
}

type mailbox struct{ subjects []string }

func (m *mailbox) SendAlert(_ context.Context, sent domain.Alert) error {
	m.subjects = append(m.subjects, sent.Subject)
	return nil
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, clock: &servertest.Clock{}, database: mysqltest.OpenDatabase(t), mailbox: &mailbox{}}
	f.mirror = mysql.NewCatalogMirror(f.database.DB)
	f.connectToNewKoha()
	return f
}

func (f *fixture) connectToNewKoha() {
	f.koha = fakekoha.Start(f.t, fakekoha.Options{Now: f.clock.Now, Preferences: fakekoha.Preferences{OAIMaxCount: pageSize}})
	f.restartSyncer()
}

// restartSyncer drops everything that the process holds in memory.
func (f *fixture) restartSyncer() {
	logger := slog.New(slog.DiscardHandler)
	client := koha.NewClient(koha.Config{
		BaseURL: f.koha.URL, OPACURL: f.koha.URL, ClientID: fakekoha.ClientID, ClientSecret: fakekoha.ClientSecret, Location: time.UTC,
	}, &http.Client{})
	f.syncer = &catalogsync.Syncer{
		Source:   koha.NewCatalogSource(client, marc.Mapper{}),
		Mirror:   f.mirror,
		States:   mysql.NewSyncStore(f.database),
		Branches: mysql.NewBranchStore(f.database),
		Locker:   f.database.Locker,
		Alerter:  &alert.Alerter{Store: mysql.NewAlertStore(f.database), Sender: f.mailbox, Logger: logger, Now: f.clock.Now},
		Logger:   logger,
		Now:      f.clock.Now,
		Location: time.UTC,
	}
}

// addCopies adds titles with one copy each.
func (f *fixture) addCopies(count int) []fakekoha.Copy {
	copies := make([]fakekoha.Copy, count)
	for index := range copies {
		copies[index] = f.koha.AddCopy(fakekoha.Copy{})
	}
	return copies
}

// runScheduled advances the clock to the next run of the schedule and starts it.
func (f *fixture) runScheduled() error {
	f.clock.Advance(time.Minute)
	return f.syncer.RunScheduled(f.t.Context())
}

func (f *fixture) mustRunScheduled() {
	f.t.Helper()
	require.NoError(f.t, f.runScheduled())
}

func (f *fixture) runFullHarvest() error {
	_, err := f.syncer.Run(f.t.Context(), catalogsync.Options{Full: true})
	return err
}

func (f *fixture) listTitleIDs() []string {
	f.t.Helper()
	changes, err := f.mirror.ListChanges(f.t.Context(), 0, 1000)
	require.NoError(f.t, err)
	var titleIDs []string
	for _, change := range changes {
		if change.Record != nil {
			titleIDs = append(titleIDs, change.TitleID)
		}
	}
	slices.Sort(titleIDs)
	return titleIDs
}

func (f *fixture) getRecord(titleID fakekoha.ID) domain.CatalogRecord {
	f.t.Helper()
	records, err := f.mirror.GetRecords(f.t.Context(), []string{titleID.String()})
	require.NoError(f.t, err)
	require.Contains(f.t, records, titleID.String())
	return records[titleID.String()]
}

func (f *fixture) getCopyStatus(item fakekoha.Copy) domain.CopyStatus {
	f.t.Helper()
	copies := f.getRecord(item.TitleID).Copies
	require.Len(f.t, copies, 1)
	return copies[0].Status
}

func (f *fixture) putOnHoldShelf(item fakekoha.Copy) fakekoha.Hold {
	hold := f.koha.AddHold(fakekoha.Hold{MemberID: f.koha.AddMember(fakekoha.Member{}).ID, TitleID: item.TitleID})
	f.koha.SetHoldWaiting(hold.ID, item.ID)
	return hold
}

// listResumptionTokens returns the tokens of the OAI-PMH calls so far, with "" for a first page.
func (f *fixture) listResumptionTokens() []string {
	var tokens []string
	for _, call := range f.koha.ListCalls(fakekoha.RouteOAI) {
		if !call.Query.Has("from") {
			tokens = append(tokens, call.Query.Get("resumptionToken"))
		}
	}
	return tokens
}

// interceptedSource fails a page if onPage does.
type interceptedSource struct {
	domain.CatalogSource
	onPage func(domain.HarvestRequest) error
}

func (s interceptedSource) HarvestPage(ctx context.Context, request domain.HarvestRequest) (domain.HarvestPage, error) {
	if err := s.onPage(request); err != nil {
		return domain.HarvestPage{}, err
	}
	return s.CatalogSource.HarvestPage(ctx, request)
}

func (f *fixture) interceptPages(onPage func(domain.HarvestRequest) error) {
	f.syncer.Source = interceptedSource{CatalogSource: f.syncer.Source, onPage: onPage}
}

// expireNextCursor stands in for a repository whose tokens expire. Koha's own never do.
func (f *fixture) expireNextCursor() {
	hasExpired := false
	f.interceptPages(func(request domain.HarvestRequest) error {
		if request.Cursor == "" || hasExpired {
			return nil
		}
		hasExpired = true
		return domain.ErrCursorExpired
	})
}
