// Package concurrency bounds the requests that one process runs at the same time.
package concurrency

import (
	"context"
	"sync"

	"golang.org/x/sync/semaphore"
)

// Limiter hands out slots, first come first served, up to a maximum per key and one in total.
type Limiter struct {
	maxCountPerKey int64
	total          *semaphore.Weighted

	mutex       sync.Mutex
	queuesByKey map[string]*queue
}

// queue holds the slots of one key. It exists only while a caller holds or waits for one.
type queue struct {
	slots          *semaphore.Weighted
	referenceCount int
}

// NewLimiter returns a Limiter whose slots are all free.
func NewLimiter(maxCountPerKey, maxTotalCount int64) *Limiter {
	return &Limiter{
		maxCountPerKey: maxCountPerKey,
		total:          semaphore.NewWeighted(maxTotalCount),
		queuesByKey:    map[string]*queue{},
	}
}

// RunInSlot calls work once key has a slot. It returns the error of waitCtx if that ends first.
func (l *Limiter) RunInSlot(waitCtx context.Context, key string, work func()) error {
	keyQueue := l.retainQueue(key)
	defer l.releaseQueue(key)

	// The key's slot comes first, so that its backlog does not queue ahead of other keys.
	if err := keyQueue.slots.Acquire(waitCtx, 1); err != nil {
		return err
	}
	defer keyQueue.slots.Release(1)
	if err := l.total.Acquire(waitCtx, 1); err != nil {
		return err
	}
	defer l.total.Release(1)

	work()
	return nil
}

func (l *Limiter) retainQueue(key string) *queue {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	keyQueue := l.queuesByKey[key]
	if keyQueue == nil {
		keyQueue = &queue{slots: semaphore.NewWeighted(l.maxCountPerKey)}
		l.queuesByKey[key] = keyQueue
	}
	keyQueue.referenceCount++
	return keyQueue
}

func (l *Limiter) releaseQueue(key string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	keyQueue := l.queuesByKey[key]
	keyQueue.referenceCount--
	if keyQueue.referenceCount == 0 {
		delete(l.queuesByKey, key)
	}
}
