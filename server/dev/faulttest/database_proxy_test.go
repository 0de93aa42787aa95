package faulttest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"

	"github.com/stretchr/testify/require"

	"leselicht/server/internal/mysql"
)

// databaseProxy forwards TCP connections to MySQL. Stopping it looks like a stopped MySQL to the server.
type databaseProxy struct {
	target    string
	isHanging atomic.Bool

	mutex sync.Mutex
	// uptime ends when the proxy stops.
	uptime    context.Context
	endUptime context.CancelFunc
}

// insertDatabaseProxy routes the commands that start from now on through a running proxy.
func (d *deployment) insertDatabaseProxy() *databaseProxy {
	config, err := mysql.ParseURL(d.databaseURL)
	require.NoError(d.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(d.t, err)
	proxy := &databaseProxy{target: config.Addr}
	proxy.start()
	go proxy.acceptConnections(listener)
	d.t.Cleanup(func() {
		proxy.stop()
		require.NoError(d.t, listener.Close())
	})

	proxyURL, err := url.Parse(d.databaseURL)
	require.NoError(d.t, err)
	proxyURL.Host = listener.Addr().String()
	d.databaseURL = proxyURL.String()
	return proxy
}

func (p *databaseProxy) start() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

// stop closes all connections, and each new one until start.
func (p *databaseProxy) stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

// hang discards all bytes from now on and keeps the connections open.
func (p *databaseProxy) hang() {
	p.isHanging.Store(true)
}

// proxyWriter is one direction of a forwarded connection.
type proxyWriter struct {
	proxy       *databaseProxy
	destination net.Conn
}

func (w proxyWriter) Write(data []byte) (int, error) {
	if w.proxy.isHanging.Load() {
		return len(data), nil
	}
	return w.destination.Write(data)
}

func (p *databaseProxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go p.forward(p.uptime, client)
		p.mutex.Unlock()
	}
}

func (p *databaseProxy) forward(uptime context.Context, client net.Conn) {
	defer client.Close()
	upstream, err := new(net.Dialer).DialContext(uptime, "tcp", p.target)
	if err != nil {
		return
	}
	defer upstream.Close()
	connection, endConnection := context.WithCancel(uptime)
	defer endConnection()
	copyBytes := func(destination, source net.Conn) {
		_, _ = io.Copy(proxyWriter{proxy: p, destination: destination}, source) // Any error ends the connection.
		if !p.isHanging.Load() {
			endConnection()
		}
	}
	go copyBytes(client, upstream)
	go copyBytes(upstream, client)
	<-connection.Done()
}
