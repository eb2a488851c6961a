import { View } from "react-native";
import { useDocument } from "../../hooks/useDocument";
import { ErrorState, ProgressBar, Text } from "../ui";
import { FileView } from "./FileView";

/** `query` is from useDocument. */
export const DocumentView = ({ query, title }) => {
  const { data: file, error, refetch, isFetching, progress } = query;
  if (file) return <FileView file={file} label={title} />;
  return (
    <View className="flex-1 items-center justify-center bg-fill">
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <View className="w-48 gap-3">
          <Text tone="muted" className="text-center">
            Downloading…
          </Text>
          <ProgressBar value={progress} label={`Downloading ${title}`} />
        </View>
      )}
    </View>
  );
};

/** Shows an upload. It fills its parent, which must have a height. */
export const DocumentViewer = ({ url, title = "Document" }) => (
  <DocumentView query={useDocument(url)} title={title} />
);
