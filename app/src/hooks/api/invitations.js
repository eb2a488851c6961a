import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { usePagedResource } from "../useResource";

const changes = ["invitations"];

/** `filters` are `{search?, status?}`. Its `firstPage` has the `counts` by status. */
export const useInvitations = (filters) =>
  usePagedResource("/invitations", filters, { shows: ["partners"], keepPrevious: true });

export const useInviteFirm = () =>
  useAction("/invitations", {
    changes,
    what: ({ firmName }) => `Inviting ${firmName}`,
    success: ({ firmName }) => `${firmName} is invited`,
  });

export const useWithdrawInvitation = () =>
  useDecision(({ id }) => `/invitations/${id}/withdraw`, {
    changes,
    what: ({ firmName }) => `Withdrawing the invitation of ${firmName}`,
    success: "Invitation withdrawn",
  });
