package demolibrary

import (
	"bytes"
	"image/png"
	"io/fs"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

var demoDirectory = os.DirFS("../../../../dev/demo-library")

func readDemoTitles(t *testing.T) []titleEntry {
	names, err := fs.Glob(demoDirectory, "catalog/*.yaml")
	require.NoError(t, err)
	var titles []titleEntry
	for _, name := range names {
		file, err := readFile[catalogFile](demoDirectory, name)
		require.NoError(t, err)
		titles = append(titles, file.Titles...)
	}
	return titles
}

func TestDemoCatalogHasEveryFormat(t *testing.T) {
	titles := readDemoTitles(t)

	for name := range formats {
		assert.True(t, slices.ContainsFunc(titles, func(title titleEntry) bool { return title.Format == name }), name)
	}
}

func TestLoansAreDueRelativeToToday(t *testing.T) {
	koha, err := Load(demoDirectory, fakekoha.Options{})
	require.NoError(t, err)
	member, _ := koha.FindMember("A0048213")

	actual := koha.ListLoans(member.ID)[0].DueDate

	assert.Equal(t, koha.Today().AddDays(-2), actual)
}

func TestEveryMotifOfTheCatalogIsDrawnAsPNG(t *testing.T) {
	titleByMotif := map[string]titleEntry{}
	for _, title := range readDemoTitles(t) {
		titleByMotif[title.CoverMotif] = title
	}
	delete(titleByMotif, "")

	for motif, title := range titleByMotif {
		_, err := png.DecodeConfig(bytes.NewReader(newCover(catalogFile{}, title, format{}).EncodePNG()))
		assert.NoError(t, err, motif)
	}
}
