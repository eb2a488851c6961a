// The app works around these, and its fakes copy them. When an upgrade changes one, read the new
// source, and change the file named here together with its fake.
import { readFileSync } from "node:fs";
import { join } from "node:path";

const kotlin = (library, path) =>
  readFileSync(join(__dirname, "../../node_modules", library, path), "utf8");
const ofExpo = (library, path) => kotlin(library, `android/src/main/java/expo/modules/${path}.kt`);

test("uploads.js: Android counts a byte in each of two writes, one of which calls the other", () => {
  const source = kotlin(
    "react-native",
    "ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt",
  );
  // Java's FilterOutputStream writes an array by calling write(Int) for each byte.
  expect(source).toMatch(/object : FilterOutputStream\(/);
  expect(source).toMatch(/super\.write\(data, offset, byteCount\)\s+count \+= byteCount/);
  expect(source).toMatch(/super\.write\(data\)\s+count\+\+/);
});

test("pickers.js: a jammed image picker cancels one launch, which frees it", () => {
  expect(ofExpo("expo-image-picker", "imagepicker/ImagePickerModule")).toMatch(
    /try \{\s+if \(isPickerOpen\) \{\s+return ImagePickerResponse\(canceled = true\)[^]*?finally \{\s+isPickerOpen = false/,
  );
});

test("pickers.js: a launch is dropped with its activity, and its key is not used again", () => {
  const registry = (name) => ofExpo("expo-modules-core", `kotlin/activityresult/${name}`);
  expect(registry("AppContextActivityResultRegistry")).toMatch(
    /ON_DESTROY -> \{\s+unregister\(key\)/,
  );
  expect(registry("ActivityResultsManager")).toMatch(/nextLocalRequestCode\.getAndIncrement\(\)/);
});

test("localFile.js: the camera writes into the cache's ImagePicker folder", () => {
  const picker = (name) => ofExpo("expo-image-picker", `imagepicker/${name}`);
  expect(picker("ImagePickerConstants")).toMatch(/CACHE_DIR_NAME = "ImagePicker"/);
  expect(picker("ImagePickerModule")).toMatch(/tempFile = createOutputFile\(cacheDirectory,/);
});

test("localFile.js: a copy trusts the length of its source", () => {
  expect(ofExpo("expo-file-system", "filesystem/fsops/Utilities")).toMatch(
    /copyChannelContents\(inCh\.size\(\)\)/,
  );
});

test("noticePermission.js: Android calls notifications denied while they are not enabled", () => {
  expect(
    ofExpo("expo-notifications", "notifications/permissions/NotificationPermissionsModule"),
  ).toMatch(/!areEnabled -> PermissionsStatus\.DENIED/);
});
