package reader

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"iter"
	"regexp"
	"slices"
)

// JPEG, HEIC, WebP, PNG and TIFF all embed EXIF as a TIFF structure and XMP as
// text. Finding those by signature and blanking them in place therefore serves
// every container, and leaves the pixels and all offsets unchanged.

const (
	orientationTag     = 0x0112
	uprightOrientation = 1
	gpsTag             = 0x8825
	entryBytes         = 12
	pngSignature       = "\x89PNG\r\n\x1a\n"
	// maxExifBlockCount is far above a photo's few embedded previews, and bounds the work on a crafted file.
	maxExifBlockCount = 64
)

var (
	xmpPacketPattern   = regexp.MustCompile(`(?s)<rdf:RDF.*?</rdf:RDF>`)
	xmpLocationPattern = regexp.MustCompile(`(?i)gps|latitude|longitude`)
)

// StripLocation returns an image file without its GPS position. It overwrites data.
func StripLocation(data []byte) []byte {
	for block := range findExifBlocks(data) {
		if entry := block.findEntry(gpsTag); entry != nil {
			block.clearDirectory(block.order.Uint32(entry[8:]))
		}
	}
	for _, packet := range xmpPacketPattern.FindAll(data, -1) {
		if xmpLocationPattern.Match(packet) {
			copy(packet, bytes.Repeat([]byte(" "), len(packet)))
		}
	}
	if bytes.HasPrefix(data, []byte(pngSignature)) {
		return rewritePNGChunks(data)
	}
	return data
}

// readOrientation returns the EXIF orientation of an image file, from 1 (upright) to 8.
func readOrientation(data []byte) uint16 {
	for block := range findExifBlocks(data) {
		if entry := block.findEntry(orientationTag); entry != nil {
			if orientation := block.order.Uint16(entry[8:]); orientation >= 1 && orientation <= 8 {
				return orientation
			}
		}
	}
	return uprightOrientation
}

// exifBlock is a TIFF structure; offsets count from the start of data.
type exifBlock struct {
	data  []byte
	order binary.ByteOrder
}

func findExifBlocks(data []byte) iter.Seq[exifBlock] {
	return func(yield func(exifBlock) bool) {
		for _, header := range []exifBlock{{[]byte("II*\x00"), binary.LittleEndian}, {[]byte("MM\x00*"), binary.BigEndian}} {
			rest := data
			for range maxExifBlockCount {
				index := bytes.Index(rest, header.data)
				if index < 0 {
					break
				}
				if !yield(exifBlock{data: rest[index:], order: header.order}) {
					return
				}
				rest = rest[index+len(header.data):]
			}
		}
	}
}

// getRange returns nil for a range outside the block.
func (block exifBlock) getRange(offset uint32, length uint64) []byte {
	if uint64(offset)+length > uint64(len(block.data)) {
		return nil
	}
	return block.data[offset:][:length]
}

func (block exifBlock) getEntries(directoryOffset uint32) []byte {
	entryCount := block.getRange(directoryOffset, 2)
	if entryCount == nil {
		return nil
	}
	return block.getRange(directoryOffset+2, uint64(block.order.Uint16(entryCount))*entryBytes)
}

// findEntry returns the first directory's single-valued entry for tag, or nil.
func (block exifBlock) findEntry(tag uint16) []byte {
	directoryOffset := block.getRange(4, 4)
	if directoryOffset == nil {
		return nil
	}
	for entry := range slices.Chunk(block.getEntries(block.order.Uint32(directoryOffset)), entryBytes) {
		if block.order.Uint16(entry) == tag && block.order.Uint32(entry[4:]) == 1 {
			return entry
		}
	}
	return nil
}

func (block exifBlock) clearDirectory(offset uint32) {
	// Indexed by TIFF field type.
	valueBytes := []uint64{0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8}
	const maxValueBytes = 1024
	entries := block.getEntries(offset)
	for entry := range slices.Chunk(entries, entryBytes) {
		fieldType := int(block.order.Uint16(entry[2:]))
		if fieldType >= len(valueBytes) {
			continue
		}
		if length := valueBytes[fieldType] * uint64(block.order.Uint32(entry[4:])); length > 4 {
			clear(block.getRange(block.order.Uint32(entry[8:]), min(length, maxValueBytes)))
		}
	}
	clear(entries)
	clear(block.getRange(offset, 2))
}

// rewritePNGChunks drops text chunks, which can hold compressed EXIF or XMP, and
// renews the checksum of the EXIF chunk.
func rewritePNGChunks(data []byte) []byte {
	const framingBytes = 12 // Length, type and checksum.
	rewritten, rest := []byte(pngSignature), data[len(pngSignature):]
	for len(rest) >= framingBytes && int(binary.BigEndian.Uint32(rest)) <= len(rest)-framingBytes {
		chunk := rest[:framingBytes+int(binary.BigEndian.Uint32(rest))]
		rest = rest[len(chunk):]
		switch string(chunk[4:8]) {
		case "tEXt", "zTXt", "iTXt":
			continue
		case "eXIf":
			binary.BigEndian.PutUint32(chunk[len(chunk)-4:], crc32.ChecksumIEEE(chunk[4:len(chunk)-4]))
		}
		rewritten = append(rewritten, chunk...)
	}
	return append(rewritten, rest...)
}
