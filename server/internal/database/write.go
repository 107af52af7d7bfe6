package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"

	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

const incrementVersionSQL = `UPDATE users SET version = version + 1 WHERE id = $1
	RETURNING email, version, sync_epoch, time_zone, plan, plan_expires_at, biometric_lock, created_at`

// Tx is a write transaction that holds its user's row lock.
type Tx struct {
	*gorm.DB
	User model.User
	// Version is the value to stamp on every row and tombstone that the transaction touches.
	Version     int64
	afterCommit []func()
}

// AfterCommit registers a callback that runs only if the transaction commits.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// Write increments the user's version under its row lock, runs write, commits, and publishes change.
// The lock makes one user's versions commit in order, so a cursor over them skips nothing.
func (db *DB) Write(ctx context.Context, userID uuid.UUID, change events.Change, write func(tx *Tx) error) error {
	tx, err := db.runTransaction(ctx, userID, write)
	if errors.Is(err, ErrNoChange) {
		return nil
	}
	if err != nil {
		return err
	}
	db.events.Publish(events.Event{UserID: userID, Change: &change})
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

func (db *DB) runTransaction(ctx context.Context, userID uuid.UUID, write func(tx *Tx) error) (_ *Tx, err error) {
	conn, err := db.pool.Conn(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	transaction := &transactionConn{ConnPool: conn, conn: conn}
	defer transaction.release()

	user, err := transaction.begin(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("begin write for user %s: %w", userID, err)
	}
	tx := &Tx{DB: db.orm.WithContext(ctx), User: user, Version: user.Version}
	tx.Statement.ConnPool = transaction
	if err := write(tx); err != nil {
		return nil, err
	}
	if err := transaction.Commit(); err != nil {
		return nil, fmt.Errorf("commit write for user %s: %w", userID, err)
	}
	return tx, nil
}

// transactionConn replaces sql.Tx, which spends a round trip on BEGIN alone.
// It implements gorm.TxCommitter, so GORM turns a nested Transaction into a savepoint.
type transactionConn struct {
	gorm.ConnPool
	conn *sql.Conn
}

func (t *transactionConn) begin(ctx context.Context, userID uuid.UUID) (model.User, error) {
	user := model.User{ID: userID}
	batch := &pgx.Batch{}
	batch.Queue("BEGIN")
	// pgx has a binary codec for [16]byte, and converts a uuid.UUID through text.
	batch.Queue(incrementVersionSQL, [16]byte(userID)).QueryRow(func(row pgx.Row) error {
		return row.Scan(&user.Email, &user.Version, (*[16]byte)(&user.SyncEpoch), &user.TimeZone,
			&user.Plan, &user.PlanExpiresAt, &user.BiometricLock, &user.CreatedAt)
	})
	err := t.useDriver(func(conn *pgx.Conn) error { return conn.SendBatch(ctx, batch).Close() })
	if errors.Is(err, pgx.ErrNoRows) {
		return user, ErrUserNotFound
	}
	return user, err
}

func (t *transactionConn) Commit() error {
	return t.useDriver(func(conn *pgx.Conn) error {
		tag, err := conn.Exec(context.Background(), "COMMIT")
		// PostgreSQL answers COMMIT with ROLLBACK, and no error, after a failed statement.
		if err == nil && tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return err
	})
}

// Rollback closes the connection if the transaction cannot be ended, so the pool never reuses it.
func (t *transactionConn) Rollback() error {
	return t.useDriver(func(conn *pgx.Conn) error {
		const idleStatus = 'I'
		if conn.PgConn().TxStatus() == idleStatus {
			return nil
		}
		ctx, cancel := context.WithTimeout(context.Background(), connectTimeout)
		defer cancel()
		if _, err := conn.Exec(ctx, "ROLLBACK"); err != nil {
			return errors.Join(err, conn.Close(ctx))
		}
		return nil
	})
}

// release ignores errors: both calls fail only on a closed connection, which ends the transaction.
func (t *transactionConn) release() {
	_ = t.Rollback()
	_ = t.conn.Close()
}

func (t *transactionConn) useDriver(use func(conn *pgx.Conn) error) error {
	return t.conn.Raw(func(driverConn any) error {
		conn, ok := driverConn.(*stdlib.Conn)
		if !ok {
			return fmt.Errorf("expected a pgx connection, got %T", driverConn)
		}
		return use(conn.Conn())
	})
}
