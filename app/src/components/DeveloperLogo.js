import { Image } from "react-native";

/** The `logo` of /config, at a `height`. The name is always written beside it. */
export const DeveloperLogo = ({ logo, height }) => (
  <Image
    aria-hidden
    source={{ uri: logo.uri }}
    resizeMode="contain"
    style={{ height, width: (height * logo.width) / logo.height, maxWidth: "100%" }}
  />
);
