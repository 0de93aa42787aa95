package marc

import (
	"bytes"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"
)

const (
	leaderLength         = 24
	directoryEntryLength = 12
	// entryMap is leader/20-23 of every MARC 21 record.
	entryMap          = "4500"
	subfieldDelimiter = "\x1f"
	fieldTerminator   = 0x1e
	recordTerminator  = 0x1d
	// alternateScriptTag repeats another field in its original script.
	alternateScriptTag = "880"
)

// parseISO2709 parses one record, including its terminator.
func parseISO2709(data []byte) (Record, error) {
	if !bytes.HasSuffix(data, []byte{recordTerminator}) {
		return Record{}, errMissingTerminator
	}
	directoryEnd := bytes.IndexByte(data, fieldTerminator)
	if directoryEnd < leaderLength || (directoryEnd-leaderLength)%directoryEntryLength != 0 {
		return Record{}, errors.New("record does not start with a 24-byte leader and 12-byte directory entries")
	}
	text := string(data)
	directory, body := text[leaderLength:directoryEnd], text[directoryEnd+1:]
	record := Record{Leader: text[:leaderLength], Fields: make([]Field, 0, len(directory)/directoryEntryLength)}
	decodeText := selectDecoder(text)
	subfields := make([]Subfield, 0, strings.Count(body, subfieldDelimiter))
	for ; directory != ""; directory = directory[directoryEntryLength:] {
		tag := directory[:3]
		content, err := getFieldContent(directory[:directoryEntryLength], body)
		if err != nil {
			return Record{}, err
		}
		if content, err = decodeText(content); err != nil {
			if tag == alternateScriptTag {
				continue
			}
			return Record{}, fmt.Errorf("field %q: %w", tag, err)
		}
		field := parseField(tag, content, subfields)
		subfields = subfields[len(field.Subfields):len(field.Subfields):cap(subfields)]
		record.Fields = append(record.Fields, field)
	}
	return record, nil
}

// selectDecoder follows leader/09, except for UTF-8 that is labelled as MARC-8, a common export fault.
// A MARC-8 diacritic precedes an ASCII letter, which is never valid UTF-8.
func selectDecoder(record string) func(string) (string, error) {
	isValidUTF8 := utf8.ValidString(record)
	switch {
	case isValidUTF8 && (record[9] == 'a' || utf8.RuneCountInString(record) < len(record)):
		return func(text string) (string, error) { return text, nil }
	case record[9] == 'a':
		return validateUTF8
	default:
		return decodeMARC8
	}
}

func validateUTF8(text string) (string, error) {
	if !utf8.ValidString(text) {
		return "", errors.New("invalid UTF-8, although leader/09 declares it")
	}
	return text, nil
}

// getFieldContent returns the field that a directory entry points to, without its terminator.
func getFieldContent(entry, body string) (string, error) {
	length, isLengthValid := parseDigits(entry[3:7])
	start, isStartValid := parseDigits(entry[7:12])
	end := start + length - 1
	if !isLengthValid || !isStartValid || length == 0 || end >= len(body) ||
		strings.IndexByte(body[start:], fieldTerminator) != length-1 {
		return "", fmt.Errorf("directory entry %q does not point to a terminated field", entry)
	}
	return body[start:end], nil
}

// parseField appends a data field's subfields to storage, which the fields of a record share.
func parseField(tag, content string, storage []Subfield) Field {
	if strings.HasPrefix(tag, "00") {
		return Field{Tag: tag, Value: content}
	}
	indicators, subfields, _ := strings.Cut(content, subfieldDelimiter)
	for subfield := range strings.SplitSeq(subfields, subfieldDelimiter) {
		if subfield != "" && subfield[0] < utf8.RuneSelf {
			storage = append(storage, Subfield{Code: subfield[0], Value: subfield[1:]})
		}
	}
	return Field{
		Tag:        tag,
		Indicator1: getPosition(indicators, 0),
		Indicator2: getPosition(indicators, 1),
		Subfields:  storage[:len(storage):len(storage)],
	}
}

// parseDigits parses an unsigned decimal number. Unlike strconv.Atoi it accepts no sign.
func parseDigits[Text string | []byte](digits Text) (number int, isValid bool) {
	for index := range len(digits) {
		if digits[index] < '0' || digits[index] > '9' {
			return 0, false
		}
		number = number*10 + int(digits[index]-'0')
	}
	return number, len(digits) > 0
}
