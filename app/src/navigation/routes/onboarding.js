import { AwaitingApprovalScreen } from "../../screens/onboarding/AwaitingApprovalScreen";
import { FirmDetailsScreen } from "../../screens/onboarding/FirmDetailsScreen";
import { FirmList } from "../../components/onboarding/FirmList";
import { FirmReviewScreen } from "../../screens/onboarding/FirmReviewScreen";
import { OnboardingQueue } from "../../components/onboarding/OnboardingQueue";
import { FirmSummaryScreen } from "../../screens/onboarding/FirmSummaryScreen";
import { OnboardingScreen } from "../../screens/onboarding/OnboardingScreen";
import { RenewScreen } from "../../screens/onboarding/RenewScreen";

const hasFirm = ({ partner }) => Boolean(partner);

export default {
  screens: [
    {
      name: "Onboarding",
      path: "onboarding",
      getComponent: () => OnboardingScreen,
      needs: "awaitApproval",
      when: (me) => !hasFirm(me),
    },
    {
      name: "AwaitingApproval",
      path: "awaiting-approval",
      getComponent: () => AwaitingApprovalScreen,
      needs: "awaitApproval",
      when: hasFirm,
    },
    { name: "Renew", path: "renew", getComponent: () => RenewScreen, needs: "renewRegistration" },
    { name: "FirmDetails", path: "firm", getComponent: () => FirmDetailsScreen, needs: "sell" },
    {
      name: "EditFirm",
      path: "firm/edit",
      getComponent: () => OnboardingScreen,
      needs: "submitFirm",
      when: hasFirm,
    },
    {
      name: "FirmReview",
      path: "firms/:partnerId",
      getComponent: () => FirmReviewScreen,
      needs: "seeWholeAccounts",
    },
    {
      name: "FirmReview",
      path: "firms/:partnerId",
      getComponent: () => FirmSummaryScreen,
      needs: "browseFirms",
      when: (me) => !me.may("seeWholeAccounts"),
    },
  ],
  reviewSections: [
    {
      key: "onboardings",
      label: "Onboardings",
      getComponent: () => OnboardingQueue,
      needs: "reviewFirms",
    },
    { key: "firms", label: "Firms", getComponent: () => FirmList, needs: "browseFirms" },
  ],
};
