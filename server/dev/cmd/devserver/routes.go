package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/seed"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/database"
	"roundmark/server/internal/httpserver"
)

type devServer struct {
	config       httpserver.Config
	dependencies httpserver.Dependencies
	clock        *fake.Clock
	mailbox      *fake.Mailbox
	pushLog      *fake.PushLog
}

func (s *devServer) buildHandler(webDirectory string) (http.Handler, error) {
	apiHandler, err := httpserver.New(s.config, s.dependencies)
	if err != nil {
		return nil, err
	}
	faults := &fake.Faults{}
	mux := http.NewServeMux()
	mux.Handle("/", faults.WrapHandler(apiHandler))
	mux.Handle("POST /dev/sign-in", respondWithJSON(s.signIn))
	mux.Handle("GET /dev/mailbox", requireLoopback(respondWithJSON(s.listMail)))
	mux.Handle("GET /dev/pushes", requireLoopback(respondWithJSON(s.listPushes)))
	mux.Handle("POST /dev/clock", requireLoopback(respondWithJSON(s.setClock)))
	mux.Handle("POST /dev/jobs", requireLoopback(respondWithJSON(s.runJobs)))
	mux.Handle("POST /dev/faults", requireLoopback(http.HandlerFunc(faults.HandleAddFault)))
	if webDirectory != "" {
		return serveWebPreview(webDirectory, mux), nil
	}
	return allowLocalOrigins(mux), nil
}

func (s *devServer) prepareDemo(ctx context.Context) error {
	isComplete, err := seed.IsComplete(ctx, s.dependencies.Pool)
	if err != nil {
		return err
	}
	if isComplete {
		return seed.ResumeSchedules(ctx, s.dependencies.Pool, s.clock.Now())
	}
	fmt.Println("Creating the demo organisation…")
	return seed.CreateDemoOrganisation(ctx, s.config, s.dependencies)
}

func (s *devServer) findLogin(ctx context.Context, role api.Role) (userID, memberID uuid.UUID, err error) {
	err = s.dependencies.Pool.QueryRow(ctx, `
		SELECT users.id, members.id FROM users JOIN members ON members.user_id = users.id
		WHERE users.email = $1 ORDER BY members.created_at LIMIT 1`,
		seed.GetLoginEmail(role)).Scan(&userID, &memberID)
	return userID, memberID, err
}

func (s *devServer) signIn(r *http.Request) (any, error) {
	var body struct{ Role api.Role }
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	userID, memberID, err := s.findLogin(r.Context(), body.Role)
	if err != nil {
		return nil, fmt.Errorf("find the seeded member with role %q: %w", body.Role, err)
	}
	sessions := auth.Sessions{Secret: s.config.Secret, Clock: s.clock}
	return sessions.CreateSession(r.Context(), database.New(s.dependencies.Pool), userID, &memberID)
}

func (s *devServer) listMail(*http.Request) (any, error) {
	return s.mailbox.ListMessages(), nil
}

func (s *devServer) listPushes(*http.Request) (any, error) {
	return s.pushLog.ListMessages(), nil
}

func (s *devServer) setClock(r *http.Request) (any, error) {
	var body struct {
		Time time.Time `json:"time"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	s.clock.SetTime(body.Time)
	return body, nil
}

// runJobs runs every background job once, in order, and returns their names.
func (s *devServer) runJobs(r *http.Request) (any, error) {
	names := []string{}
	for _, job := range httpserver.ListJobs(s.config, s.dependencies) {
		if err := job.Run(r.Context()); err != nil {
			return nil, fmt.Errorf("run job %s: %w", job.Name, err)
		}
		names = append(names, job.Name)
	}
	return names, nil
}
