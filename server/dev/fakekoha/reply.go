package fakekoha

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"strconv"
)

type reply struct {
	status   int
	header   http.Header
	body     []byte
	rowCount int
	// commit applies a write that passed its checks and returns the actual
	// reply. It runs in a later critical section than the checks, so parallel
	// writes all succeed. Without commit, the reply claims a success that had
	// no effect.
	commit func() reply
}

type errorJSON struct {
	Error     string `json:"error"`
	ErrorCode string `json:"error_code,omitempty"`
}

type problemJSON struct {
	Message string `json:"message"`
	Path    string `json:"path"`
}

func newReply(status int, contentType string, body []byte) reply {
	return reply{status: status, header: http.Header{"Content-Type": {contentType}}, body: body}
}

func newJSONReply[Body any](status int, body Body) reply {
	return newReply(status, "application/json;charset=UTF-8", encodeJSON(body))
}

func newEmptyReply() reply {
	return newReply(http.StatusNoContent, "application/json;charset=UTF-8", nil)
}

func newErrorReply(status int, message, code string) reply {
	return newJSONReply(status, errorJSON{Error: message, ErrorCode: code})
}

func newNotFoundReply(resource string) reply {
	return newErrorReply(http.StatusNotFound, resource+" not found", "not_found")
}

func newServerErrorReply(status int) reply {
	return newErrorReply(status, "Something went wrong, check Koha logs for details.", "internal_server_error")
}

func newSchemaErrorReply(status int, message, path string) reply {
	return newJSONReply(status, struct {
		Errors []problemJSON `json:"errors"`
		Status int           `json:"status"`
	}{[]problemJSON{{Message: message, Path: path}}, status})
}

func newHTMLReply(status int) reply {
	page := fmt.Sprintf("<!DOCTYPE html>\n<html><head><title>Koha</title></head><body><h1>Wartungsarbeiten</h1><p>HTTP %d</body></html>\n", status)
	return newReply(status, "text/html; charset=UTF-8", []byte(page))
}

func (r reply) withCommit(commit func() reply) reply {
	r.commit = commit
	return r
}

// write announces the whole body and sends its first byteCount bytes.
func (r reply) write(writer http.ResponseWriter, byteCount int) {
	maps.Copy(writer.Header(), r.header)
	writer.Header().Set("Content-Length", strconv.Itoa(len(r.body)))
	writer.WriteHeader(r.status)
	_, _ = writer.Write(r.body[:byteCount]) // A write error means that the client has disconnected.
}

func encodeJSON[Value any](value Value) json.RawMessage {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

// embedRow encodes a related row, or null if it does not exist.
func embedRow[Row, Encoded any](row *Row, encode func(*Row) Encoded) json.RawMessage {
	if row == nil {
		return json.RawMessage("null")
	}
	return encodeJSON(encode(row))
}
