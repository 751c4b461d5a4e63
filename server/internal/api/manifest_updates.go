package api

import (
	"context"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/semaphore"

	"bolbol/server/internal/api/model"
)

const (
	maxSubscriberCount  = 10_000
	maxClientFrameBytes = 128
	pingInterval        = 30 * time.Second
	pongTimeout         = 75 * time.Second
	frameWriteTimeout   = 10 * time.Second
)

func (h *handlers) SubscribeToManifestUpdates(c fiber.Ctx) error {
	return h.upgradeToWebSocket(c)
}

// createManifestUpdateSender returns the WebSocket handler. Its connections end when ctx is canceled.
func createManifestUpdateSender(ctx context.Context, manifests *manifestWatcher) func(*websocket.Conn) {
	subscribers := semaphore.NewWeighted(maxSubscriberCount)
	return func(connection *websocket.Conn) {
		defer connection.Close()
		if !subscribers.TryAcquire(1) {
			return
		}
		defer subscribers.Release(1)

		ctx, cancel := context.WithCancel(ctx)
		defer cancel()
		go func() {
			defer cancel()
			readUntilDisconnect(connection)
		}()
		// An error means that the client has disconnected. It reconnects by itself.
		_ = sendManifestVersions(ctx, connection, manifests)
	}
}

// readUntilDisconnect processes control frames until the client closes or stops answering pings.
func readUntilDisconnect(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientFrameBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

func sendManifestVersions(ctx context.Context, connection *websocket.Conn, manifests *manifestWatcher) error {
	pings := time.Tick(pingInterval)
	manifest := manifests.getCurrent()
	err := sendManifestVersion(connection, manifest)
	for err == nil {
		select {
		case <-manifest.replaced:
			manifest = manifests.getCurrent()
			err = sendManifestVersion(connection, manifest)
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout))
		case <-ctx.Done():
			closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			return connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(frameWriteTimeout))
		}
	}
	return err
}

func sendManifestVersion(connection *websocket.Conn, manifest *loadedManifest) error {
	if !manifest.isPublished() {
		return nil
	}
	if err := connection.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(model.ManifestUpdate{Version: manifest.version})
}
