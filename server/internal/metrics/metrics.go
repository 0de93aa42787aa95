// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const namespace = "leselicht"

var durationBuckets = []float64{.001, .0025, .005, .01, .025, .05, .1, .25, .5, 1, 2.5, 5, 15}

// Metrics holds the collectors of one server instance.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	ilsCallDuration *prometheus.HistogramVec
	ilsErrorCount   prometheus.Counter
}

// New returns metrics on a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace, Name: "http_request_duration_seconds", Buckets: durationBuckets,
			Help: "Duration of API requests.",
		}, []string{"method", "route", "status"}),
		ilsCallDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace, Name: "ils_call_duration_seconds", Buckets: durationBuckets,
			Help: "Time until the ILS sent its response headers. The status is 0 if it sent none.",
		}, []string{"method", "status"}),
		ilsErrorCount: factory.NewCounter(prometheus.CounterOpts{
			Namespace: namespace, Name: "ils_errors_total",
			Help: "ILS calls that ended without a response or with a 5xx status.",
		}),
	}
}

// NewHandler returns the handler for GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest records one API request.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// InstrumentILSTransport records every call that passes through transport.
func (m *Metrics) InstrumentILSTransport(transport http.RoundTripper) http.RoundTripper {
	return promhttp.RoundTripperFunc(func(request *http.Request) (*http.Response, error) {
		startedAt := time.Now()
		response, err := transport.RoundTrip(request)
		status := 0
		if err == nil {
			status = response.StatusCode
		}
		if err != nil || status >= http.StatusInternalServerError {
			m.ilsErrorCount.Inc()
		}
		m.ilsCallDuration.WithLabelValues(request.Method, strconv.Itoa(status)).Observe(time.Since(startedAt).Seconds())
		return response, err
	})
}

// RegisterGauge adds a gauge whose value is read at each scrape.
func (m *Metrics) RegisterGauge(name, help string, getValue func() float64) {
	m.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Namespace: namespace, Name: name, Help: help}, getValue))
}
