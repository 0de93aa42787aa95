package faulttest

import (
	"cmp"
	"database/sql"
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
)

// privateMySQL is a MySQL or MariaDB server with a temporary data directory.
type privateMySQL struct {
	t         *testing.T
	path      string
	arguments []string
	address   string
	process   *process
}

// usePrivateMySQL replaces the deployment's database. It skips the test if no server binary is installed.
func (d *deployment) usePrivateMySQL() *privateMySQL {
	t := d.t
	path, err := exec.LookPath(cmp.Or(os.Getenv("MYSQLD_PATH"), "mysqld"))
	if err != nil {
		t.Skipf("set MYSQLD_PATH to a mysqld or mariadbd binary to run this test: %v", err)
	}
	account, err := user.Current()
	require.NoError(t, err)
	dataDirectory := filepath.Join(t.TempDir(), "data")
	storageArguments := []string{
		"--no-defaults", "--user=" + account.Username, "--datadir=" + dataDirectory, "--tmpdir=" + t.TempDir(), "--innodb-buffer-pool-size=32M",
	}
	initializeDataDirectory(t, path, storageArguments)

	address, err := harness.FindFreeAddress()
	require.NoError(t, err)
	host, port, err := net.SplitHostPort(address)
	require.NoError(t, err)
	m := &privateMySQL{t: t, path: path, address: address}
	// The socket path is relative to the data directory, because its length is limited.
	m.arguments = slices.Concat(storageArguments, []string{
		"--bind-address=" + host, "--port=" + port, "--socket=mysql.sock", "--pid-file=mysql.pid",
		"--skip-log-bin", "--loose-mysqlx=OFF",
	})
	m.start()
	d.databaseURL = "mysql://root@" + m.address + "/leselicht"
	return m
}

func initializeDataDirectory(t *testing.T, serverPath string, arguments []string) {
	version, err := exec.Command(serverPath, "--no-defaults", "--version").Output()
	require.NoError(t, err)
	command := exec.Command(serverPath, append(arguments, "--initialize-insecure")...)
	if strings.Contains(string(version), "MariaDB") {
		command = exec.Command("mariadb-install-db", append(arguments, "--auth-root-authentication-method=normal", "--skip-test-db")...)
	}
	require.NoError(t, startProcess(t, command).WaitForExit())
}

func (m *privateMySQL) start() {
	m.process = startProcess(m.t, exec.Command(m.path, m.arguments...))
	pool, err := sql.Open("mysql", "root@tcp("+m.address+")/")
	require.NoError(m.t, err)
	defer pool.Close()
	waitUntil(m.t, func(c *assert.CollectT) {
		_, err := pool.Exec("CREATE DATABASE IF NOT EXISTS leselicht")
		assert.NoError(c, err)
	})
}

// stop kills the server, so that start has to recover from its redo log.
func (m *privateMySQL) stop() {
	m.process.Kill()
}
