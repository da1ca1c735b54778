package httpserver

import (
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/dashboard"
	"roundmark/server/internal/datasync"
	"roundmark/server/internal/exports"
	"roundmark/server/internal/history"
	"roundmark/server/internal/imports"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/media"
	"roundmark/server/internal/notifications"
	"roundmark/server/internal/organisations"
	"roundmark/server/internal/runs"
	"roundmark/server/internal/schedules"
	"roundmark/server/internal/templates"
	"roundmark/server/internal/verification"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	assignmentsHandler   = assignments.Handler
	authHandler          = auth.Handler
	dashboardHandler     = dashboard.Handler
	datasyncHandler      = datasync.Handler
	exportsHandler       = exports.Handler
	historyHandler       = history.Handler
	importsHandler       = imports.Handler
	issuesHandler        = issues.Handler
	mediaHandler         = media.Handler
	notificationsHandler = notifications.Handler
	organisationsHandler = organisations.Handler
	runsHandler          = runs.Handler
	schedulesHandler     = schedules.Handler
	templatesHandler     = templates.Handler
	verificationHandler  = verification.Handler
)

// handlers implements the generated interface with the methods of every feature.
type handlers struct {
	assignmentsHandler
	authHandler
	dashboardHandler
	datasyncHandler
	exportsHandler
	healthHandler
	historyHandler
	importsHandler
	issuesHandler
	mediaHandler
	notificationsHandler
	organisationsHandler
	runsHandler
	schedulesHandler
	templatesHandler
	verificationHandler
}

func newHandlers(sessions auth.Sessions, dependencies Dependencies) api.StrictServerInterface {
	pool, clock, bucket := dependencies.Pool, dependencies.Clock, dependencies.MediaBucket
	hasPushGateway := dependencies.PushSender != nil
	return &handlers{
		assignmentsHandler:   assignments.Handler{Pool: pool, Clock: clock},
		authHandler:          auth.Handler{Pool: pool, Clock: clock, Sessions: sessions, MailSender: dependencies.MailSender},
		dashboardHandler:     dashboard.Handler{Pool: pool, Clock: clock},
		datasyncHandler:      datasync.Handler{Pool: pool, Clock: clock, Logger: dependencies.Logger},
		exportsHandler:       exports.Handler{Pool: pool, Clock: clock, MediaBucket: bucket},
		healthHandler:        healthHandler{pool: pool},
		historyHandler:       history.Handler{Pool: pool, Clock: clock},
		importsHandler:       imports.Handler{Pool: pool, Clock: clock},
		issuesHandler:        issues.Handler{Pool: pool, Clock: clock},
		mediaHandler:         media.Handler{Pool: pool, Clock: clock, MediaBucket: bucket},
		notificationsHandler: notifications.Handler{Pool: pool, Clock: clock, HasPushGateway: hasPushGateway},
		organisationsHandler: organisations.Handler{Pool: pool, Clock: clock, Sessions: sessions},
		runsHandler:          runs.Handler{Pool: pool, Clock: clock},
		schedulesHandler:     schedules.Handler{Pool: pool, Clock: clock},
		templatesHandler:     templates.Handler{Pool: pool, Clock: clock},
		verificationHandler:  verification.Handler{Pool: pool, Clock: clock, MediaBucket: bucket},
	}
}
