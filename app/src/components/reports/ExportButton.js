import { useEffect, useState } from "react";
import { EXPORTS } from "#rules/exports";
import { takeOut } from "../../services/files/exports";
import { SHARE_ACTION } from "../../services/files/share";
import { messageOf } from "../../services/messageOf";
import { toast } from "../../services/toast";
import { Button } from "../ui";

/** Downloads one of the rules' EXPORTS, or on a phone shares it. Leaving the screen stops it. */
export const ExportButton = ({ name, filters, ...button }) => {
  const [transfer, setTransfer] = useState(null);
  useEffect(() => () => transfer?.abort(), [transfer]);

  const start = async () => {
    const controller = new AbortController();
    setTransfer(controller);
    try {
      await takeOut(name, filters, controller.signal);
    } catch (error) {
      if (error.code !== "cancelled") toast.error(messageOf(error));
    } finally {
      setTransfer(null);
    }
  };

  return (
    <Button
      small
      variant="secondary"
      icon={SHARE_ACTION.icon}
      title="CSV"
      label={`${SHARE_ACTION.label} ${EXPORTS[name].title} as CSV`}
      loading={Boolean(transfer)}
      onPress={start}
      {...button}
    />
  );
};
