import { labelsOf } from "#rules/partners/form";
import { PARTS, separableParts } from "#rules/partners/submissions";
import { Checklist } from "./Checklist";

/** A tick for each part of a submission that can be taken by itself, if it has such parts. */
export const PartChoices = ({ submission, ...checklist }) => {
  const options = separableParts(submission).map((part) => ({
    value: part,
    label: PARTS[part].label,
    description: labelsOf(
      PARTS[part].fields.filter((one) => submission.changedFields.includes(one)),
    ),
  }));
  return options.length > 0 && <Checklist options={options} {...checklist} />;
};
