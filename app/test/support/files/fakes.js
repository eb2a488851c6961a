// The native modules behind attaching and viewing files.
jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-image-manipulator", () => require("./imageManipulator"));

jest.mock("expo-image-picker", () => require("./pickers").imagePicker);
jest.mock("expo-document-picker", () => require("./pickers").documentPicker);

jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async (uri, { mimeType } = {}) => {
    if (!uri.startsWith("file://") || !mimeType)
      throw new Error("Only typed local files are shared.");
  }),
}));

jest.mock("react-native-webview", () => ({ WebView: require("./WebView").WebView }));

// Metro generates the viewer's pages and ships them as assets. The journeys run the real ones.
jest.mock("../../../src/components/viewer/viewerPages", () => ({ viewerPageFor: (kind) => kind }));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (name) => ({
      downloadAsync: async () => ({
        localUri: require("./fileSystem").writeToCache("page.html", `<title>${name}</title>`),
      }),
    }),
  },
}));

afterAll(() => require("./fileSystem").emptyCache());
