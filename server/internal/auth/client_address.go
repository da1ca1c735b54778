package auth

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the length of the prefix in which one IPv6 subscriber can choose any address.
const ipv6SubscriberBits = 64

type clientAddressKey struct{}

// RecordClientAddress makes the client's IP address available to the sign-in rate limits.
func RecordClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address := resolveClientAddress(r, trustedProxies)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientAddressKey{}, address)))
	})
}

// resolveClientAddress follows X-Forwarded-For from the right for as long as each hop is a trusted
// proxy. Entries further left come from the client, who can write anything there.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	address := parseHopAddress(r.RemoteAddr)
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool {
			return proxy.Contains(address)
		})
		forwardedAddress := parseHopAddress(hop)
		if !isTrusted || !forwardedAddress.IsValid() {
			break
		}
		address = forwardedAddress
	}
	return address
}

// parseHopAddress reads an IP address with an optional port. It returns the zero Addr for other text.
func parseHopAddress(hop string) netip.Addr {
	hop = strings.TrimSpace(hop)
	if addressAndPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressAndPort.Addr().Unmap()
	}
	if address, err := netip.ParseAddr(hop); err == nil {
		return address.Unmap()
	}
	return netip.Addr{}
}

// getClientNetwork returns the subject of the per-IP limits.
func getClientNetwork(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
