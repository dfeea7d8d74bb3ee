version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, modernize, nilerr, unconvert, usetesting]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        gin:
          files: ['!**/internal/httpapi/**', '!**/internal/openapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi and openapi import Gin
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: avens/server/dev
              desc: the production binary contains no fake
            - pkg: avens/server/internal/apitest
              desc: apitest is for tests
formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [avens/server]
