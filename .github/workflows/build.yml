name: Check and build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

env:
  NODE_VERSION: 20

jobs:
  checks:
    runs-on: ubuntu-24.04
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with:
          node-version: ${{ env.NODE_VERSION }}
          cache: npm
      - run: .ci/run

  android:
    needs: checks
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with:
          node-version: ${{ env.NODE_VERSION }}
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build the bundle, signed where the repository has a key
        working-directory: android
        env:
          # A pull request's code is never signed.
          KEYSTORE_BASE64: ${{ github.event_name != 'pull_request' && secrets.RACKPOCKET_KEYSTORE_BASE64 || '' }}
          RACKPOCKET_KEYSTORE_PASSWORD: ${{ secrets.RACKPOCKET_KEYSTORE_PASSWORD }}
          RACKPOCKET_KEY_ALIAS: ${{ secrets.RACKPOCKET_KEY_ALIAS }}
          RACKPOCKET_KEY_PASSWORD: ${{ secrets.RACKPOCKET_KEY_PASSWORD }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            export RACKPOCKET_KEYSTORE="$RUNNER_TEMP/upload.keystore"
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RACKPOCKET_KEYSTORE"
          fi
          ./gradlew bundleRelease
      - uses: actions/upload-artifact@v6
        with:
          name: rackpocket-android
          path: android/app/build/outputs/bundle/release/app-release.aab
          if-no-files-found: error

  ios:
    needs: checks
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v6
      - uses: actions/setup-node@v6
        with:
          node-version: ${{ env.NODE_VERSION }}
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Build a release, unsigned
        run: >-
          xcodebuild build -workspace ios/Rackpocket.xcworkspace -scheme Rackpocket
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
