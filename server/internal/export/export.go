// Package export builds the CSV files that staff download, and the short-lived links to them.
package export

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"strings"
	"sync"
	"time"
	"unicode"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/history"
	"voisol/internal/homes"
	"voisol/internal/insights"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

// linkLifetime lets a phone switch to its browser, which may request the file more than once.
const linkLifetime = 2 * time.Minute

// Request names one file.
type Request struct {
	Kind   openapi.ExportKind
	Period calendar.Period
	Locale openapi.Locale
	// Home and Level apply to a home's history only.
	Home  homes.Home
	Level openapi.HistoryLevel
}

// File is a CSV file and the name under which to save it.
type File struct {
	Name    string
	Content []byte
}

// Service holds the links in memory, so a restart ends them.
type Service struct {
	history  *history.Service
	insights *insights.Service
	now      func() time.Time

	mutex sync.Mutex
	links map[string]link // by token
}

type link struct {
	request   Request
	expiresAt time.Time
}

// NewService returns a Service with no link.
func NewService(historyService *history.Service, insightsService *insights.Service, now func() time.Time) *Service {
	return &Service{history: historyService, insights: insightsService, now: now, links: map[string]link{}}
}

// CreateLink returns a link whose random token opens the file of request and nothing else.
func (s *Service) CreateLink(request Request) (openapi.ExportLink, error) {
	if err := request.validate(); err != nil {
		return openapi.ExportLink{}, err
	}
	now := s.now()
	token := rand.Text()
	created := link{request: request, expiresAt: now.Add(linkLifetime)}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	maps.DeleteFunc(s.links, func(_ string, existing link) bool { return now.After(existing.expiresAt) })
	s.links[token] = created
	return openapi.ExportLink{Path: "/exports/download?token=" + token, ExpiresAt: created.expiresAt.UTC()}, nil
}

// BuildFile returns the file of the link that has token.
func (s *Service) BuildFile(ctx context.Context, token string) (File, error) {
	s.mutex.Lock()
	found, exists := s.links[token]
	s.mutex.Unlock()
	if !exists || s.now().After(found.expiresAt) {
		return File{}, apperror.New(apperror.LinkExpired, "the download link has expired; export again from the app")
	}

	localized := translations[found.request.Locale]
	rows, err := s.buildRows(ctx, found.request, localized)
	if err != nil {
		return File{}, err
	}
	var content bytes.Buffer
	if err := localized.dialect.Write(&content, rows); err != nil {
		return File{}, fmt.Errorf("write CSV: %w", err)
	}
	return File{Name: found.request.buildFileName(localized), Content: content.Bytes()}, nil
}

func (s *Service) buildRows(ctx context.Context, request Request, localized translation) ([][]string, error) {
	if request.Kind == openapi.ExportKindSchemeHomes {
		schemeHomes, err := s.insights.ListSchemeHomes(ctx, request.Period)
		return localized.buildHomeRows(schemeHomes), err
	}
	homeHistory, err := s.history.GetHistory(ctx, history.Query{
		Scope:  rollup.Scope{HomeKey: request.Home.Key},
		Period: request.Period,
		Level:  request.Level,
	})
	if err != nil {
		return nil, err
	}
	return localized.buildHistoryRows(homeHistory.Buckets, s.now())
}

func (r Request) validate() error {
	fields := apperror.FieldErrors{}
	if !r.Kind.Valid() {
		fields["kind"] = apperror.FieldInvalid
	}
	if !r.Locale.Valid() {
		fields["locale"] = apperror.FieldInvalid
	}
	if len(fields) > 0 || r.Kind == openapi.ExportKindSchemeHomes {
		return fields.Err()
	}
	return history.ValidateLevel(r.Level, r.Period)
}

func (r Request) buildFileName(localized translation) string {
	subject := localized.homesFileName
	if r.Kind == openapi.ExportKindHomeHistory {
		subject = strings.Join(strings.FieldsFunc(r.Home.Label, isFileNameSeparator), "-")
	}
	return fmt.Sprintf("voisol_%s_%s_%s.csv", subject, calendar.FormatDate(r.Period.Start), calendar.FormatDate(r.Period.LastDay()))
}

func isFileNameSeparator(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsDigit(character)
}
