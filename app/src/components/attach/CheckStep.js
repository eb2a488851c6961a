import { View } from "react-native";
import { isTooSmallToRead } from "#rules/compression";
import { formatBytes } from "#rules/files";
import { Banner, Button } from "../ui";
import { FileView } from "../viewer/FileView";
import { EditorLayout } from "./EditorLayout";

const WORDS = {
  document: {
    title: "Can you read it all?",
    tooSmall: "This may be too small to read. Crop less, or take the photo closer to the page.",
  },
  photo: {
    title: "Check your photo",
    tooSmall: "This is very small, and will look blurred. Crop less, or use a larger photo.",
  },
  picture: {
    title: "Check the picture",
    tooSmall: "This is very small, and will look blurred. Crop less, or use a larger one.",
  },
};

export const CheckStep = (props) => {
  const { result, label, purpose, fromCamera, retaking } = props;
  const { onRetake, onCropAgain, onAccept, onClose } = props;
  const { size, bytes } = result;
  const secondary = { small: true, variant: "secondary", className: "grow" };

  return (
    <EditorLayout
      title={WORDS[purpose].title}
      subtitle={`${size.width} × ${size.height} px · ${formatBytes(bytes)}`}
      onClose={onClose}
      controls={
        <>
          {isTooSmallToRead(purpose, size) && (
            <Banner tone="warning" message={WORDS[purpose].tooSmall} />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...secondary}
              title={fromCamera ? "Retake" : "Choose another"}
              loading={retaking}
              onPress={onRetake}
            />
            <Button {...secondary} title="Crop again" onPress={onCropAgain} />
          </View>
          <Button title="Use this photo" onPress={onAccept} />
        </>
      }
    >
      <FileView file={result} label={label} />
    </EditorLayout>
  );
};
