package httpapi

import (
	"net/netip"

	"github.com/gin-gonic/gin"
)

// ipv6PrefixLength groups the addresses of one connection, which usually has a /64.
const ipv6PrefixLength = 64

// getClientNetwork returns the client's IPv4 address or IPv6 prefix. X-Forwarded-For counts only from TRUSTED_PROXIES.
func getClientNetwork(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP())
	address = address.Unmap()
	if address.Is6() && !address.IsLoopback() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().Addr()
	}
	return address
}
