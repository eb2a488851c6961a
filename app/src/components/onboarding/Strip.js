import { View } from "react-native";
import { ProtectedImage } from "../viewer/ProtectedImage";

const TALLEST = 64;

/** The strip of a certificate that a value was read from, if the reading has its `place`. */
export const Strip = ({ place, of }) => {
  if (!place) return null;
  const { url, width, height } = place.strip;
  const aspectRatio = width / height;
  return (
    <View
      className="w-full overflow-hidden rounded-lg border border-line bg-fill"
      style={{ aspectRatio, maxWidth: TALLEST * aspectRatio }}
    >
      <ProtectedImage url={url} label={`${of} on the certificate`} />
    </View>
  );
};
