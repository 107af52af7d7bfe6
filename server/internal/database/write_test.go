package database_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func loadUser(t *testing.T, db *database.DB, id uuid.UUID) model.User {
	t.Helper()
	var user model.User
	require.NoError(t, db.WithContext(t.Context()).Take(&user, "id = ?", id).Error)
	return user
}

func enableLock(tx *gorm.DB) error {
	return tx.Exec("UPDATE users SET biometric_lock = true").Error
}

func TestWritePassesTheLockedUser(t *testing.T) {
	db := testutil.NewDependencies(t).DB
	expected := testutil.CreateUser(t, db)
	expected.Version = 1

	var actual model.User
	err := db.Write(t.Context(), expected.ID, events.Change{}, func(tx *database.Tx) error {
		actual = tx.User
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestConcurrentWritesGetConsecutiveVersions(t *testing.T) {
	db := testutil.NewDependencies(t).DB
	user := testutil.CreateUser(t, db)
	versions := make([]int64, 5)

	var group errgroup.Group
	for index := range versions {
		group.Go(func() error {
			return db.Write(t.Context(), user.ID, events.Change{}, func(tx *database.Tx) error {
				versions[index] = tx.Version
				return nil
			})
		})
	}

	require.NoError(t, group.Wait())
	assert.ElementsMatch(t, []int64{1, 2, 3, 4, 5}, versions)
}

func TestWriteRollsBack(t *testing.T) {
	cases := map[string]struct {
		finish          func(tx *database.Tx) error
		isErrorExpected bool
	}{
		"on an error":    {func(*database.Tx) error { return errors.New("rejected") }, true},
		"on ErrNoChange": {func(*database.Tx) error { return database.ErrNoChange }, false},
		"on an ignored statement error": {func(tx *database.Tx) error {
			tx.Exec("SELECT 1 / 0")
			return nil
		}, true},
	}
	db := testutil.NewDependencies(t).DB
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			user := testutil.CreateUser(t, db)

			err := db.Write(t.Context(), user.ID, events.Change{}, func(tx *database.Tx) error {
				tx.AfterCommit(func() { t.Error("AfterCommit ran after a rollback") })
				require.NoError(t, enableLock(tx.DB))
				return testCase.finish(tx)
			})

			assert.Equal(t, testCase.isErrorExpected, err != nil)
			assert.Equal(t, user, loadUser(t, db, user.ID))
		})
	}
}

func TestNestedTransactionRollsBackAlone(t *testing.T) {
	db := testutil.NewDependencies(t).DB
	user := testutil.CreateUser(t, db)

	err := db.Write(t.Context(), user.ID, events.Change{}, func(tx *database.Tx) error {
		require.Error(t, tx.Transaction(func(nested *gorm.DB) error {
			return errors.Join(enableLock(nested), errors.New("rejected"))
		}))
		return nil
	})

	require.NoError(t, err)
	user.Version = 1
	assert.Equal(t, user, loadUser(t, db, user.ID))
}

func TestWriteRejectsADeletedUser(t *testing.T) {
	db := testutil.NewDependencies(t).DB

	err := db.Write(t.Context(), uuid.New(), events.Change{}, func(*database.Tx) error { return nil })

	assert.ErrorIs(t, err, database.ErrUserNotFound)
}
