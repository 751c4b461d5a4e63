package servertest

import (
	"fmt"
	"net/http"
	"strings"

	"bolbol/server/internal/api/model"
)

// The credentials of the account that most tests use.
const (
	Email    = "learner@example.com"
	Password = "correct-password"
)

// Register calls POST /auth/register.
func (c *Client) Register(email, password string) Response {
	return c.PostJSON("/auth/register", model.Credentials{Email: email, Password: password})
}

// Login calls POST /auth/login.
func (c *Client) Login(email, password string) Response {
	return c.PostJSON("/auth/login", model.Credentials{Email: email, Password: password})
}

// Logout calls POST /auth/logout.
func (c *Client) Logout(token string) Response {
	return c.Send(Request{Method: http.MethodPost, Path: "/auth/logout", Token: token})
}

// RequestReset calls POST /auth/reset.
func (c *Client) RequestReset(email string) Response {
	return c.PostJSON("/auth/reset", model.PasswordResetRequest{Email: email})
}

// ConfirmReset calls POST /auth/reset/confirm.
func (c *Client) ConfirmReset(email, code, password string) Response {
	return c.PostJSON("/auth/reset/confirm", model.PasswordResetConfirmation{Email: email, Code: code, Password: password})
}

// DeleteAccount calls DELETE /account.
func (c *Client) DeleteAccount(token string) Response {
	return c.Send(Request{Method: http.MethodDelete, Path: "/account", Token: token})
}

// UploadBackup calls PUT /backup. An empty revision omits If-Match.
func (c *Client) UploadBackup(token string, snapshot []byte, revision string) Response {
	return c.Send(BuildUploadRequest(token, snapshot, revision))
}

// DownloadBackup calls GET /backup.
func (c *Client) DownloadBackup(token string) Response {
	return c.Send(Request{Method: http.MethodGet, Path: "/backup", Token: token})
}

// CreateAccount registers email with Password, requires success, and returns the token.
func (c *Client) CreateAccount(email string) string {
	c.t.Helper()
	return DecodeBody[model.Session](c.t, c.Register(email, Password), http.StatusCreated).Token
}

// CreateBackup uploads an account's first snapshot, requires success, and returns the revision.
func (c *Client) CreateBackup(token string, snapshot []byte) string {
	c.t.Helper()
	return DecodeBody[model.BackupReceipt](c.t, c.UploadBackup(token, snapshot, ""), http.StatusOK).Revision
}

// GetStoredSnapshot downloads an account's backup, requires success, and returns the snapshot.
func (c *Client) GetStoredSnapshot(token string) []byte {
	c.t.Helper()
	return DecodeBody[model.Backup](c.t, c.DownloadBackup(token), http.StatusOK).Snapshot
}

// BuildUploadRequest returns a PUT /backup request. An empty revision omits If-Match.
func BuildUploadRequest(token string, snapshot []byte, revision string) Request {
	request := Request{Method: http.MethodPut, Path: "/backup", Token: token, Header: Header{}, Body: snapshot}
	if revision != "" {
		request.Header["If-Match"] = `"` + revision + `"`
	}
	return request
}

// BuildSnapshot returns a valid snapshot with one done lesson and logCount review logs.
func BuildSnapshot(logCount int) []byte {
	logs := make([]string, logCount)
	for index := range logs {
		logs[index] = fmt.Sprintf(`{"id":"log-%d","reviewItemId":"tea:produce","grade":"good","elapsedMs":%d}`, index, index%9000)
	}
	return fmt.Appendf(nil,
		`{"schemaVersion":1,"lessonProgress":[{"status":"done"},{"status":"available"}],"reviewItems":[],"reviewLogs":[%s],"settings":{}}`,
		strings.Join(logs, ","))
}
