import { FormControl } from "../ui";
import { AttachField } from "./AttachField";

const Picture = ({ value: url, onChange, ...props }) => (
  <AttachField
    optional
    purpose="picture"
    value={url ? { url, kind: "image" } : null}
    onChange={(file) => onChange(file?.url ?? "")}
    {...props}
  />
);

/** A form's field that holds the address of a cropped picture, such as a logo. */
export const PictureField = (props) => <FormControl as={Picture} {...props} />;
