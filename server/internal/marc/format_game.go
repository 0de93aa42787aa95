package marc

import "regexp"

var (
	consolePattern = regexp.MustCompile(`nintendo|playstation|xbox|\bps ?[2-5]\b|\bwii\b`)
	gamePattern    = regexp.MustCompile(
		`(?:^|[^\pL])(?:(?:brett|karten|würfel|gesellschafts|lege|lern|quiz|konsolen|computer|video)?spiel|` +
			`spielkarten|spielkt|spielplan|puzzle|jeu|game)(?:[^\pL]|$)`)
	gamePartPattern    = regexp.MustCompile(`spiel(?:regel|anleitung|figur|brett)|\d spiele\b|puzzle`)
	playerCountPattern = regexp.MustCompile(`\d spieler`)
)

func (e formatEvidence) isGame() bool {
	switch e.recordType {
	case 'r', 'o', 'k':
		if getPosition(e.fixedData, 33) == 'g' {
			return true
		}
	case 'm':
		if getPosition(e.fixedData, 26) == 'g' {
			return true
		}
	case 'p':
		// LMSCloud's Koha codes a game that is ordered from ekz as mixed material.
		if e.isEKZRecord {
			return true
		}
	case 'g':
		return consolePattern.MatchString(e.platform)
	case 'i', 'j', 'c':
		return false
	}
	if gamePattern.MatchString(e.medium) {
		return true
	}
	// A gamebook or a worksheet can have the form term "Spiel" too, and a book can be about a game.
	return !e.hasPages && !e.isOnline() && (e.hasGenre(gamePattern) || e.isConsoleGame() ||
		gamePartPattern.MatchString(e.medium) || playerCountPattern.MatchString(e.statement))
}

// isConsoleGame trusts a console's name in the title only for software or a disc.
func (e formatEvidence) isConsoleGame() bool {
	isSoftware := e.recordType == 'm' || videoDiscPattern.MatchString(e.medium)
	return consolePattern.MatchString(e.medium+" "+e.platform) ||
		isSoftware && consolePattern.MatchString(e.title+" "+e.statement)
}
