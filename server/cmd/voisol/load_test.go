package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"voisol/internal/calendar"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

const (
	loadHomeCount      = 123
	loadSocketsPerHome = 10
	loadReadsPerSecond = 200
	loadUploadBytes    = 100_000_000
)

// loadReadPaths are the requests of a tenant's screens, within the period that the upload fills.
var loadReadPaths = []string{
	"/live",
	"/insights",
	"/history?from=2025-01-02&to=2025-01-02&level=hour",
	"/history?from=2025-01-01&to=2025-01-31&level=day",
	"/history?from=2025-01-01&to=2025-12-31&level=month",
}

var peakMemoryLine = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// measurements collects the latencies and failures of concurrent clients.
type measurements struct {
	mutex     sync.Mutex
	latencies []time.Duration
	failures  []error
}

func (m *measurements) record(start time.Time, err error) {
	latency := time.Since(start)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if err != nil {
		m.failures = append(m.failures, err)
	} else {
		m.latencies = append(m.latencies, latency)
	}
}

func (m *measurements) report(b *testing.B, name string) {
	b.Helper()
	m.mutex.Lock()
	defer m.mutex.Unlock()
	require.Empty(b, m.failures, name)
	require.NotEmpty(b, m.latencies, name)
	slices.Sort(m.latencies)
	b.ReportMetric(m.latencies[len(m.latencies)*95/100].Seconds()*1000, name+"-p95-ms")
	b.ReportMetric(float64(len(m.latencies)), name+"s")
}

// BenchmarkLoad uploads a 100 MB CSV to a server process that also holds 1,230 WebSockets, answers
// 200 reads a second and receives a snapshot of every home each second. Any error fails it.
func BenchmarkLoad(b *testing.B) {
	for b.Loop() {
		measureLoad(b)
	}
}

func measureLoad(b *testing.B) {
	b.Helper()
	site := newInstallation(b, loadHomeCount)
	server := site.startServer()
	token := site.signInOperator(server)
	upload, contentType, recordCount := buildUpload(b)

	var reads, posts, deliveries measurements
	for index := range loadHomeCount * loadSocketsPerHome {
		go receiveSnapshots(server.openSocket(formatMeterID(index%loadHomeCount), token), &deliveries)
	}
	stopReads := repeatOperation(time.Second/loadReadsPerSecond, &reads, func(index int) error {
		path := "/homes/" + formatMeterID(index%loadHomeCount) + loadReadPaths[index%len(loadReadPaths)]
		_, err := server.send(http.MethodGet, path, token, "", nil)
		return err
	})
	stopSnapshots := repeatOperation(time.Second, &posts, func(int) error { return postSnapshots(server) })

	start := time.Now()
	body, err := server.send(http.MethodPost, "/ingest/readings", testIngestToken, contentType, upload)
	elapsed := time.Since(start)
	stopReads()
	stopSnapshots()

	require.NoError(b, err)
	var result openapi.IngestResult
	require.NoError(b, json.Unmarshal(body, &result))
	require.Equal(b, recordCount, result.AcceptedCount)
	reads.report(b, "read")
	posts.report(b, "snapshot-post")
	deliveries.report(b, "socket-message")
	b.ReportMetric(float64(recordCount)/elapsed.Seconds(), "records/s")
	b.ReportMetric(readPeakMegabytes(b, server), "peak-MB")
}

// buildUpload returns a multipart body with a French CSV that lists every home for each interval.
func buildUpload(b *testing.B) (body *bytes.Buffer, contentType string, recordCount int) {
	b.Helper()
	content := []byte("meterId;start;productionWh;directSelfWh;batteryChargeWh;batteryDischargeWh;gridImportWh;exportWh;socPct\r\n")
	start := time.Date(2025, 1, 1, 0, 0, 0, 0, calendar.Paris)
	for ; len(content) < loadUploadBytes; start = start.Add(calendar.IntervalLength) {
		for homeIndex := range loadHomeCount {
			exportWh := recordCount % 700
			content = fmt.Appendf(content, "%s;%s;%d;200;100;0;35;%d;55,5\r\n",
				formatMeterID(homeIndex), start.Format("02/01/2006 15:04"), 300+exportWh, exportWh)
			recordCount++
		}
	}

	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	file, err := form.CreateFormFile("file", "readings.csv")
	require.NoError(b, err)
	_, err = file.Write(content)
	require.NoError(b, err)
	require.NoError(b, form.Close())
	return body, form.FormDataContentType(), recordCount
}

// repeatOperation starts operation at a fixed rate, without waiting for earlier calls, and measures each
// call from its scheduled time, so that a stall counts against every request that it delays.
func repeatOperation(interval time.Duration, results *measurements, operation func(index int) error) (stop func()) {
	stopped := make(chan struct{})
	var calls sync.WaitGroup
	start := time.Now()
	calls.Go(func() {
		for index := 0; ; index++ {
			scheduledAt := start.Add(time.Duration(index) * interval)
			select {
			case <-stopped:
				return
			case <-time.After(time.Until(scheduledAt)):
				calls.Go(func() { results.record(scheduledAt, operation(index)) })
			}
		}
	})
	return func() {
		close(stopped)
		calls.Wait()
	}
}

func postSnapshots(server *serverProcess) error {
	at := time.Now().Format(time.RFC3339Nano)
	records := make([]ingesttest.Record, loadHomeCount)
	for index := range records {
		records[index] = ingesttest.NewSnapshot(formatMeterID(index), at, 3000, 800)
	}
	_, err := server.postJSON("/ingest/snapshots", testIngestToken, map[string]any{"records": records})
	return err
}

// receiveSnapshots measures each snapshot from its timestamp, which is the moment it was posted.
func receiveSnapshots(socket *websocket.Conn, results *measurements) {
	for err := error(nil); err == nil; {
		var snapshot openapi.LiveSnapshot
		err = socket.ReadJSON(&snapshot)
		results.record(snapshot.At, err)
	}
}

func readPeakMegabytes(b *testing.B, server *serverProcess) float64 {
	b.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", server.command.Process.Pid))
	require.NoError(b, err, "peak memory is read from Linux's /proc")
	kibibytes, err := strconv.ParseFloat(peakMemoryLine.FindStringSubmatch(string(status))[1], 64)
	require.NoError(b, err)
	return kibibytes * 1024 / 1e6
}
