// The three faces of an AttachField: empty, uploading or failed, and attached.
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { formatBytes } from "#rules/files";
import { colors } from "../../constants/theme";
import { Avatar, Button, Icon, IconButton, ProgressBar, Text } from "../ui";
import { ProtectedImage } from "../viewer/ProtectedImage";

const CARD = "gap-3 rounded-xl border p-3";
const INVITATIONS = {
  document: { icon: "upload", title: "Add a photo or PDF" },
  photo: { icon: "camera", title: "Add a photo" },
  picture: { icon: "image", title: "Add a picture" },
};

const describe = ({ kind, bytes }) =>
  [{ pdf: "PDF", image: "Photo" }[kind] ?? "File", bytes && formatBytes(bytes)]
    .filter(Boolean)
    .join(" · ");

const Thumbnail = ({ kind, children }) => (
  <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-lg bg-brand-tint">
    <Icon name={kind === "image" ? "image" : "file-text"} size={24} tone="success" />
    {kind === "image" && children}
  </View>
);

export const EmptyCard = ({ label, purpose, opening, invalid, onChoose }) => {
  const { icon, title } = INVITATIONS[purpose];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${title}`}
      aria-busy={opening}
      disabled={opening}
      onPress={() => onChoose()}
      className="items-center gap-2 rounded-xl border border-dashed px-4 py-5 active:opacity-70"
      style={{ borderColor: invalid ? colors.danger.DEFAULT : colors.faint }}
    >
      {opening ? (
        <ActivityIndicator aria-hidden color={colors.brand.DEFAULT} style={{ height: 44 }} />
      ) : (
        <Avatar icon={icon} />
      )}
      <Text variant="strong" tone="brand" className="text-center">
        {opening ? "Opening…" : title}
      </Text>
    </Pressable>
  );
};

export const statusOfUpload = ({ problem, isSlow, progress }) => {
  if (problem) return "Not uploaded";
  if (isSlow) return "Slow or stalled";
  // All of it sent is not yet all of it accepted.
  return progress < 1 ? `Uploading… ${Math.floor(progress * 100)}%` : "Finishing…";
};

export const UploadCard = ({ label, upload, opening, onChoose, onRetry, onCancel }) => {
  const { file, progress, problem, isSlow, isLost, canRetry } = upload;
  return (
    <View className={`${CARD} ${problem ? "border-danger" : "border-outline"}`}>
      <View className="flex-row items-center gap-3">
        <Thumbnail kind={file.kind}>
          {!isLost && (
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Thumbnail>
        <View className="flex-1 gap-0.5">
          <Text variant="row">{describe(file)}</Text>
          <Text variant="small" tone={problem ? "danger" : "muted"}>
            {statusOfUpload(upload)}
          </Text>
        </View>
        <IconButton
          plain
          icon="x"
          tone="neutral"
          label={`Cancel upload of ${label}`}
          onPress={onCancel}
        />
      </View>
      {!problem && <ProgressBar value={progress} label={`Uploading ${label}`} />}
      {isSlow && (
        <Text variant="small" tone="muted" role="alert">
          Still trying. Wait, or tap Retry to send it from the start.
        </Text>
      )}
      {(problem || isSlow) && (
        <View className="flex-row flex-wrap gap-2">
          {canRetry && (
            <Button
              small
              variant="soft"
              icon="refresh-cw"
              title="Retry"
              className="grow"
              onPress={onRetry}
            />
          )}
          <Button
            small
            variant="secondary"
            title="Choose another"
            className="grow"
            loading={opening}
            onPress={onChoose}
          />
        </View>
      )}
    </View>
  );
};

export const AttachedCard = ({ label, file, opening, onChoose, onRemove }) => {
  const navigation = useNavigation();
  return (
    <View className={`${CARD} border-outline`}>
      <View className="flex-row items-center gap-3">
        <Thumbnail kind={file.kind}>
          <ProtectedImage url={file.url} />
        </Thumbnail>
        <View className="flex-1 gap-0.5">
          <Text variant="row">{describe(file)}</Text>
          <View aria-live="polite" className="flex-row items-center gap-1.5">
            <Icon name="check-circle" size={14} tone="success" />
            <Text variant="small" tone="success">
              Uploaded
            </Text>
          </View>
        </View>
        <IconButton
          plain
          icon="trash-2"
          tone="neutral"
          label={`Remove ${label}`}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="soft"
          icon="eye"
          title="View"
          label={`View ${label}`}
          className="grow"
          onPress={() => navigation.navigate("Viewer", { url: file.url, title: label })}
        />
        <Button
          small
          variant="secondary"
          title="Replace"
          label={`Replace ${label}`}
          className="grow"
          loading={opening}
          onPress={onChoose}
        />
      </View>
    </View>
  );
};
