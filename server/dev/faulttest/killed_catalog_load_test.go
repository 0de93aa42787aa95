package faulttest

import (
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

func countDistinct(ids []string) int {
	return len(slices.Compact(slices.Sorted(slices.Values(ids))))
}

// killServerDuringHarvest kills a server that waits for the third page.
func (d *deployment) killServerDuringHarvest() {
	const hangingPage = 3
	d.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHang, Route: fakekoha.RouteOAI, Page: hangingPage})
	p := d.launchServer()
	waitUntil(d.t, func(c *assert.CollectT) { assert.Equal(c, hangingPage, d.koha.CountCalls(fakekoha.RouteOAI)) })
	p.Kill()
	d.koha.ClearFaults()
	d.koha.ResetCalls()
}

func TestKilledHarvestCompletesAfterRestart(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.killServerDuringHarvest()

	s := d.startServer()

	assert.Equal(t, titleCount, countDistinct(s.listTitleIDs(catalogQuery)))
}

func TestKilledHarvestResumesAtItsLastPage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.killServerDuringHarvest()

	actual := d.runCommand("sync")

	assert.Contains(t, actual, fmt.Sprintf("%d added, 0 updated, 0 unchanged", titleCount-2*oaiPageSize))
}

func TestKilledHarvestLosesNoChangeToAnEarlierPage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.killServerDuringHarvest()
	d.koha.UpdateTitle(3, func(title *fakekoha.Title) { title.Subtitle = "Neuausgabe" })

	s := d.startServer()

	assert.Equal(t, []string{"3"}, s.listTitleIDs("Neuausgabe"))
}

func buildMARCXML(title string, recordCount int) string {
	var content strings.Builder
	content.WriteString(`<collection xmlns="http://www.loc.gov/MARC21/slim">`)
	for index := range recordCount {
		fmt.Fprintf(&content, `<record><leader>00000nam a2200000 c 4500</leader><controlfield tag="001">import-%d</controlfield>`+
			`<datafield tag="245" ind1="0" ind2="0"><subfield code="a">%s</subfield></datafield></record>`, index, title)
	}
	content.WriteString(`</collection>`)
	return content.String()
}

func TestKilledImportCompletesWhenRepeated(t *testing.T) {
	t.Parallel()
	// Three quarters of the records are more than one transaction and fewer than two.
	const title, recordCount, transactionSize = "Windmühle", 1200, 500
	d := newDeployment(t)
	s := d.startServer()
	content := buildMARCXML(title, recordCount)
	command := d.newCommand("import", "/dev/stdin")
	input, err := command.StdinPipe()
	require.NoError(t, err)
	importer := startProcess(t, command)
	_, err = io.WriteString(input, content[:len(content)*3/4])
	require.NoError(t, err)
	s.waitForTitleCount(title, transactionSize)
	importer.Kill()
	path := filepath.Join(t.TempDir(), "records.xml")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	actual := d.runCommand("import", path)

	assert.Contains(t, actual, "total: 1200 read, 700 added, 0 updated, 500 unchanged")
	s.waitForTitleCount(title, recordCount)
}
