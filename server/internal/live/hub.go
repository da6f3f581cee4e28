// Package live pushes each home's newest snapshot to the WebSockets that watch it.
package live

import (
	"sync"
	"time"

	"voisol/internal/openapi"
)

// Limits bounds the time and memory that WebSocket clients can consume.
type Limits struct {
	MaxConnections        int
	MaxUserHomeSockets    int // sockets of one user on one home
	MaxMessageBytes       int64
	AuthenticationTimeout time.Duration
	WriteTimeout          time.Duration
	PongTimeout           time.Duration
	// CheckInterval is the period of pings and of re-authorisation.
	CheckInterval time.Duration
}

// DefaultLimits returns the production limits.
func DefaultLimits() Limits {
	return Limits{
		MaxConnections:        4000,
		MaxUserHomeSockets:    50,
		MaxMessageBytes:       4096,
		AuthenticationTimeout: 5 * time.Second,
		WriteTimeout:          5 * time.Second,
		PongTimeout:           45 * time.Second,
		CheckInterval:         10 * time.Second,
	}
}

// Hub routes snapshots and re-authorisation requests to open sockets.
type Hub struct {
	limits   Limits
	shutdown chan struct{}
	sockets  sync.WaitGroup

	mutex           sync.Mutex
	isClosed        bool
	connectionCount int
	subscribers     map[string]map[*subscriber]struct{} // by home id
}

// subscriber is the hub's side of one socket. Hub.mutex guards userID and pending.
type subscriber struct {
	homeID  string
	userID  string // empty until the socket is authorised
	pending openapi.LiveSnapshot

	updated     chan struct{}
	reauthorize chan struct{}
}

// NewHub returns a hub with no connection.
func NewHub(limits Limits) *Hub {
	return &Hub{
		limits:      limits,
		shutdown:    make(chan struct{}),
		subscribers: map[string]map[*subscriber]struct{}{},
	}
}

// Publish sends snapshot to the sockets of its home. It never waits for a socket: each holds one
// pending snapshot, which a newer one replaces.
func (h *Hub) Publish(snapshot openapi.LiveSnapshot) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[snapshot.HomeID] {
		if !snapshot.At.Before(subscriber.pending.At) {
			subscriber.pending = snapshot
			notify(subscriber.updated)
		}
	}
}

// ReauthorizeUser makes the sockets of userID check their access again.
func (h *Hub) ReauthorizeUser(userID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		for subscriber := range subscribers {
			// A socket with no userID may have read the user's session just before it changed.
			if subscriber.userID == userID || subscriber.userID == "" {
				notify(subscriber.reauthorize)
			}
		}
	}
}

// ReauthorizeHome makes the sockets of homeID check their access again.
func (h *Hub) ReauthorizeHome(homeID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[homeID] {
		notify(subscriber.reauthorize)
	}
}

// Close refuses new sockets, closes the open ones and waits for their handlers to return.
func (h *Hub) Close() {
	h.mutex.Lock()
	if !h.isClosed {
		h.isClosed = true
		close(h.shutdown)
	}
	h.mutex.Unlock()
	h.sockets.Wait()
}

// subscribe returns nil when the hub is closed or holds MaxConnections sockets.
func (h *Hub) subscribe(homeID string) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || h.connectionCount >= h.limits.MaxConnections {
		return nil
	}

	added := &subscriber{
		homeID:      homeID,
		updated:     make(chan struct{}, 1),
		reauthorize: make(chan struct{}, 1),
	}
	if h.subscribers[homeID] == nil {
		h.subscribers[homeID] = map[*subscriber]struct{}{}
	}
	h.subscribers[homeID][added] = struct{}{}
	h.connectionCount++
	h.sockets.Add(1)
	return added
}

func (h *Hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers[removed.homeID], removed)
	if len(h.subscribers[removed.homeID]) == 0 {
		delete(h.subscribers, removed.homeID)
	}
	h.connectionCount--
	h.sockets.Done()
}

// assignUser reports false when userID already holds MaxUserHomeSockets sockets on the home.
func (h *Hub) assignUser(target *subscriber, userID string) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	socketCount := 0
	for subscriber := range h.subscribers[target.homeID] {
		if subscriber.userID == userID {
			socketCount++
		}
	}
	if socketCount >= h.limits.MaxUserHomeSockets {
		return false
	}
	target.userID = userID
	return true
}

func (h *Hub) getPendingSnapshot(target *subscriber) openapi.LiveSnapshot {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return target.pending
}

// notify signals a channel of capacity 1 without blocking.
func notify(signal chan struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
