name: Android

on:
  pull_request:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

defaults:
  run:
    shell: bash

jobs:
  checks:
    runs-on: ubuntu-24.04
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: mamba-org/setup-micromamba@v2
        with:
          environment-name: tools
          create-args: --channel conda-forge ktlint=1.8
      - run: npm ci
      - run: npm run lint
      - run: npm run format:check
      - run: npm run typecheck
      - run: ktlint "android/**/*.kt"
        shell: bash -el {0}
      - run: npm run check:android
      - run: npm test

  build:
    needs: checks
    runs-on: ubuntu-24.04
    env:
      ORG_GRADLE_PROJECT_reactNativeArchitectures: armeabi-v7a,arm64-v8a
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v5
      - run: npm ci
      - name: Check the tag and unpack the signing key
        if: github.ref_type == 'tag'
        env:
          KEYSTORE_BASE64: ${{ secrets.KEYSTORE_BASE64 }}
        run: |
          if [ "$GITHUB_REF_NAME" != "v$(jq -r .version package.json)" ]; then
            echo "::error::The tag does not match the version in package.json."
            exit 1
          fi
          base64 --decode <<< "${KEYSTORE_BASE64:?}" > "$RUNNER_TEMP/release.keystore"
          echo "ORG_GRADLE_PROJECT_thumbwheelStoreFile=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
      - name: Build the APKs
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_thumbwheelStorePassword: ${{ github.ref_type == 'tag' && secrets.KEYSTORE_PASSWORD || '' }}
          ORG_GRADLE_PROJECT_thumbwheelKeyAlias: ${{ github.ref_type == 'tag' && secrets.KEY_ALIAS || '' }}
          ORG_GRADLE_PROJECT_thumbwheelKeyPassword: ${{ github.ref_type == 'tag' && secrets.KEY_PASSWORD || '' }}
        run: ./gradlew :app:assembleRelease
      - uses: actions/upload-artifact@v6
        with:
          name: apks
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
      # The build has run lint's fatal checks. The rest should not hold up a release.
      - name: Lint
        if: github.ref_type != 'tag'
        working-directory: android
        run: ./gradlew :app:lintRelease

  release:
    if: github.ref_type == 'tag'
    needs: build
    runs-on: ubuntu-24.04
    permissions:
      contents: write
    steps:
      - uses: actions/checkout@v5
        with:
          fetch-depth: 0
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - uses: actions/download-artifact@v7
        with:
          name: apks
          path: dist
      - name: Publish
        env:
          GH_TOKEN: ${{ github.token }}
        run: |
          previous=$(git describe --tags --abbrev=0 --match 'v*' HEAD^ 2> /dev/null || true)
          git log --reverse --format=%s "${previous:+$previous..}HEAD" | npx tsx scripts/printReleaseNotes.ts > notes.md
          for abi in armeabi-v7a arm64-v8a; do
            mv "dist/app-$abi-release.apk" "dist/thumbwheel-$GITHUB_REF_NAME-$abi.apk"
          done
          gh release create "$GITHUB_REF_NAME" dist/*.apk --title "Thumbwheel $GITHUB_REF_NAME" --notes-file notes.md
