package covers

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"
)

const maxCacheBytes = 1 << 30

// cacheEntry has no content if the title has no cover.
type cacheEntry struct {
	content  []byte
	storedAt time.Time
}

// diskCache keeps one file for each entry, with storedAt as its modification time.
// Its directory can be deleted at any time.
type diskCache struct {
	directory string
}

func (c diskCache) getPath(key string) string {
	digest := sha256.Sum256([]byte(key))
	return filepath.Join(c.directory, hex.EncodeToString(digest[:16]))
}

// findAbsence reports whether the entry exists and has no content, without reading the file.
func (c diskCache) findAbsence(key string) (storedAt time.Time, isAbsent bool) {
	info, err := os.Stat(c.getPath(key))
	if err != nil || info.Size() > 0 {
		return time.Time{}, false
	}
	return info.ModTime(), true
}

// readEntry treats an unreadable file as a cache miss.
func (c diskCache) readEntry(key string) (cacheEntry, bool) {
	info, err := os.Stat(c.getPath(key))
	if err != nil {
		return cacheEntry{}, false
	}
	content, err := os.ReadFile(c.getPath(key))
	if err != nil {
		return cacheEntry{}, false
	}
	return cacheEntry{content: content, storedAt: info.ModTime()}, true
}

// writeEntry replaces the file atomically, so that a reader never sees part of an image.
func (c diskCache) writeEntry(key string, entry cacheEntry) error {
	if err := os.MkdirAll(c.directory, 0o750); err != nil {
		return err
	}
	file, err := os.CreateTemp(c.directory, "partial-")
	if err != nil {
		return err
	}
	_, writeErr := file.Write(entry.content)
	if err := errors.Join(writeErr, file.Close(), os.Chtimes(file.Name(), entry.storedAt, entry.storedAt)); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), c.getPath(key))
}

// trimTo deletes the oldest images until the rest have at most maxBytes.
func (c diskCache) trimTo(maxBytes int64) error {
	entries, err := os.ReadDir(c.directory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	var images []fs.FileInfo
	for _, entry := range entries {
		// Info fails for a temporary file that was renamed after ReadDir.
		if info, err := entry.Info(); err == nil && info.Size() > 0 {
			images = append(images, info)
		}
	}
	slices.SortFunc(images, func(a, b fs.FileInfo) int { return b.ModTime().Compare(a.ModTime()) })
	var totalBytes int64
	for _, info := range images {
		if totalBytes += info.Size(); totalBytes <= maxBytes {
			continue
		}
		if err := os.Remove(filepath.Join(c.directory, info.Name())); err != nil {
			return err
		}
	}
	return nil
}
