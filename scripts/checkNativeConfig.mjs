// Generates the native projects in a temporary directory and checks their settings.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_FILES = ["package.json", "app.json", "app.config.ts", "assets", "plugins"];
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Roundmark/Info.plist";

const EXPECTED_CONTENTS = {
  [ANDROID_MANIFEST]: [
    /android:allowBackup="false"/,
    /android:dataExtractionRules=/,
    /android:scheme="roundmark"/,
  ],
  "android/app/build.gradle": [/applicationId 'com\.roundmark\.app'/],
  "android/app/src/main/res/values/strings.xml": [
    /"app_name">Roundmark</,
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  ],
  "android/gradle.properties": [/^AsyncStorage_db_size_in_MB=512$/m],
  [INFO_PLIST]: [
    /CFBundleDisplayName<\/key>\s*<string>Roundmark</,
    /NSAllowsArbitraryLoads<\/key>\s*<false/,
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/,
    /<string>roundmark<\/string>/,
    /<string>processing<\/string>/,
  ],
  "ios/Roundmark/Roundmark.entitlements": [/aps-environment/],
  "ios/Roundmark/AppDelegate.swift": [/isExcludedFromBackup = true/],
  "ios/Roundmark.xcodeproj/project.pbxproj": [/PRODUCT_BUNDLE_IDENTIFIER = "?com\.roundmark\.app/],
};
const EXPECTED_IMAGES = [
  "android/app/src/main/res/drawable-xxhdpi/notification_icon.png",
  "android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png",
  "android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp",
  "ios/Roundmark/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
  "ios/Roundmark/Images.xcassets/SplashScreenLogo.imageset/image.png",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "roundmark-prebuild-"));

/** @param {string} relativePath */
function readOutput(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

/**
 * @param {string} relativePath
 * @param {RegExp} pattern
 */
function listMatches(relativePath, pattern) {
  return [...readOutput(relativePath).matchAll(pattern)]
    .map((match) => match.slice(1).join(" "))
    .sort();
}

try {
  for (const name of PROJECT_FILES)
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("scripts/expo.sh", ["prebuild", projectDirectory, "--no-install"]);

  for (const [relativePath, patterns] of Object.entries(EXPECTED_CONTENTS)) {
    for (const pattern of patterns)
      assert.match(readOutput(relativePath), pattern, `${relativePath} lacks ${pattern}`);
  }
  for (const relativePath of EXPECTED_IMAGES) {
    assert.ok(existsSync(path.join(projectDirectory, relativePath)), `${relativePath} is missing`);
  }
  assert.doesNotMatch(readOutput(ANDROID_MANIFEST), /usesCleartextTraffic="true"/);
  assert.deepEqual(
    listMatches(ANDROID_MANIFEST, /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g),
    ["CAMERA", "INTERNET", "POST_NOTIFICATIONS", "VIBRATE"]
  );
  assert.deepEqual(listMatches(INFO_PLIST, /NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g), [
    "Camera Roundmark",
    "PhotoLibrary Roundmark",
  ]);
  console.log("The native projects have the expected settings.");
} finally {
  rmSync(projectDirectory, { recursive: true });
}
