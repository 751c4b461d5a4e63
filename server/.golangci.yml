version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nolintlint
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        fiber:
          files: ['!**/internal/api/**']
          deny:
            - pkg: github.com/gofiber
              desc: only internal/api imports Fiber
        gorm:
          files: ['!**/internal/storage/**']
          deny:
            - pkg: gorm.io
              desc: only internal/storage imports GORM
  exclusions:
    presets:
      - std-error-handling
formatters:
  enable:
    - gofumpt
    - goimports
  settings:
    gofumpt:
      module-path: bolbol/server
    goimports:
      local-prefixes:
        - bolbol/server
run:
  allow-parallel-runners: true
