package testutil

import (
	"sync"
	"time"
)

// StartTime is the time on a new FakeClock: a Monday morning.
var StartTime = time.Date(2026, time.March, 2, 9, 0, 0, 0, time.UTC)

// FakeClock is a clock.Clock that moves only when a test moves it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFakeClock returns a clock at StartTime.
func NewFakeClock() *FakeClock {
	return &FakeClock{now: StartTime}
}

// Now implements clock.Clock.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
