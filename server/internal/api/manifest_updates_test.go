package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func subscribeToUpdates(t *testing.T, server *servertest.Server) *websocket.Conn {
	t.Helper()
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws://"+server.Address+"/manifest/updates", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(time.Minute)))
	return connection
}

func readVersion(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	var update model.ManifestUpdate
	require.NoError(t, connection.ReadJSON(&update))
	return update.Version
}

func TestUpdatesSendVersionOnConnect(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	publishManifest(t, server, 7)

	connection := subscribeToUpdates(t, server)

	assert.Equal(t, 7, readVersion(t, connection))
}

func TestUpdatesSendEachPublishToEverySubscriber(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	firstConnection, secondConnection := subscribeToUpdates(t, server), subscribeToUpdates(t, server)

	for _, version := range []int{1, 2} {
		publishManifest(t, server, version)

		assert.Equal(t, version, readVersion(t, firstConnection))
		assert.Equal(t, version, readVersion(t, secondConnection))
	}
}

func TestUpdatesCloseConnectionOnOversizedFrame(t *testing.T) {
	t.Parallel()
	connection := subscribeToUpdates(t, servertest.StartServer(t))

	require.NoError(t, connection.WriteMessage(websocket.BinaryMessage, make([]byte, 200)))

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), "read error: %v", err)
}

func TestUpdatesRequireWebSocketUpgrade(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	server.Get("/manifest/updates", nil).RequireError(t, http.StatusUpgradeRequired, model.ErrorCodeUpgradeRequired)
}
