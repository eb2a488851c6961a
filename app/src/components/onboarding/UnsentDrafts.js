import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { labelsOf } from "#rules/partners/form";
import { useMe } from "../../hooks";
import { hasInput, selectDraftsOf } from "../../redux/slices/drafts";
import { Banner } from "../ui";

const TITLES = {
  resubmit: "Your edits are not sent yet",
  renew: "Your renewal is not sent yet",
  change: "Your change of details is not sent yet",
};

/** What the owner began in the firm's form and left, with the way back to it. */
export const UnsentDrafts = () => {
  const navigation = useNavigation();
  const { member } = useMe();
  const drafts = useSelector((state) => selectDraftsOf(state, member.id));

  return Object.keys(TITLES)
    .filter((purpose) => hasInput(drafts[purpose]))
    .map((purpose) => {
      const { values, unsent } = drafts[purpose];
      return (
        <Banner
          key={purpose}
          tone="neutral"
          icon="edit-3"
          title={TITLES[purpose]}
          message={`You were editing: ${labelsOf(Object.keys({ ...values, ...unsent }))}.`}
          action={{
            title: "Finish or discard",
            onPress: () => navigation.navigate("EditFirm", { purpose }),
          }}
        />
      );
    });
};
