// An import's `kind` has its route, the records that it `changes`, and its words. An `upload` is
// `{file, fields}`.
import { countOf } from "#rules/text";
import { MINUTE } from "#rules/time";
import { api } from "../../services/api";
import { useAction } from "../useAction";
import { useResource } from "../useResource";

export const UNIT_IMPORT = {
  path: ({ projectId }) => `/projects/${projectId}/units/import`,
  changes: ["units"],
  one: "unit",
  done: "added",
  isAllOrNothing: true,
};
export const LEAD_IMPORT = {
  path: () => "/leads/import",
  changes: ["leads"],
  one: "lead",
  done: "added",
};
export const FIRM_IMPORT = {
  path: () => "/invitations/import",
  changes: ["invitations"],
  one: "firm",
  done: "invited",
};

const bodyOf = ({ file, fields }) => ({ ...file.content, ...fields });

/** What importing would do, asked once for each file and choice. A null upload waits. */
export const useImportPreview = (kind, upload) =>
  useResource(
    upload && "/import-preview",
    { fileId: upload?.file.id, ...upload?.fields },
    {
      queryFn: async ({ signal }) => {
        const body = { ...bodyOf(upload), dryRun: true };
        return (await api.post(kind.path(upload.fields), body, { signal, timeout: MINUTE })).data;
      },
      persist: false,
      staleTime: Infinity,
      refetchInterval: false,
    },
  );

export const useImport = (kind) =>
  useAction(({ fields }) => kind.path(fields), {
    body: bodyOf,
    changes: kind.changes,
    what: `Importing the ${kind.one}s`,
    success: ({ imported }) => `${countOf(imported, kind.one)} ${kind.done}`,
  });
