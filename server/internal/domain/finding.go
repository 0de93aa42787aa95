package domain

// Severity grades a Finding.
type Severity string

// A failure breaks a feature; a warning needs the operator's judgement.
const (
	SeverityOK      Severity = "ok"
	SeverityWarning Severity = "warning"
	SeverityFailure Severity = "FAILED"
)

// Finding is one result of checking the connection to the ILS. Message is English text for the operator.
type Finding struct {
	Severity Severity
	Message  string
}
