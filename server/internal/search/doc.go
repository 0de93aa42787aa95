// Package search indexes the catalog mirror with Bleve and answers queries from that index.
//
// Bleve stores, merges and recovers the index. Queries read its term dictionaries and postings
// directly instead of using its searchers: a score is a sum of fixed weights, which needs no term
// statistics, so it is cheap for broad words and equal on every replica.
package search
