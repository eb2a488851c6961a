import { useState } from "react";
import { messageOf } from "../services/messageOf";
import { printPage } from "../services/print";
import { toast } from "../services/toast";
import { Button } from "./ui";

/** Prints what `getPage` gives or promises, in the form that utils/printedPage describes. */
export const PrintButton = ({ getPage, ...button }) => {
  const [loading, setLoading] = useState(false);

  const print = async () => {
    setLoading(true);
    try {
      await printPage(await getPage());
    } catch (error) {
      toast.error(messageOf(error));
    } finally {
      setLoading(false);
    }
  };

  return (
    <Button
      variant="secondary"
      icon="printer"
      title="Print"
      loading={loading}
      onPress={print}
      {...button}
    />
  );
};
