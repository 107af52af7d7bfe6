version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - misspell
    - nilerr
    - nolintlint
    - rowserrcheck
    - sloglint
    - unconvert
    - usetesting
  settings:
    errcheck:
      exclude-functions:
        - fmt.Fprint
        - fmt.Fprintf
        - fmt.Fprintln
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^(gorm\.DB|database\.Tx)\.Save$
          msg: Save ignores Where and overwrites another user's row with the same id; use record.Save
        - pattern: ^(gorm\.DB|database\.Tx)\.AutoMigrate$
          msg: the schema changes only through migrations/
    staticcheck:
      # The QF checks are editor refactorings, not faults.
      checks: [all, -QF*, -ST1000, -ST1003, -ST1016, -ST1020, -ST1021, -ST1022]
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      rules:
        development-code:
          files: ['!$test', '!**/server/dev/**']
          deny:
            - pkg: daymark/server/dev
              desc: production code must not link development stand-ins
        features:
          files:
            - '**/server/internal/**'
            - '!$test'
            - '!**/internal/api/**'
            - '!**/internal/apitest/**'
            - '!**/internal/app/**'
          deny:
            - pkg: daymark/server/internal/api$
              desc: imports run from api and jobs to features to models
            - pkg: daymark/server/internal/jobs
              desc: imports run from api and jobs to features to models
            - pkg: github.com/gin-gonic/gin
              desc: only package api knows HTTP routing
        models:
          files: ['**/internal/model/**', '!$test']
          list-mode: lax
          allow:
            - daymark/server/internal/api/openapi
            - daymark/server/internal/apperror
            - daymark/server/internal/notehtml
          deny:
            - pkg: daymark/server/internal
              desc: models import no feature
        extract:
          files: ['**/internal/extract/**']
          list-mode: lax
          allow:
            - daymark/server/internal/extract
            - daymark/server/internal/notehtml
          deny:
            - pkg: daymark/server/internal
              desc: extract knows nothing of HTTP or the database
            - pkg: gorm.io
              desc: extract knows nothing of the database
            - pkg: net/http
              desc: extract needs no network
        socket-library:
          files: ['!**/internal/realtime/**']
          deny:
            - pkg: github.com/googollee/go-socket.io
              desc: the library is archived, so it stays inside package realtime
  exclusions:
    generated: strict
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
