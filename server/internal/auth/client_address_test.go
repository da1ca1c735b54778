package auth

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestClientNetwork(t *testing.T) {
	t.Parallel()
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for _, testCase := range []struct {
		name         string
		peer         string
		forwardedFor []string
		expected     string
	}{
		{"untrusted peer", "192.0.2.1:443", []string{"203.0.113.9"}, "192.0.2.1"},
		{"trusted peer", "10.0.0.1:443", []string{"203.0.113.9"}, "203.0.113.9"},
		{"trusted peer without header", "10.0.0.1:443", nil, "10.0.0.1"},
		{"entry written by the client", "10.0.0.1:443", []string{"192.0.2.7, 203.0.113.9"}, "203.0.113.9"},
		{"header written by the client", "10.0.0.1:443", []string{"192.0.2.7", "203.0.113.9"}, "203.0.113.9"},
		{"two trusted proxies", "10.0.0.1:443", []string{"203.0.113.9, 10.0.0.2"}, "203.0.113.9"},
		{"entry with a port", "10.0.0.1:443", []string{"203.0.113.9:5123"}, "203.0.113.9"},
		{"malformed entry", "10.0.0.1:443", []string{"192.0.2.7, unknown"}, "10.0.0.1"},
		{"IPv4-mapped peer", "[::ffff:10.0.0.1]:443", []string{"203.0.113.9"}, "203.0.113.9"},
		{"IPv6 client", "[2001:db8:1:2:3:4:5:6]:443", nil, "2001:db8:1:2::/64"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodPost, "/auth/code", nil)
			request.RemoteAddr = testCase.peer
			request.Header["X-Forwarded-For"] = testCase.forwardedFor
			var network string
			next := http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
				network = getClientNetwork(r.Context())
			})

			RecordClientAddress(trustedProxies, next).ServeHTTP(httptest.NewRecorder(), request)

			require.Equal(t, testCase.expected, network)
		})
	}
}
