package report

import (
	"errors"
	"fmt"
	"io"
	"math"
	"os"
)

// spool is a temporary file that is sent while it is being written.
type spool struct {
	file *os.File
	// appended holds a value while the file may have unsent bytes. It is closed after the last Write.
	appended chan struct{}
}

// writeThroughSpool sends output what write produces, without making write wait for output.
func writeThroughSpool(output io.Writer, write func(io.Writer) error) (err error) {
	file, err := os.CreateTemp("", "daymark-export-")
	if err != nil {
		return fmt.Errorf("create spool file: %w", err)
	}
	defer file.Close()
	// The open file stays usable, and a crash leaves nothing on disk.
	if err := os.Remove(file.Name()); err != nil {
		return fmt.Errorf("unlink spool file: %w", err)
	}

	s := spool{file: file, appended: make(chan struct{}, 1)}
	sendResult := make(chan error)
	go func() { sendResult <- s.sendTo(output) }()
	defer func() {
		close(s.appended)
		err = errors.Join(err, <-sendResult)
	}()
	return write(s)
}

func (s spool) Write(content []byte) (int, error) {
	byteCount, err := s.file.Write(content)
	select {
	case s.appended <- struct{}{}:
	default:
	}
	return byteCount, err
}

func (s spool) sendTo(output io.Writer) error {
	// A section has its own offset, so reading does not move the writer's.
	unsent := io.NewSectionReader(s.file, 0, math.MaxInt64)
	for range s.appended {
		if _, err := io.Copy(output, unsent); err != nil {
			return fmt.Errorf("send spool file: %w", err)
		}
	}
	return nil
}
