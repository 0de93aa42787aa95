// Command cataloggen writes a synthetic library catalog as MARC 21 (ISO 2709) with copies in field 952.
package main

import (
	"flag"
	"log"

	"leselicht/server/dev/cataloggen/generator"
)

func main() {
	titleCount := flag.Int("titles", 30_000, "number of titles; their ids are 1 to this number")
	seed := flag.Uint64("seed", 1, "seed of the random generator; equal seeds give equal files")
	outputPath := flag.String("output", "catalog.mrc", "path of the file to write")
	flag.Parse()
	if err := generator.WriteCatalog(*outputPath, *titleCount, *seed); err != nil {
		log.Fatalf("cataloggen: %v", err)
	}
}
