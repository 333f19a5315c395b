package webhook

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

// These tests call the pure check only. They open no connection.

var defaultPolicy = addressPolicy{allowsPublic: true}

func TestIsAllowed_RefusesNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"127.0.0.1", "127.255.255.254", "::1", "::ffff:127.0.0.1", "::127.0.0.1",
		"10.0.0.1", "172.16.0.1", "172.31.255.255", "192.168.1.1", "::ffff:10.0.0.1", "fc00::1", "fd12::1",
		"169.254.0.1", "::ffff:169.254.0.1", "fe80::1", "fe80::1%eth0", "fec0::1",
		"100.64.0.0", "100.127.255.255", "::ffff:100.64.0.1",
		"0.0.0.0", "0.1.2.3", "::", "::ffff:0.0.0.0",
		"224.0.0.1", "ff02::1", "255.255.255.255", "240.0.0.1", "192.0.0.1", "198.18.0.1",
		"64:ff9b::a00:1", "2002:a00:1::1", "2002:a00:1::1%eth0", "2001::1",
	} {
		assert.False(t, defaultPolicy.isAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestIsAllowed_AcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"203.0.113.7", "::ffff:203.0.113.7", "172.32.0.1", "100.63.255.255", "100.128.0.0", "2001:db8::1"} {
		assert.True(t, defaultPolicy.isAllowed(netip.MustParseAddr(address)), address)
	}
}

func TestIsAllowed_AcceptsOnlyThePrivateRangesOfTheOperator(t *testing.T) {
	policy := addressPolicy{allowsPublic: true, allowedRanges: []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}}

	assert.True(t, policy.isAllowed(netip.MustParseAddr("10.1.2.3")))
	assert.True(t, policy.isAllowed(netip.MustParseAddr("::ffff:10.1.2.3")))
	assert.False(t, policy.isAllowed(netip.MustParseAddr("10.2.0.1")))
}

func TestIsAllowed_RefusesPublicAddressesForUnencryptedMessages(t *testing.T) {
	assert.False(t, addressPolicy{}.isAllowed(netip.MustParseAddr("203.0.113.7")))
}
