import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { APP, EXPO_ENVIRONMENT, ROOT, appTool } from "../scripts/support/run.js";

const project = mkdtempSync(join(tmpdir(), "channel-partner-prebuild-"));
const read = (...path) => readFileSync(join(...path), "utf8");

before(() => {
  for (const part of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(join(APP, part), join(project, part), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"));
  execFileSync(process.execPath, [appTool("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1" },
    stdio: "pipe",
  });
});
after(() => rmSync(project, { recursive: true, force: true }));

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*?permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));

test("Android asks only for what the app uses, its libraries' manifests included", () => {
  const manifest = read(project, "android/app/src/main/AndroidManifest.xml");
  const libraries = Object.keys(JSON.parse(read(APP, "package.json")).dependencies)
    .map((name) => join(ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const declared = [manifest, ...libraries.map((path) => read(path))].flatMap(permissionsIn);
  const kept = new Set(declared.map(({ name }) => name));
  declared.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => kept.delete(name));

  assert.deepEqual(
    [...kept].sort(),
    [
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_CONTACTS",
      // The camera needs these two on Android 9 and older.
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ].sort(),
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
});

test("iOS asks for the calendar, camera, contacts and photos in the app's own words, and has no push", () => {
  const folder = join(project, "ios/ChannelPartner");
  const texts = [
    ...read(folder, "Info.plist").matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*(.*)/g),
  ];
  assert.deepEqual(
    texts.map(([, name]) => name),
    // iOS 16 alone asks for the calendar. Later versions open its dialog without access.
    ["Calendars", "Camera", "Contacts", "PhotoLibrary"],
  );
  for (const [, , text] of texts) assert.doesNotMatch(text, /PRODUCT_NAME/);
  assert.doesNotMatch(read(folder, "ChannelPartner.entitlements"), /aps-environment/);
});

test("both projects carry the app's own name, icon and splash", () => {
  const resources = join(project, "android/app/src/main/res");
  const images = join(project, "ios/ChannelPartner/Images.xcassets");
  assert.match(read(resources, "values/strings.xml"), />Channel Partner</);
  assert.match(read(resources, "values/colors.xml"), /splashscreen_background">#20604C/);
  assert.match(read(resources, "mipmap-anydpi-v26/ic_launcher.xml"), /ic_launcher_foreground/);
  assert.match(read(images, "AppIcon.appiconset/Contents.json"), /App-Icon-1024/);
  assert.match(read(images, "SplashScreenLogo.imageset/Contents.json"), /image@3x/);
});
