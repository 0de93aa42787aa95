package search

import (
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leselicht/server/dev/memorycatalog"
	"leselicht/server/internal/domain"
)

var replicaWords = []string{"Hund", "Hunde", "Hand", "Mond", "Wolf", "Wölfe", "Seewolf", "Wolfsblut", "der"}

// changeRandomTitles saves or deletes 15 of 60 titles, many of which tie in every order.
func changeRandomTitles(catalog *memorycatalog.Catalog, random *rand.Rand) {
	chooseWord := func() string { return replicaWords[random.IntN(len(replicaWords))] }
	for range 15 {
		record := newRecord(strconv.Itoa(random.IntN(60)), chooseWord()+" "+chooseWord())
		record.Title.Subjects = []string{chooseWord()}
		if random.IntN(5) == 0 {
			catalog.DeleteTitle(record.Title.ID)
		} else {
			catalog.SaveRecords(record)
		}
	}
}

func TestReplicasAgreeWhateverTheirSegmentHistory(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	follower := newFixture(t, memorycatalog.New())
	for range 12 {
		changeRandomTitles(follower.catalog, random)
		follower.catchUp()
	}
	rebuilt := newFixture(t, follower.catalog)
	rebuilt.catchUp()

	for _, text := range append([]string{"", "wol", "der Mond", "Hnd", "Wlof Mnd"}, replicaWords...) {
		for order := range ordersBySort {
			request := newRequest(text)
			request.Sort = order
			assert.Equal(t, rebuilt.search(request), follower.search(request), "query %q by %s", text, order)
		}
		assert.Equal(t, rebuilt.suggest(text, domain.SearchTypeAll), follower.suggest(text, domain.SearchTypeAll), "text %q", text)
	}
}

func TestSearchSeesEachTitleOnceWhileItIsUpdated(t *testing.T) {
	const titleCount = 10
	f := newFixture(t, newCatalog(titleCount, "Momo"))
	f.catchUp()
	var updates errgroup.Group
	updates.Go(func() error {
		for number := 1; number <= titleCount; number++ {
			f.catalog.SaveRecords(newRecord(strconv.Itoa(number), "Momo kehrt zurück"))
			if err := f.index.CatchUp(t.Context()); err != nil {
				return err
			}
		}
		return nil
	})
	for range 300 {
		assert.Equal(t, titleCount, f.search(newRequest("Momo")).TotalCount)
	}
	require.NoError(t, updates.Wait())
}
