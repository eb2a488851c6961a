import { useMember } from "../../hooks/api/team";
import { PickerField } from "../PickerField";
import { ACTIVE_MEMBERS } from "./memberChoices";

/** Whom an owner adds leads for. Left empty, they are the owner's own. */
export const HolderPicker = (props) => (
  <PickerField
    label="For"
    placeholder="Yourself"
    valueLabel={useMember(props.value).data?.name}
    {...ACTIVE_MEMBERS}
    {...props}
  />
);
