// An import is of `many`: units, leads or firms. Its `upload` is `{file, fields}`.
import { countOf } from "#rules/text";
import { MINUTE } from "#rules/time";
import { api } from "../../services/api";
import { useAction } from "../useAction";
import { useResource } from "../useResource";

export const IMPORTS = {
  units: {
    path: ({ projectId }) => `/projects/${projectId}/units/import`,
    changes: ["units"],
    one: "unit",
    done: "added",
    isAllOrNothing: true,
  },
  leads: {
    path: () => "/leads/import",
    changes: ["leads"],
    one: "lead",
    done: "added",
  },
  firms: {
    path: () => "/invitations/import",
    changes: ["invitations"],
    one: "firm",
    done: "invited",
  },
};

const bodyOf = ({ file, fields }) => ({ ...file.content, ...fields });

/** What importing would do, asked once for each file and choice. A null upload waits. */
export const useImportPreview = (many, upload) =>
  useResource(
    upload && "/import-preview",
    { fileId: upload?.file.id, ...upload?.fields },
    {
      queryFn: async ({ signal }) => {
        const body = { ...bodyOf(upload), dryRun: true };
        const path = IMPORTS[many].path(upload.fields);
        return (await api.post(path, body, { signal, timeout: MINUTE })).data;
      },
      persist: false,
      staleTime: Infinity,
      refetchInterval: false,
    },
  );

export const useImport = (many) => {
  const { path, changes, one, done } = IMPORTS[many];
  return useAction(({ fields }) => path(fields), {
    body: bodyOf,
    changes,
    what: `Importing the ${many}`,
    success: ({ imported }) => `${countOf(imported, one)} ${done}`,
  });
};
