package main_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/fake"
	"roundmark/server/dev/testserver"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/database"
)

const replicaApplicationName = "roundmark-replica"

// cluster runs the production binary behind a round-robin proxy, with a database, an S3 store and
// a mail server of its own. The fixtures of its Server send their requests through the proxy.
type cluster struct {
	*testserver.Server
	mailServer     *mailServer
	isStoreFailing atomic.Bool
	environment    []string
	replicas       atomic.Pointer[[]*replica]
}

// startCluster starts replicaCount replicas at once on an empty database.
func startCluster(t *testing.T, replicaCount int) *cluster {
	databaseURL, secret := testserver.CreateDatabase(t)+"&pool_max_conns=4", rand.Text()+rand.Text()
	pool, err := database.OpenPool(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	c := &cluster{mailServer: newMailServer(t)}
	c.Server = &testserver.Server{
		URL: c.startProxy(t), Queries: database.New(pool), Clock: fake.NewFrozenClock(time.Now().UTC()),
	}
	c.Pool, c.Sessions = pool, auth.Sessions{Secret: []byte(secret), Clock: c.Clock}
	c.environment = append(listPostgreSQLVariables(),
		"DATABASE_URL="+databaseURL+"&application_name="+replicaApplicationName,
		"SERVER_SECRET="+secret, "LISTEN_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0",
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", c.mailServer.address.Port),
		"SMTP_FROM=roundmark@example.com", "SMTP_ENCRYPTION=none",
		"MEDIA_URL=s3://media?region=us-east-1&use_path_style=true&endpoint="+c.startMediaStore(t),
		"AWS_ACCESS_KEY_ID=test", "AWS_SECRET_ACCESS_KEY=test", "AWS_MAX_ATTEMPTS=1", "AWS_EC2_METADATA_DISABLED=true",
	)

	c.ExecuteSQL(t, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	c.startReplicas(t, replicaCount)
	c.Server = c.WithNewOrganisation(t)
	return c
}

// listPostgreSQLVariables returns the only variables that replicas inherit, so that they use no
// real mail, push or media service.
func listPostgreSQLVariables() []string {
	var variables []string
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") {
			variables = append(variables, variable)
		}
	}
	return variables
}

// startReplicas replaces the proxy's replicas with new ones that start at the same time.
func (c *cluster) startReplicas(t *testing.T, replicaCount int) {
	replicas := make([]*replica, replicaCount)
	for index := range replicas {
		replicas[index] = startReplica(t, c.environment)
	}
	for _, replica := range replicas {
		replica.waitUntilListening(t)
	}
	c.replicas.Store(&replicas)
}

func (c *cluster) listReplicas() []*replica {
	return *c.replicas.Load()
}

func (c *cluster) startProxy(t *testing.T) string {
	var requestCount atomic.Int64
	proxy := httptest.NewServer(&httputil.ReverseProxy{
		Rewrite: func(request *httputil.ProxyRequest) {
			replicas := c.listReplicas()
			replica := replicas[int(requestCount.Add(1))%len(replicas)]
			request.SetURL(&url.URL{Scheme: "http", Host: replica.apiAddress})
		},
		ErrorHandler: func(w http.ResponseWriter, _ *http.Request, _ error) { w.WriteHeader(http.StatusBadGateway) },
	})
	t.Cleanup(proxy.Close)
	return proxy.URL
}

func (c *cluster) startMediaStore(t *testing.T) string {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	handler := gofakes3.New(backend).Server()
	store := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if c.isStoreFailing.Load() {
			w.WriteHeader(http.StatusInternalServerError)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(store.Close)
	return store.URL
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	require.Eventually(t, isMet, time.Minute, 20*time.Millisecond, description)
}
