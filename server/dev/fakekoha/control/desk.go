package control

import (
	"errors"
	"fmt"
	"slices"

	"leselicht/server/dev/fakekoha"
)

type memberAction func(memberID fakekoha.ID, args arguments) error

func (s *Server) withMember(action memberAction) func(arguments) error {
	return func(args arguments) error {
		member, exists := s.koha.FindMember(args.CardNumber)
		if !exists {
			return fmt.Errorf("no member has cardNumber %q", args.CardNumber)
		}
		return action(member.ID, args)
	}
}

func (s *Server) checkOut(memberID fakekoha.ID, args arguments) error {
	copyID, err := s.selectCopy(memberID, args.TitleID)
	if err != nil {
		return err
	}
	s.koha.CheckOut(memberID, copyID)
	return nil
}

// checkIn returns the member's loans of a title, or all of them without a titleId.
func (s *Server) checkIn(memberID fakekoha.ID, args arguments) error {
	loans := slices.DeleteFunc(s.koha.ListLoans(memberID), func(loan fakekoha.Loan) bool {
		return args.TitleID != 0 && loan.TitleID != args.TitleID
	})
	if len(loans) == 0 {
		return errors.New("the member has no such loan")
	}
	for _, loan := range loans {
		s.koha.CheckIn(loan.ID)
	}
	return nil
}

// returnCopies checks in every copy of a title, whoever has it.
func (s *Server) returnCopies(args arguments) error {
	if err := s.checkTitle(args.TitleID); err != nil {
		return err
	}
	for _, item := range s.koha.ListCopies(args.TitleID) {
		if loan, isOnLoan := s.koha.FindOpenLoan(item.ID); isOnLoan {
			s.koha.CheckIn(loan.ID)
		}
	}
	return nil
}

func (s *Server) reserve(memberID fakekoha.ID, args arguments) error {
	if err := s.checkTitle(args.TitleID); err != nil {
		return err
	}
	s.koha.AddHold(fakekoha.Hold{MemberID: memberID, TitleID: args.TitleID})
	return nil
}

func (s *Server) sendToBranch(memberID fakekoha.ID, args arguments) error {
	return s.assignCopy(memberID, args.TitleID, s.koha.SetHoldInTransit)
}

func (s *Server) setReadyForPickup(memberID fakekoha.ID, args arguments) error {
	return s.assignCopy(memberID, args.TitleID, s.koha.SetHoldWaiting)
}

func (s *Server) assignCopy(memberID, titleID fakekoha.ID, assign func(holdID, copyID fakekoha.ID)) error {
	hold, exists := s.findHold(memberID, titleID)
	if !exists {
		return fmt.Errorf("the member has no reservation of titleId %d", titleID)
	}
	copyID, err := s.selectCopy(memberID, titleID)
	if err != nil {
		return err
	}
	assign(hold.ID, copyID)
	return nil
}

func (s *Server) setPassword(memberID fakekoha.ID, args arguments) error {
	if args.Password == "" {
		return errors.New("password is empty")
	}
	s.koha.SetPassword(memberID, args.Password)
	return nil
}

func (s *Server) newBlockAction(isBlocked bool) memberAction {
	return func(memberID fakekoha.ID, _ arguments) error {
		s.koha.UpdateMember(memberID, func(member *fakekoha.Member) { member.Restricted = isBlocked })
		return nil
	}
}

func (s *Server) payFees(memberID fakekoha.ID, _ arguments) error {
	s.koha.PayFees(memberID)
	return nil
}

func (s *Server) checkTitle(titleID fakekoha.ID) error {
	if !s.koha.HasTitle(titleID) {
		return fmt.Errorf("no title has titleId %d", titleID)
	}
	return nil
}

func (s *Server) findHold(memberID, titleID fakekoha.ID) (fakekoha.Hold, bool) {
	for _, hold := range s.koha.ListHolds(memberID) {
		if hold.TitleID == titleID {
			return hold, true
		}
	}
	return fakekoha.Hold{}, false
}

// selectCopy returns the copy that the member's hold names, else the first one
// on the shelf, else the title's first copy. It checks that copy in.
func (s *Server) selectCopy(memberID, titleID fakekoha.ID) (fakekoha.ID, error) {
	if err := s.checkTitle(titleID); err != nil {
		return 0, err
	}
	copies := s.koha.ListCopies(titleID)
	if len(copies) == 0 {
		return 0, fmt.Errorf("titleId %d has no copy", titleID)
	}
	copyID := copies[max(slices.IndexFunc(copies, s.isOnShelf), 0)].ID
	if hold, exists := s.findHold(memberID, titleID); exists && hold.CopyID != 0 {
		copyID = hold.CopyID
	}
	if loan, isOnLoan := s.koha.FindOpenLoan(copyID); isOnLoan {
		s.koha.CheckIn(loan.ID)
	}
	return copyID, nil
}

func (s *Server) isOnShelf(item fakekoha.Copy) bool {
	_, isOnLoan := s.koha.FindOpenLoan(item.ID)
	return !isOnLoan && !s.koha.IsCopyOnHold(item.ID) && item.NotForLoan == 0 && !item.Lost && !item.Hidden
}
