package faulttest

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// startTwoReplicas starts both before either has migrated the empty database.
func (d *deployment) startTwoReplicas() (first, second *server) {
	firstProcess := d.launchServer()
	d.dataDirectory = d.t.TempDir()
	secondProcess := d.launchServer()
	first, second = connectToServer(firstProcess), connectToServer(secondProcess)
	first.waitForTitleCount(catalogQuery, titleCount)
	second.waitForTitleCount(catalogQuery, titleCount)
	return first, second
}

func TestReplicasStartedTogetherGiveTheSameResults(t *testing.T) {
	t.Parallel()

	first, second := newDeployment(t).startTwoReplicas()

	assert.Equal(t, first.listTitleIDs(catalogQuery), second.listTitleIDs(catalogQuery))
}

func TestSessionOutlivesTheReplicaThatIssuedIt(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startTwoReplicas()
	token := d.logIn(first)

	first.Kill()

	writes["renewal"].assertAppliedOnce(t, d, second.sendRequest(d.newRenewalRequest(token)))
}
