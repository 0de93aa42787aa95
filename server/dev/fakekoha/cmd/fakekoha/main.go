// Command fakekoha serves the demo library through Koha's REST API and OPAC on
// one address.
package main

import (
	"errors"
	"flag"
	"fmt"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/fakekoha/control"
	"leselicht/server/dev/fakekoha/demolibrary"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "fakekoha:", err)
		os.Exit(1)
	}
}

func run() error {
	var options fakekoha.Options
	address := flag.String("listen", "127.0.0.1:8081", "`address` to listen on")
	libraryDirectory := flag.String("library", "", "`directory` of the demo library")
	catalogPath := flag.String("catalog", "", "MARC `file` (.xml, else ISO 2709) to serve in place of the demo library")
	flag.StringVar(&options.ClientID, "client-id", fakekoha.ClientID, "OAuth2 client id")
	flag.StringVar(&options.ClientSecret, "client-secret", fakekoha.ClientSecret, "OAuth2 client secret")
	flag.BoolVar(&options.RecordedLatency, "latency", false, "delay replies by the latencies of a real Koha")
	flag.IntVar(&options.WorkerCount, "workers", 0, "requests processed at once; 0 is unbounded")
	flag.Parse()
	if (*libraryDirectory == "") == (*catalogPath == "") {
		return errors.New("pass either -library or -catalog")
	}

	handler, err := control.NewServer(func() (*fakekoha.Koha, error) {
		if *catalogPath != "" {
			return loadCatalog(*catalogPath, options)
		}
		return demolibrary.Load(os.DirFS(*libraryDirectory), options)
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	fmt.Printf("fakekoha: listening on http://%s\n", listener.Addr())
	server := http.Server{Handler: handler, ReadHeaderTimeout: 10 * time.Second}
	return server.Serve(listener)
}

func loadCatalog(path string, options fakekoha.Options) (*fakekoha.Koha, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	koha := fakekoha.New(options)
	importRecords := koha.ImportISO2709
	if filepath.Ext(path) == ".xml" {
		importRecords = koha.ImportMARCXML
	}
	return koha, errors.Join(importRecords(file), file.Close())
}
