package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
)

// RunExclusively calls run unless another process holds the lock with that name.
// The lock lives on a connection of its own, and ends with it if the process dies.
func (db *DB) RunExclusively(ctx context.Context, name string, run func() error) (err error) {
	conn, err := db.lockPool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection for lock %s: %w", name, err)
	}
	var isLocked, isReleased bool
	defer func() {
		if isReleased {
			err = errors.Join(err, conn.Close())
			return
		}
		// Returning ErrBadConn discards the connection, which may still hold the lock.
		_ = conn.Raw(func(any) error { return driver.ErrBadConn })
	}()
	err = conn.QueryRowContext(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 1))", name).Scan(&isLocked)
	if err != nil {
		return fmt.Errorf("take lock %s: %w", name, err)
	}
	if !isLocked {
		isReleased = true
		return nil
	}
	runErr := run()
	_, unlockErr := conn.ExecContext(ctx, "SELECT pg_advisory_unlock(hashtextextended($1, 1))", name)
	isReleased = unlockErr == nil
	return runErr
}
