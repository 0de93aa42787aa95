package config

import (
	"fmt"
	"regexp"
)

// Covers says from where, besides the ILS, the server fetches cover images.
type Covers struct {
	// Hosts are the library's own hosts to which the records' cover links may point.
	Hosts []string `yaml:"hosts"`
}

var hostPattern = regexp.MustCompile(`^[A-Za-z0-9.-]+(:\d+)?$`)

func (c Covers) validate() error {
	for index, host := range c.Hosts {
		if !hostPattern.MatchString(host) {
			return fmt.Errorf("covers.hosts[%d] must be a host name with an optional port, such as cover.example.org, but is %q", index, host)
		}
	}
	return nil
}
