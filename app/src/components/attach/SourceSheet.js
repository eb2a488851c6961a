import { View } from "react-native";
import { FILE_LIMITS, formatBytes } from "#rules/files";
import { Sheet } from "../../modals";
import { Avatar, Row } from "../ui";

const SOURCES = [
  {
    source: "camera",
    icon: "camera",
    title: "Take a photo",
    advice: { document: "Lay the page flat, in good light" },
  },
  { source: "library", icon: "image", title: "Choose from library", advice: {} },
  {
    source: "file",
    icon: "folder",
    title: "Choose a file",
    advice: { document: `A PDF of up to ${formatBytes(FILE_LIMITS.pdfBytes)}, or a picture` },
  },
];

export const SourceSheet = ({ purpose, onPick, ...sheet }) => (
  <Sheet {...sheet}>
    <View>
      {SOURCES.map(({ source, icon, title, advice }, index) => (
        <Row
          key={source}
          left={<Avatar icon={icon} />}
          title={title}
          subtitle={advice[purpose]}
          divider={index < SOURCES.length - 1}
          onPress={() => onPick(source)}
        />
      ))}
    </View>
  </Sheet>
);
