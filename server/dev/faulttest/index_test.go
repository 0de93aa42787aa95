package faulttest

import (
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

func truncateFile(content []byte) []byte {
	return content[:len(content)/2]
}

// invertMiddle keeps the header and the footer, by which a file is recognized.
func invertMiddle(content []byte) []byte {
	invertBytes(content[len(content)/4 : len(content)*3/4])
	return content
}

// boltMetaSize covers the two meta pages, which are all that bbolt validates when it opens a file.
var boltMetaSize = 2 * os.Getpagesize()

func truncateAfterMetaPages(content []byte) []byte {
	return content[:boltMetaSize]
}

func invertAfterMetaPages(content []byte) []byte {
	invertBytes(content[boltMetaSize:])
	return content
}

func invertBytes(content []byte) {
	for index := range content {
		content[index] ^= 0xFF
	}
}

// corruptFiles rewrites the files of the data directory whose names end with suffix.
func (d *deployment) corruptFiles(suffix string, corrupt func([]byte) []byte) {
	corruptedCount := 0
	require.NoError(d.t, filepath.WalkDir(d.dataDirectory, func(path string, _ fs.DirEntry, err error) error {
		if err != nil || !strings.HasSuffix(path, suffix) {
			return err
		}
		content, err := os.ReadFile(path)
		if err != nil {
			return err
		}
		corruptedCount++
		return os.WriteFile(path, corrupt(content), 0o600)
	}))
	require.NotZero(d.t, corruptedCount, "no file ends with %q", suffix)
}

func TestDamagedIndexIsRebuiltFromMySQLAtStart(t *testing.T) {
	t.Parallel()
	for name, damage := range map[string]func(*deployment){
		"directory deleted":  func(d *deployment) { require.NoError(d.t, os.RemoveAll(d.dataDirectory)) },
		"segments truncated": func(d *deployment) { d.corruptFiles(".zap", truncateFile) },
		"segments corrupt":   func(d *deployment) { d.corruptFiles(".zap", invertMiddle) },
		"root truncated":     func(d *deployment) { d.corruptFiles(".bolt", truncateAfterMetaPages) },
		"root corrupt":       func(d *deployment) { d.corruptFiles(".bolt", invertAfterMetaPages) },
		"metadata truncated": func(d *deployment) { d.corruptFiles(".json", truncateFile) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			first := d.startServer()
			expected := first.listTitleIDs(catalogQuery)
			first.stop()
			d.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown})

			damage(d)

			assert.Equal(t, expected, d.startServer().listTitleIDs(catalogQuery))
		})
	}
}

func TestIndexDeletedWhileServingFollowsLaterChanges(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	s := d.startServer()
	// One rename, because the server may write to the directory while it is being removed.
	require.NoError(t, os.Rename(d.dataDirectory, filepath.Join(t.TempDir(), "deleted")))

	d.addTitle()
	d.runCommand("sync")

	s.waitForTitleCount(catalogQuery, titleCount+1)
}

func TestIndexTruncatedWhileServingIsRebuilt(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	// After the sync the index has one segment, so no merge reads it in the background.
	d.runCommand("sync")
	d.startServer().stop()
	s := d.startServer()

	d.corruptFiles(".zap", func([]byte) []byte { return nil })

	s.waitForTitleCount(catalogQuery, titleCount)
}
