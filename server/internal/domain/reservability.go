package domain

import "slices"

// OnShelfRule says whether a title can be reserved while a copy stands on the shelf.
type OnShelfRule string

// The rules, from strict to permissive.
const (
	ReserveIfAllUnavailable OnShelfRule = "if_all_unavailable"
	ReserveIfAnyUnavailable OnShelfRule = "if_any_unavailable"
	ReserveAlways           OnShelfRule = "always"
)

// ReservationRules say which titles and copies the library lets members reserve.
type ReservationRules struct {
	Enabled           bool
	OnShelf           OnShelfRule
	ExcludedItemTypes []string
}

// Reservability is the verdict on one title, the same for every member.
type Reservability struct {
	Reservable bool
	// RefusalReason is German text for the member, set if Reservable is false.
	RefusalReason string
	// RequiresCopyID is true if the copies are different issues or volumes.
	RequiresCopyID bool
	// ReservableCopyIDs are the copies that a reservation may name. It is empty unless RequiresCopyID is set.
	ReservableCopyIDs []string
}

// GetReservability decides whether title can be reserved, and by which of its copies.
func (r ReservationRules) GetReservability(title Title, copies []Copy) Reservability {
	verdict := Reservability{RequiresCopyID: requiresCopyID(title, copies)}
	candidates := slices.DeleteFunc(slices.Clone(copies), r.excludesCopy)
	switch {
	case !r.Enabled:
		verdict.RefusalReason = "Vorbestellungen sind über die App nicht möglich."
	case !title.LinkedToILS || title.IsDigital || len(candidates) == 0:
		verdict.RefusalReason = ReasonNotReservable
	default:
		copyIDs := r.listReservableCopyIDs(candidates, verdict.RequiresCopyID)
		verdict.Reservable = len(copyIDs) > 0
		if !verdict.Reservable {
			verdict.RefusalReason = "Dieser Titel steht im Regal und kann deshalb nicht vorbestellt werden."
		} else if verdict.RequiresCopyID {
			verdict.ReservableCopyIDs = copyIDs
		}
	}
	return verdict
}

func (r ReservationRules) excludesCopy(candidate Copy) bool {
	return candidate.Status == CopyNotLendable || slices.Contains(r.ExcludedItemTypes, candidate.ItemType)
}

func (r ReservationRules) listReservableCopyIDs(candidates []Copy, volumesDiffer bool) []string {
	// Copies of one volume can stand in for each other.
	getVolume := func(candidate Copy) string {
		if volumesDiffer {
			return candidate.Volume
		}
		return ""
	}
	volumesOnShelf := map[string]bool{}
	for _, candidate := range candidates {
		if candidate.Status == CopyAvailable {
			volumesOnShelf[getVolume(candidate)] = true
		}
	}

	var copyIDs []string
	for _, candidate := range candidates {
		if r.OnShelf == ReserveAlways ||
			r.OnShelf == ReserveIfAnyUnavailable && candidate.Status != CopyAvailable ||
			!volumesOnShelf[getVolume(candidate)] {
			copyIDs = append(copyIDs, candidate.ID)
		}
	}
	return copyIDs
}

// requiresCopyID also holds for a magazine with one issue, because the next issue would fill the reservation.
func requiresCopyID(title Title, copies []Copy) bool {
	return slices.ContainsFunc(copies, func(candidate Copy) bool {
		return candidate.Volume != copies[0].Volume || title.Format == FormatMagazine && candidate.Volume != ""
	})
}
