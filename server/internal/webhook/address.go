package webhook

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"syscall"
)

var errAddressNotAllowed = errors.New("address is not allowed")

// globalIPv6Range excludes loopback, link-local, unique local, NAT64 and IPv4-compatible addresses.
var globalIPv6Range = netip.MustParsePrefix("2000::/3")

// reservedRanges are not public, although netip reports them as global and not private.
var reservedRanges = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),     // this network
	netip.MustParsePrefix("100.64.0.0/10"), // carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),  // protocol assignments
	netip.MustParsePrefix("198.18.0.0/15"), // benchmarking
	netip.MustParsePrefix("240.0.0.0/4"),   // reserved
	netip.MustParsePrefix("2001::/32"),     // Teredo, which embeds an IPv4 address
	netip.MustParsePrefix("2002::/16"),     // 6to4, which embeds an IPv4 address
}

// addressPolicy decides which IP addresses a delivery may connect to.
type addressPolicy struct {
	allowsPublic  bool
	allowedRanges []netip.Prefix
}

func (p addressPolicy) isAllowed(address netip.Addr) bool {
	// Prefix.Contains matches neither an IPv4-mapped address nor one with a zone.
	address = address.Unmap().WithZone("")
	return isInRanges(address, p.allowedRanges) || (p.allowsPublic && isPublic(address))
}

// checkDial is a net.Dialer.Control function. It runs for each resolved address before connecting,
// so a DNS answer that changes after validation cannot bypass it.
func (p addressPolicy) checkDial(_, hostAndPort string, _ syscall.RawConn) error {
	target, err := netip.ParseAddrPort(hostAndPort)
	if err != nil || !p.isAllowed(target.Addr()) {
		return fmt.Errorf("dial %s: %w", hostAndPort, errAddressNotAllowed)
	}
	return nil
}

func isPublic(address netip.Addr) bool {
	if address.Is6() && !globalIPv6Range.Contains(address) {
		return false
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !isInRanges(address, reservedRanges)
}

func isInRanges(address netip.Addr, ranges []netip.Prefix) bool {
	return slices.ContainsFunc(ranges, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}
