import { OWNER, PARTNERS, STAFF, WAITING } from "../../constants/standings";
import AwaitingApprovalScreen from "../../screens/onboarding/AwaitingApprovalScreen";
import FirmDetailsScreen from "../../screens/onboarding/FirmDetailsScreen";
import FirmList from "../../components/onboarding/FirmList";
import FirmReviewScreen from "../../screens/onboarding/FirmReviewScreen";
import OnboardingQueue from "../../components/onboarding/OnboardingQueue";
import OnboardingScreen from "../../screens/onboarding/OnboardingScreen";
import RenewScreen from "../../screens/onboarding/RenewScreen";

const hasFirm = ({ partner }) => Boolean(partner);

export default {
  screens: [
    {
      name: "Onboarding",
      path: "onboarding",
      component: OnboardingScreen,
      standings: ["applicant"],
      when: (me) => !hasFirm(me),
    },
    {
      name: "AwaitingApproval",
      path: "awaiting-approval",
      component: AwaitingApprovalScreen,
      standings: ["applicant"],
      when: hasFirm,
    },
    { name: "Renew", path: "renew", component: RenewScreen, standings: ["renewing"] },
    { name: "FirmDetails", path: "firm", component: FirmDetailsScreen, standings: PARTNERS },
    {
      name: "EditFirm",
      path: "firm/edit",
      component: OnboardingScreen,
      standings: [...OWNER, ...WAITING],
      when: hasFirm,
    },
    { name: "FirmReview", path: "firms/:partnerId", component: FirmReviewScreen, standings: STAFF },
  ],
  reviewSections: [
    { key: "onboardings", label: "Onboardings", component: OnboardingQueue },
    { key: "firms", label: "Firms", component: FirmList },
  ],
};
