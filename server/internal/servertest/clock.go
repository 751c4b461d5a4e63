package servertest

import (
	"sync/atomic"
	"time"
)

// Clock is a time source that moves only when a test advances it.
type Clock struct {
	startTime time.Time
	elapsed   atomic.Int64
}

func newClock() *Clock {
	return &Clock{startTime: time.Date(2026, time.March, 1, 9, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return c.startTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}
