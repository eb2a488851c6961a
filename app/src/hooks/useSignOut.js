import { useMutation } from "@tanstack/react-query";
import { signOut } from "../redux/effects/session";

/** `{signOut, pending}`. It asks nothing first. */
export const useSignOut = () => {
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  return { signOut: () => mutate(), pending: isPending };
};
