// Package control serves a fake Koha together with an HTTP API, under
// /_control/, for desk actions, faults and a reset. dev/README.md lists it.
package control

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync"

	"leselicht/server/dev/fakekoha"
)

// Server is an http.Handler.
type Server struct {
	load func() (*fakekoha.Koha, error)
	mux  *http.ServeMux

	// mutex guards koha and serializes the control actions.
	mutex sync.Mutex
	koha  *fakekoha.Koha
}

// arguments is the JSON body of a control request. Each action reads its own fields.
type arguments struct {
	CardNumber string      `json:"cardNumber"`
	TitleID    fakekoha.ID `json:"titleId,string"`
	Password   string      `json:"password"`

	Kind   fakekoha.FaultKind `json:"kind"`
	Route  fakekoha.Route     `json:"route"`
	Count  int                `json:"count"`
	Status int                `json:"status"`
}

// NewServer calls load now and on each reset.
func NewServer(load func() (*fakekoha.Koha, error)) (*Server, error) {
	koha, err := load()
	if err != nil {
		return nil, err
	}
	s := &Server{load: load, mux: http.NewServeMux(), koha: koha}
	for name, action := range map[string]func(arguments) error{
		"reset":            s.reset,
		"add-fault":        s.addFault,
		"clear-faults":     s.clearFaults,
		"check-out":        s.withMember(s.checkOut),
		"check-in":         s.withMember(s.checkIn),
		"reserve":          s.withMember(s.reserve),
		"send-to-branch":   s.withMember(s.sendToBranch),
		"ready-for-pickup": s.withMember(s.setReadyForPickup),
		"set-password":     s.withMember(s.setPassword),
		"block":            s.withMember(s.newBlockAction(true)),
		"unblock":          s.withMember(s.newBlockAction(false)),
		"pay-fees":         s.withMember(s.payFees),
		"return-copies":    s.returnCopies,
	} {
		s.mux.Handle("POST /_control/"+name, s.newActionHandler(action))
	}
	s.mux.HandleFunc("/", s.serveKoha)
	return s, nil
}

// ServeHTTP implements http.Handler.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.mux.ServeHTTP(writer, request)
}

func (s *Server) serveKoha(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	koha := s.koha
	s.mutex.Unlock()
	koha.ServeHTTP(writer, request)
}

func (s *Server) newActionHandler(action func(arguments) error) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var args arguments
		if request.ContentLength != 0 {
			decoder := json.NewDecoder(request.Body)
			decoder.DisallowUnknownFields()
			if err := decoder.Decode(&args); err != nil {
				http.Error(writer, err.Error(), http.StatusBadRequest)
				return
			}
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		if err := action(args); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	}
}

func (s *Server) reset(arguments) error {
	koha, err := s.load()
	if err != nil {
		return err
	}
	s.koha.Close()
	s.koha = koha
	return nil
}

func (s *Server) addFault(args arguments) error {
	if !slices.Contains(fakekoha.FaultKinds, args.Kind) {
		return fmt.Errorf("kind %q is not one of %v", args.Kind, fakekoha.FaultKinds)
	}
	s.koha.AddFault(fakekoha.Fault{Kind: args.Kind, Route: args.Route, Count: args.Count, Status: args.Status})
	return nil
}

func (s *Server) clearFaults(arguments) error {
	s.koha.ClearFaults()
	return nil
}
