import { useSelector } from "react-redux";
import { countOf } from "#rules/text";
import { selectUnsentCount } from "../../redux/slices/leadQueue";
import { Banner } from "../ui/Banner";

/** Belongs above every Sign out button. */
export const UnsentLeadsWarning = () => {
  const count = useSelector(selectUnsentCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${countOf(count, "lead has", "leads have")} not been sent`}
      message={`${count === 1 ? "It waits" : "They wait"} on this phone until this account can send again. Signing out deletes ${count === 1 ? "it" : "them"} for good.`}
    />
  );
};
