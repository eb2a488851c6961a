import { Button } from "../../../components/ui";
import { callPhone } from "../../../services/device";

export const CallDeskButton = ({ visit }) => (
  <Button icon="phone" title="Call the desk" onPress={() => callPhone(visit.deskPhone)} />
);
