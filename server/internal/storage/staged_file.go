package storage

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// StagedFile is complete content that is not yet a user's file. Staging lets a
// caller receive and inspect an upload outside the transaction that commits it.
type StagedFile struct {
	Path      string
	ByteCount int64
	store     *Store
}

// Stage streams content to disk. The caller defers Discard.
func (store *Store) Stage(content io.Reader, maxByteCount int64) (*StagedFile, error) {
	file, err := os.CreateTemp(filepath.Join(store.rootDirectory, stagingDirectory), "")
	if err != nil {
		return nil, wrapWriteError("create staged file", err)
	}
	staged := &StagedFile{Path: file.Name(), store: store}
	staged.ByteCount, err = io.Copy(file, io.LimitReader(content, maxByteCount+1))
	if err == nil && staged.ByteCount > maxByteCount {
		err = fmt.Errorf("%w: the limit is %d bytes", ErrTooLarge, maxByteCount)
	}
	if err == nil {
		err = file.Sync()
	}
	if err := errors.Join(err, file.Close()); err != nil {
		staged.Discard()
		return nil, wrapWriteError("write staged file", err)
	}
	return staged, nil
}

// Commit atomically makes the content a user's file, replacing any file of that name.
// Call it under the user's row lock, so that it cannot follow the deletion of the account.
func (staged *StagedFile) Commit(userID uuid.UUID, name string) error {
	path := staged.store.GetPath(userID, name)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return wrapWriteError("create directory of "+name, err)
	}
	if err := os.Rename(staged.Path, path); err != nil {
		return wrapWriteError("commit "+name, err)
	}
	// A device deletes its copy once an upload is confirmed, so the rename must survive a power cut.
	directory, err := os.Open(filepath.Dir(path))
	if err != nil {
		return fmt.Errorf("open directory of %s: %w", name, err)
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Discard deletes the content unless it was committed.
func (staged *StagedFile) Discard() {
	_ = os.Remove(staged.Path) // RemoveStagedBefore collects whatever remains.
}
