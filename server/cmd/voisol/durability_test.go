package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/calendar"
	"voisol/internal/ingest/ingesttest"
)

const (
	batchHomeCount     = 3
	batchIntervalCount = 200
	batchRecordCount   = batchHomeCount * batchIntervalCount
)

func getBatchStart(batchIndex int) time.Time {
	return time.Date(2015, 2, 1, 0, 0, 0, 0, time.UTC).Add(time.Duration(batchIndex) * batchIntervalCount * calendar.IntervalLength)
}

// newBatch returns a request body whose intervals no other batch has.
func newBatch(batchIndex int) map[string]any {
	var records []ingesttest.Record
	for homeIndex := range batchHomeCount {
		reading := ingesttest.NewReading(formatMeterID(homeIndex), getBatchStart(batchIndex).Format(time.RFC3339), 500+batchIndex, 100, 20)
		records = append(records, reading.Repeat(batchIntervalCount)...)
	}
	return map[string]any{"records": records}
}

func (s *serverProcess) postBatch(batchIndex int) error {
	_, err := s.postJSON("/ingest/readings", testIngestToken, newBatch(batchIndex))
	return err
}

func (i *installation) countBatchRecords(batchIndex int) int {
	i.tb.Helper()
	return i.countIntervals("start >= ? AND start < ?", getBatchStart(batchIndex).Unix(), getBatchStart(batchIndex+1).Unix())
}

// ingestUntilKilled returns the acknowledged batches. Three senders keep the writer busy, so the
// kill that follows one sender's acknowledgement interrupts the others.
func ingestUntilKilled(server *serverProcess, nextBatchIndex *atomic.Int64, acknowledgementCount int) []int {
	acknowledgements := make(chan int)
	var senders sync.WaitGroup
	for range 3 {
		senders.Go(func() {
			for {
				batchIndex := int(nextBatchIndex.Add(1))
				if server.postBatch(batchIndex) != nil {
					return
				}
				acknowledgements <- batchIndex
			}
		})
	}
	go func() {
		senders.Wait()
		close(acknowledgements)
	}()

	var acknowledged []int
	for batchIndex := range acknowledgements {
		if acknowledged = append(acknowledged, batchIndex); len(acknowledged) == acknowledgementCount {
			require.EqualError(server.tb, server.stop(syscall.SIGKILL), "signal: killed")
		}
	}
	return acknowledged
}

func TestSIGKILLDuringIngestLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, batchHomeCount)
	var nextBatchIndex atomic.Int64
	var acknowledged []int

	// The server itself recovers the write-ahead log that the previous kill left.
	for round := range 20 {
		acknowledged = append(acknowledged, ingestUntilKilled(site.startServer(), &nextBatchIndex, 1+round%3)...)
	}

	site.requireSuccess("check")
	require.GreaterOrEqual(t, len(acknowledged), 39)
	for _, batchIndex := range acknowledged {
		assert.Equal(t, batchRecordCount, site.countBatchRecords(batchIndex), "batch %d", batchIndex)
	}
}

// fillDisk ingests until a write fails, and returns the server, the stored batches' count and the failure.
func fillDisk(site *installation) (*serverProcess, int, error) {
	site.fileSizeLimit = 512 << 10
	server := site.startServer()
	site.fileSizeLimit = 0
	for batchIndex := range 100 {
		if err := server.postBatch(batchIndex); err != nil {
			return server, batchIndex, err
		}
	}
	return server, 100, nil
}

func TestFullDiskAnswersStorageFull(t *testing.T) {
	t.Parallel()

	_, _, err := fillDisk(newInstallation(t, batchHomeCount))

	assert.ErrorContains(t, err, `status 507: {"code":"storage_full"`)
}

func TestFullDiskStillAnswersReads(t *testing.T) {
	t.Parallel()
	server, _, ingestError := fillDisk(newInstallation(t, batchHomeCount))
	require.Error(t, ingestError)

	_, err := server.send(http.MethodGet, "/healthz", "", "", nil)

	assert.NoError(t, err)
}

func TestFullDiskCorruptsNothing(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, batchHomeCount)
	server, batchCount, ingestError := fillDisk(site)
	require.Error(t, ingestError)
	require.Error(t, server.stop(syscall.SIGKILL))

	site.requireSuccess("check")
	assert.Equal(t, batchCount*batchRecordCount, site.countIntervals("start < ?", getBatchStart(batchCount).Unix()))
}

func TestSIGTERMLetsRequestInProgressFinish(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, batchHomeCount)
	server := site.startServer()
	body, err := json.Marshal(newBatch(0))
	require.NoError(t, err)
	connection, responses := startRequest(t, server, len(body))

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	<-server.shuttingDown
	_, err = connection.Write(body)
	require.NoError(t, err)

	assert.Equal(t, http.StatusOK, readStatus(t, responses))
	require.NoError(t, server.wait())
	assert.Equal(t, batchRecordCount, site.countBatchRecords(0))
}

// startRequest returns once the ingest handler is waiting for the request's body.
func startRequest(t *testing.T, server *serverProcess, contentLength int) (io.Writer, *bufio.Reader) {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST /ingest/readings HTTP/1.1\r\nHost: voisol\r\nAuthorization: Bearer %s\r\n"+
		"Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", testIngestToken, contentLength)
	require.NoError(t, err)
	responses := bufio.NewReader(connection)
	require.Equal(t, http.StatusContinue, readStatus(t, responses))
	return connection, responses
}

func readStatus(t *testing.T, responses *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(responses, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestSIGTERMClosesSocketsWithGoingAway(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, 1)
	server := site.startServer()
	socket := server.openSocket("M0", site.signInOperator(server))

	require.NoError(t, server.stop(syscall.SIGTERM))

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}
