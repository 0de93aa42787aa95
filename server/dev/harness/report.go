package harness

import (
	"errors"
	"fmt"
)

// Report prints figures beside their targets and collects the missed ones.
type Report struct {
	missedTargets []error
}

// CheckMaximum records a missed target if actual is above maximum.
func (r *Report) CheckMaximum(name string, actual, maximum float64) {
	r.recordFigure(fmt.Sprintf("%s: %.4g (target: at most %.4g)", name, actual, maximum), actual <= maximum)
}

// CheckMinimum records a missed target if actual is below minimum.
func (r *Report) CheckMinimum(name string, actual, minimum float64) {
	r.recordFigure(fmt.Sprintf("%s: %.0f (target: at least %.0f)", name, actual, minimum), actual >= minimum)
}

// JoinMissedTargets returns nil if every target was met.
func (r *Report) JoinMissedTargets() error {
	return errors.Join(r.missedTargets...)
}

func (r *Report) recordFigure(line string, isMet bool) {
	fmt.Println("  " + line)
	if !isMet {
		r.missedTargets = append(r.missedTargets, fmt.Errorf("missed target: %s", line))
	}
}
