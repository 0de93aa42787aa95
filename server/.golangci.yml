version: "2"
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, revive, rowserrcheck, sqlclosecheck, unconvert, usetesting]
  settings:
    depguard:
      rules:
        shipped-code-imports-nothing-from-dev:
          files: ["**/cmd/leselicht/**", "**/internal/**", "!$test", "!**/internal/servertest/**"]
          deny:
            - pkg: leselicht/server/dev
            - pkg: leselicht/server/internal/servertest
        domain-imports-only-the-standard-library:
          files: ["**/internal/domain/**", "!$test"]
          list-mode: strict
          allow: [$gostd]
        services-use-adapters-through-interfaces:
          files:
            - "**/internal/alert/**"
            - "**/internal/auth/**"
            - "**/internal/catalog/**"
            - "**/internal/catalogsync/**"
            - "**/internal/circulation/**"
            - "**/internal/covers/**"
            - "!$test"
          deny:
            - pkg: leselicht/server/internal/httpapi
            - pkg: leselicht/server/internal/koha
            - pkg: leselicht/server/internal/mysql
            - pkg: leselicht/server/internal/search
        handlers-know-no-database-or-vendor:
          files: ["**/internal/httpapi/**", "!$test"]
          deny:
            - pkg: leselicht/server/internal/koha
            - pkg: leselicht/server/internal/mysql
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
