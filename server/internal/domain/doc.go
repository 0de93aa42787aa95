// Package domain defines the library's concepts and the interfaces to the ILS.
// It imports only the standard library and knows no vendor.
package domain
