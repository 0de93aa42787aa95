// Command recordquality compares the mapping of MARC 21 records with a labelled set.
// It reads labelled.xml and labelled.json in MARC_CORPUS_DIRECTORY and fails if a target is missed.
package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strconv"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

// label holds the expected values of one record. JSON null leaves a zero value.
type label struct {
	ID     string `json:"id"`
	Format string `json:"format"`
	Title  string `json:"title"`
	Year   int    `json:"year"`
	ISBN   string `json:"isbn"`
}

type criterion struct {
	name          string
	targetPercent int
	getValues     func(label, domain.Title) (expected, actual string)
}

var criteria = []criterion{
	{"format", 95, func(l label, t domain.Title) (string, string) { return l.Format, string(t.Format) }},
	{"title", 98, func(l label, t domain.Title) (string, string) { return l.Title, t.Title }},
	{"year", 98, func(l label, t domain.Title) (string, string) { return strconv.Itoa(l.Year), strconv.Itoa(t.Year) }},
	{"isbn", 98, func(l label, t domain.Title) (string, string) { return l.ISBN, cmp.Or(t.ISBNs...) }},
}

func main() {
	if err := measureQuality(os.Getenv("MARC_CORPUS_DIRECTORY")); err != nil {
		fmt.Fprintln(os.Stderr, "recordquality:", err)
		os.Exit(1)
	}
}

func measureQuality(corpusDirectory string) error {
	if corpusDirectory == "" {
		return errors.New("MARC_CORPUS_DIRECTORY must name the directory of labelled.xml and labelled.json")
	}
	labels, err := readLabels(filepath.Join(corpusDirectory, "labelled.json"))
	if err != nil {
		return err
	}
	titles, err := readTitles(filepath.Join(corpusDirectory, "labelled.xml"))
	if err != nil {
		return err
	}
	var misses []error
	for _, criterion := range criteria {
		correctCount := countCorrectValues(criterion, labels, titles)
		fmt.Printf("%-6s %d of %d correct (target %d %%)\n", criterion.name, correctCount, len(labels), criterion.targetPercent)
		if correctCount*100 < criterion.targetPercent*len(labels) {
			misses = append(misses, fmt.Errorf("%s is below its target of %d %%", criterion.name, criterion.targetPercent))
		}
	}
	return errors.Join(misses...)
}

// countCorrectValues also prints each wrong value.
func countCorrectValues(criterion criterion, labels []label, titles map[string]domain.Title) int {
	correctCount := 0
	for _, label := range labels {
		title, isMapped := titles[label.ID]
		if expected, actual := criterion.getValues(label, title); isMapped && expected == actual {
			correctCount++
		} else {
			fmt.Printf("  %s of %s: expected %q, actual %q\n", criterion.name, label.ID, expected, actual)
		}
	}
	return correctCount
}

func readLabels(path string) ([]label, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var labels []label
	if err := json.Unmarshal(content, &labels); err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	if len(labels) == 0 {
		return nil, fmt.Errorf("%s has no labels", path)
	}
	return labels, nil
}

func readTitles(path string) (map[string]domain.Title, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	reader, err := marc.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	titles := map[string]domain.Title{}
	for {
		record, err := reader.ReadRecord()
		if errors.Is(err, io.EOF) {
			return titles, nil
		}
		if err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
		mapped, err := marc.Mapper{}.MapRecord(record)
		if err != nil {
			return nil, fmt.Errorf("%s: %s: %w", path, reader.GetPosition(), err)
		}
		titles[mapped.Title.ID] = mapped.Title
	}
}
