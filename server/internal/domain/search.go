package domain

// SearchType selects the fields that a query is matched against.
type SearchType string

// The search types. SearchTypeTitle includes series.
const (
	SearchTypeAll     SearchType = "all"
	SearchTypeTitle   SearchType = "title"
	SearchTypeAuthor  SearchType = "author"
	SearchTypeSubject SearchType = "subject"
	SearchTypeISBN    SearchType = "isbn"
)

// SortOrder is the order of search results.
type SortOrder string

// The sort orders. SortNewest orders by publication year.
const (
	SortRelevance SortOrder = "relevance"
	SortNewest    SortOrder = "newest"
	SortTitle     SortOrder = "title"
)

// SearchRequest asks for one page of titles. An empty Format or BranchID does not filter.
type SearchRequest struct {
	// Query is plain text. A blank Query matches every title.
	Query    string
	Type     SearchType
	Format   Format
	BranchID string
	// AvailableOnly requires an available copy, at BranchID if that is set.
	AvailableOnly bool
	Sort          SortOrder
	// Page starts at 1.
	Page int
}

// RecordPage is one page of a list of titles.
type RecordPage struct {
	Records []CatalogRecord
	HasMore bool
}

// SearchResult answers a SearchRequest.
type SearchResult struct {
	RecordPage
	TotalCount int
	// FormatCounts counts the hits with every filter applied except the format.
	FormatCounts map[Format]int
	// CorrectedQuery was run instead of a query without hits. It is empty otherwise.
	CorrectedQuery string
}

// Suggestion is a query that completes what a member has typed.
type Suggestion struct {
	Text string
	Type SearchType
}
