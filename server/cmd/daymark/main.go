// Command daymark is the production server. docs/operations.md describes its subcommands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"daymark/server/internal/speech"
)

const usage = `usage: daymark COMMAND

  serve          serve the HTTP API and sockets
  worker         run background jobs
  migrate        apply pending database migrations
  mark-restored  make devices sync again after a database restore
  transcribe     print the timed sentences of audio files`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) > 0 && args[0] == speech.CommandName {
		return speech.RunCommand(ctx, args[1:], os.Stdin, os.Stdout)
	}
	if len(args) != 1 {
		return errors.New(usage)
	}
	switch args[0] {
	case "serve":
		return runWithDependencies(ctx, serveAPI)
	case "worker":
		return runWithDependencies(ctx, runWorker)
	case "migrate":
		return runWithDatabase(ctx, applyMigrations)
	case "mark-restored":
		return runWithDatabase(ctx, markRestored)
	default:
		return errors.New(usage)
	}
}
