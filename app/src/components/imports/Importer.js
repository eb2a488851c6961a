import { useState } from "react";
import { MAX_IMPORT_ROWS } from "#rules/imports";
import { countOf } from "#rules/text";
import { IMPORTS, useImport, useImportPreview } from "../../hooks/api/imports";
import { pickSheet } from "../../services/files/sheets";
import { Banner, Button, Chips, FieldFrame, Screen, SkeletonList } from "../ui";
import { Preview } from "./Preview";
import { SkippedRows } from "./SkippedRows";

const LIMIT = `Excel (.xlsx) or CSV, with up to ${MAX_IMPORT_ROWS.toLocaleString("en-IN")} rows.`;

const SheetChoice = ({ sheets, sheet, onChange }) => (
  <FieldFrame label="Sheet" hint="Import one now, and the others after it.">
    <Chips
      wrap
      label="Sheet"
      options={sheets.map((name) => ({ value: name, label: name }))}
      value={sheet}
      onChange={onChange}
    />
  </FieldFrame>
);

const Checking = ({ kind, query }) => {
  const { data, error, isFetching, refetch } = query;
  if (isFetching) return <SkeletonList count={3} />;
  if (!error) return data ? <Preview kind={kind} outcome={data} /> : null;
  if (error.code === "which_sheet") return null;
  const retry = error.status === 422 ? undefined : { title: "Try again", onPress: refetch };
  return <Banner tone="danger" message={error.message} action={retry} />;
};

/** After an import that skipped rows, which someone will want to mend. */
const Outcome = ({ title, kind, outcome: { imported, skipped }, onDone }) => (
  <Screen title={title} footer={<Button title="Done" onPress={onDone} />}>
    <Banner
      tone="success"
      title={`${countOf(imported, kind.one)} ${kind.done}`}
      message="Mend the rows below, and import the same file again. Nothing is added twice."
    />
    <SkippedRows title={`${countOf(skipped.length, "row")} skipped`} rows={skipped} />
  </Screen>
);

/**
 * The whole screen of an import: choose a file, see what it would do, and import it. `children`
 * choose the `fields` that go with the file, and while one is `missing` that says what to do.
 */
export const Importer = ({ many, guide, fields, missing, onDone, children }) => {
  const [kind, title] = [IMPORTS[many], `Import ${many}`];
  const [file, setFile] = useState(null);
  const [{ sheets, sheet }, setSheets] = useState({});
  const [outcome, setOutcome] = useState(null);
  const upload = file?.content && !missing ? { file, fields: { ...fields, sheet } } : null;
  const preview = useImportPreview(many, upload);
  const send = useImport(many);

  const offered = preview.error?.details?.sheets;
  if (offered && !sheets) setSheets({ sheets: offered });

  const choose = async () => {
    const picked = await pickSheet();
    if (!picked) return;
    setFile(picked);
    setSheets({});
  };
  const finish = (reply) => (reply.skipped?.length > 0 ? setOutcome(reply) : onDone());

  if (outcome) return <Outcome {...{ title, kind, outcome, onDone }} />;
  const count = preview.isFetching ? 0 : preview.data?.imported;
  return (
    <Screen
      title={title}
      footer={
        <Button
          title={count ? `Import ${countOf(count, kind.one)}` : title}
          disabled={!count}
          loading={send.pending}
          onPress={() => send.fire(upload, finish)}
        />
      }
    >
      {children}
      <FieldFrame label="File" error={file?.problem} hint={file ? "Tap to choose another." : LIMIT}>
        <Button
          variant="secondary"
          icon="file-text"
          title={file?.name ?? "Choose a file"}
          disabled={send.pending}
          onPress={choose}
        />
      </FieldFrame>
      {sheets && (
        <SheetChoice
          {...{ sheets, sheet }}
          onChange={(name) => setSheets({ sheets, sheet: name })}
        />
      )}
      {file?.content && missing && <Banner tone="warning" message={missing} />}
      {upload ? (
        <Checking kind={kind} query={preview} />
      ) : (
        <Banner tone="neutral" title={`One ${kind.one} to a row`} message={guide} />
      )}
    </Screen>
  );
};
