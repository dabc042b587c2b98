packages:
  - packages/*
  - server

# Metro, Gradle and CocoaPods expect a flat node_modules.
nodeLinker: hoisted

overrides:
  markdown-it: 14.5.0

# These ship their binaries in packages of their own, or are not needed to build.
ignoredBuiltDependencies:
  - '@sentry/cli'
  - esbuild
  - sharp
