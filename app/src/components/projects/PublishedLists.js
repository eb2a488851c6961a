import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { COLLATERAL_KIND_LABELS } from "#rules/publishing";
import { formatDate, indiaDate } from "#rules/time";
import { useMe } from "../../hooks";
import { openLink, shareText } from "../../services/device";
import { Avatar, Card, IconButton, PagedList, Row, Text } from "../ui";
import { TakeDownSheet } from "./TakeDownSheet";

const KIND_ICONS = { pdf: "file-text", image: "image", video: "play-circle" };
const publishedOn = ({ publishedAt }) => formatDate(indiaDate(publishedAt));

/** A list whose `Item` gets, as its child, the button with which staff take it down. */
const PublishedList = ({ kind, Item, ...list }) => {
  const mayPublish = useMe().may("publish");
  const [doomed, setDoomed] = useState(null);
  const renderItem = (record) => (
    <Item record={record}>
      {mayPublish && (
        <IconButton
          plain
          icon="trash-2"
          tone="danger"
          label={`Take down ${record.title}`}
          onPress={() => setDoomed(record)}
        />
      )}
    </Item>
  );
  return (
    <>
      <PagedList {...list} renderItem={renderItem} />
      <TakeDownSheet kind={kind} record={doomed} onClose={() => setDoomed(null)} />
    </>
  );
};

export const viewerParamsOf = ({ url, title, projectName }) => ({
  url,
  title: `${title}, ${projectName}`,
});

export const Collateral = ({ record, children }) => {
  const { navigate } = useNavigation();
  const { kind, url, title } = record;
  const viewed = viewerParamsOf(record);
  const isVideo = kind === "video";
  return (
    <View className="flex-row items-center border-b border-line">
      <View className="flex-1">
        <Row
          divider={false}
          chevron={!isVideo && !children}
          left={<Avatar icon={KIND_ICONS[kind]} tone="success" />}
          title={title}
          subtitle={`${COLLATERAL_KIND_LABELS[kind]} · ${publishedOn(record)}`}
          onPress={() => (isVideo ? openLink(url) : navigate("Viewer", viewed))}
        />
      </View>
      {isVideo && (
        <IconButton
          plain
          icon="share-2"
          label={`Share ${title}`}
          onPress={() => shareText(`${viewed.title}\n${url}`)}
        />
      )}
      {children}
    </View>
  );
};

export const Update = ({ record, children }) => (
  <Card className="flex-row items-start gap-2">
    <View className="flex-1 gap-1">
      <Text variant="caption" tone="muted">
        {publishedOn(record)}
      </Text>
      <Text variant="strong">{record.title}</Text>
      <Text selectable>{record.body}</Text>
    </View>
    {children}
  </Card>
);

export const CollateralList = ({ query }) => (
  <PublishedList
    kind="collaterals"
    query={query}
    Item={Collateral}
    empty={{
      icon: "file-text",
      title: "No collaterals yet",
      message: "Brochures, price sheets, floor plans and videos show here once published.",
    }}
  />
);

export const UpdateList = ({ query }) => (
  <PublishedList
    cards
    kind="project-updates"
    query={query}
    Item={Update}
    empty={{
      icon: "radio",
      title: "No updates yet",
      message: "News from the site shows here once published.",
    }}
  />
);
