import { DeveloperScreen } from "../../screens/admin/DeveloperScreen";
import { StaffMemberScreen } from "../../screens/admin/StaffMemberScreen";
import { StaffScreen } from "../../screens/admin/StaffScreen";

export default {
  screens: [
    { name: "Staff", path: "staff", getComponent: () => StaffScreen, needs: "administer" },
    {
      name: "StaffMember",
      path: "staff/member",
      getComponent: () => StaffMemberScreen,
      needs: "administer",
    },
    {
      name: "Developer",
      path: "developer",
      getComponent: () => DeveloperScreen,
      needs: "administer",
    },
  ],
};
