import { useEffect, useState } from "react";
import { useOnline } from "../../hooks/useOnline";
import { useUpload, useUploadKey } from "../../hooks/useUploads";
import { usePicking } from "../../hooks/usePicking";
import { openSettings } from "../../services/device";
import {
  cancelUpload,
  receiveUploads,
  retryUpload,
  startUpload,
} from "../../services/files/uploads";
import { Banner, FieldFrame } from "../ui";
import { AttachedCard, EmptyCard, UploadCard } from "./AttachCards";
import { PictureEditor } from "./PictureEditor";
import { SourceSheet } from "./SourceSheet";

const BACK_ONLINE = "You're back online. Tap Retry to upload this.";

/**
 * Picks, crops, compresses and uploads one file. `value` is `{url, kind, bytes?}` or null, and
 * changes only when an upload has finished, which may be after the field has left the screen.
 * `name` must be the same after a restart. `purpose` is "document", which may be a PDF, "photo"
 * (of a face) or "picture".
 */
export const AttachField = (props) => {
  const { name, label, hint, optional, purpose = "document", value, error, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  const key = useUploadKey(name);
  const upload = useUpload(name);
  const isOnline = useOnline();
  const send = (file) => startUpload(key, file);
  const picking = usePicking({ field: key, purpose, onPdf: send });

  useEffect(() => receiveUploads(key, onChange), [key, onChange]);

  const choose = () => {
    picking.clearProblem();
    setChoosing(true);
  };
  const card = { label, purpose, opening: picking.opening, onChoose: choose };
  const uploadProblem = upload?.wasOffline && isOnline ? BACK_ONLINE : upload?.problem;
  const shownError = picking.problem ?? (upload ? uploadProblem : error);

  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={shownError}>
      {upload && (
        <UploadCard
          {...card}
          upload={upload}
          onRetry={() => retryUpload(key)}
          onCancel={() => cancelUpload(key)}
        />
      )}
      {!upload && value && <AttachedCard {...card} file={value} onRemove={() => onChange(null)} />}
      {!upload && !value && <EmptyCard {...card} invalid={Boolean(shownError)} />}

      {picking.cameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off"
          title="The camera is off for this app"
          message="Allow it in Settings to take a photo. You can still choose a photo or a file."
          action={{ title: "Open Settings", onPress: openSettings }}
        />
      )}

      <SourceSheet
        open={choosing}
        title={label}
        purpose={purpose}
        onClose={() => setChoosing(false)}
        onPick={(source) => {
          setChoosing(false);
          picking.pick(source);
        }}
      />
      {picking.picture && (
        <PictureEditor
          picture={picking.picture}
          label={label}
          purpose={purpose}
          retaking={picking.opening}
          onRetake={() => picking.pick(picking.picture.from)}
          onClose={picking.closePicture}
          onDone={(file) => {
            picking.closePicture();
            send(file);
          }}
        />
      )}
    </FieldFrame>
  );
};
