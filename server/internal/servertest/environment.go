package servertest

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Environment is what replicas of the server share: a database, an SMTP relay and a content directory.
type Environment struct {
	Database         *Database
	SMTP             *SMTPServer
	ContentDirectory string
	variables        []string
}

// CreateEnvironment returns an environment for a database. Each setting has the form "NAME=value".
func CreateEnvironment(t *testing.T, database *Database, settings ...string) *Environment {
	t.Helper()
	environment := &Environment{Database: database, SMTP: StartSMTPServer(t), ContentDirectory: t.TempDir()}
	environment.variables = append([]string{
		"DATABASE_URL=" + database.URL,
		"CONTENT_DIRECTORY=" + environment.ContentDirectory,
		"JWT_SECRET=" + JWTSecret,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"AUTH_REQUESTS_PER_MINUTE_PER_IP=1000",
		"SMTP_HOST=127.0.0.1",
		fmt.Sprint("SMTP_PORT=", environment.SMTP.Port),
		"SMTP_FROM=bolbol@example.com",
		"SMTP_TLS=none",
	}, settings...)
	return environment
}

// WriteContentFile replaces a file in the content directory by atomic rename, as a publish does.
func (e *Environment) WriteContentFile(t *testing.T, relativePath string, data []byte) {
	t.Helper()
	path := filepath.Join(e.ContentDirectory, relativePath)
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o755))
	require.NoError(t, os.WriteFile(path+".tmp", data, 0o644))
	require.NoError(t, os.Rename(path+".tmp", path))
}
