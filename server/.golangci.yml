version: "2"
linters:
  default: standard
  enable: [bodyclose, copyloopvar, errorlint, forbidigo, lll, nilerr, unconvert, usestdlibvars]
  settings:
    lll: { line-length: 120 }
    forbidigo:
      forbid:
        - { pattern: ^time\.Sleep$, msg: Wait on a condition or a context. }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
