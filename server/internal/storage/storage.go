// Package storage keeps users' files on disk, one directory per user.
package storage

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"time"

	"github.com/google/uuid"
)

const (
	directoryMode    = 0o700
	stagingDirectory = "staging"
)

var (
	// ErrFull reports that the disk or its quota has no space left.
	ErrFull = errors.New("storage is full")
	// ErrTooLarge reports that content exceeds the byte limit of a write.
	ErrTooLarge = errors.New("file is too large")
)

// Store reads and writes files under one root directory. A name is a
// slash-separated path that the server makes from ids, never text from a user.
type Store struct {
	rootDirectory string
}

// New creates rootDirectory if it does not exist.
func New(rootDirectory string) (*Store, error) {
	absoluteDirectory, err := filepath.Abs(rootDirectory)
	if err != nil {
		return nil, fmt.Errorf("resolve storage directory %s: %w", rootDirectory, err)
	}
	if err := os.MkdirAll(filepath.Join(absoluteDirectory, stagingDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create storage directory: %w", err)
	}
	return &Store{rootDirectory: absoluteDirectory}, nil
}

// GetPath returns the absolute path of a user's file, which is always inside the user's directory.
func (store *Store) GetPath(userID uuid.UUID, name string) string {
	return filepath.Join(store.rootDirectory, userID.String(), filepath.Clean("/"+name))
}

// Open opens a user's file. A missing file gives an error that matches fs.ErrNotExist.
func (store *Store) Open(userID uuid.UUID, name string) (*os.File, error) {
	return os.Open(store.GetPath(userID, name))
}

// Write streams content to a user's file, which changes completely or not at all.
func (store *Store) Write(userID uuid.UUID, name string, content io.Reader, maxByteCount int64) (int64, error) {
	staged, err := store.Stage(content, maxByteCount)
	if err != nil {
		return 0, err
	}
	defer staged.Discard()
	return staged.ByteCount, staged.Commit(userID, name)
}

// Remove deletes a user's file or directory. A missing one is not an error.
func (store *Store) Remove(userID uuid.UUID, name string) error {
	if err := os.RemoveAll(store.GetPath(userID, name)); err != nil {
		return fmt.Errorf("remove %s of user %s: %w", name, userID, err)
	}
	return nil
}

// RemoveUser deletes every file of a user.
func (store *Store) RemoveUser(userID uuid.UUID) error {
	return store.Remove(userID, ".")
}

// RemoveStagedBefore deletes the staged files that a killed process left behind.
func (store *Store) RemoveStagedBefore(cutoff time.Time) error {
	directory := filepath.Join(store.rootDirectory, stagingDirectory)
	entries, err := os.ReadDir(directory)
	if err != nil {
		return fmt.Errorf("list staged files: %w", err)
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(filepath.Join(directory, entry.Name()))
		}
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove staged file: %w", err)
		}
	}
	return nil
}

func wrapWriteError(operation string, err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return fmt.Errorf("%s: %w: %w", operation, ErrFull, err)
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// Download is a stored file and how to present it to its owner.
type Download struct {
	Path        string
	ContentType string
	// FileName, if set, is the name that the user knows the file by.
	FileName string
}
