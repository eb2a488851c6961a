import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useDocument } from "../../hooks/useDocument";

/**
 * An uploaded picture, which needs the token. It covers its parent once it has loaded, so what
 * lies beneath (an Avatar's initials, an icon) stands in for it until then, and offline.
 */
export const ProtectedImage = ({ url, label = "", style = StyleSheet.absoluteFill, ...props }) => {
  const { data: file } = useDocument(url);
  if (file?.kind !== "image") return null;
  // The document cache holds the only copy on disk, and signing out clears it.
  return (
    <Image
      source={{ uri: file.uri }}
      accessibilityLabel={label}
      // In a recycled row, the last person's picture would stay until this one had loaded.
      recyclingKey={url}
      cachePolicy="memory"
      style={style}
      {...props}
    />
  );
};
