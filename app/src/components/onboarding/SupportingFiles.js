import { FileLinks } from "./FileLink";
import { TitledCard } from "./TitledCard";

/** Without an `action` to add some, no files make no card. */
export const SupportingFiles = ({ files = [], action, children }) =>
  (files.length > 0 || action) && (
    <TitledCard title="Supporting files" action={action}>
      <FileLinks files={files} />
      {children}
    </TitledCard>
  );
