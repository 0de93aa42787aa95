package fakekoha

import (
	"cmp"
	"io"
	"net/http"
	"time"
)

// newHandler wraps an endpoint in the call log and the fault switches.
func (k *Koha) newHandler(route Route, endpoint endpoint) http.HandlerFunc {
	return func(writer http.ResponseWriter, httpRequest *http.Request) {
		body, err := io.ReadAll(httpRequest.Body)
		if err != nil {
			abortConnection()
		}
		request := newRequest(httpRequest, body)
		k.beginCall(route, request)
		defer k.endCall()

		fault := k.takeFault(route, request)
		var result reply
		switch fault.Kind {
		case FaultDown:
			abortConnection()
		case FaultHang:
			k.hang(request, fault)
		case FaultHTML:
			result = newHTMLReply(cmp.Or(fault.Status, http.StatusOK))
		case FaultStatus:
			result = newServerErrorReply(cmp.Or(fault.Status, http.StatusInternalServerError))
		default:
			result = k.process(route, endpoint, request, fault.Kind)
		}

		switch fault.Kind {
		case FaultLostReply:
			abortConnection()
		case FaultHangAfterWrite:
			k.hang(request, fault)
		case FaultTruncated:
			result.write(writer, len(result.body)/2)
			_ = http.NewResponseController(writer).Flush() // The connection is aborted either way.
			abortConnection()
		default:
			result.write(writer, len(result.body))
		}
	}
}

// process does the work of a Koha worker, which continues after the client has disconnected.
func (k *Koha) process(route Route, endpoint endpoint, request *request, fault FaultKind) reply {
	if k.workers != nil {
		k.workers <- struct{}{}
		defer func() { <-k.workers }()
	}
	request.dropsLastRow = fault == FaultMissingRow
	result := k.evaluate(endpoint, request)
	if k.options.RecordedLatency {
		time.Sleep(getRecordedLatency(route, result.rowCount))
	}
	k.passGates(route)
	if result.commit == nil || fault == FaultNoEffect {
		return result
	}
	defer k.lock()()
	return result.commit()
}

func (k *Koha) evaluate(endpoint endpoint, request *request) reply {
	defer k.lock()()
	if refusal, isAuthorized := k.authorize(request, endpoint.permissions); !isAuthorized {
		return refusal
	}
	if refusal, isValid := request.validate(endpoint); !isValid {
		return refusal
	}
	return endpoint.handle(request)
}

func (k *Koha) hang(request *request, fault activeFault) {
	select {
	case <-request.Context().Done():
	case <-fault.cleared:
	case <-k.closed:
	}
	abortConnection()
}

// abortConnection makes net/http close the connection without logging.
func abortConnection() {
	panic(http.ErrAbortHandler)
}
