import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";
import { Icon, Text } from "../ui";

export const FileLink = ({ url, title, text = "View", className = "-my-2.5 pl-3" }) => {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`View ${title}`}
      onPress={() => navigation.navigate("Viewer", { url, title })}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60 ${className}`}
    >
      <Icon name="eye" size={16} tone="success" />
      <Text variant="row" tone="brand" className="shrink">
        {text}
      </Text>
    </Pressable>
  );
};

/** Files that are `{name, url}`, each opened by its name. */
export const FileLinks = ({ files }) =>
  files.map(({ name, url }, index) => (
    <FileLink key={index} url={url} title={name} text={name} className="self-start" />
  ));
