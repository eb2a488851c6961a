import DeveloperScreen from "../../screens/admin/DeveloperScreen";
import StaffMemberScreen from "../../screens/admin/StaffMemberScreen";
import StaffScreen from "../../screens/admin/StaffScreen";

export default {
  screens: [
    { name: "Staff", path: "staff", component: StaffScreen, needs: "administer" },
    {
      name: "StaffMember",
      path: "staff/member",
      component: StaffMemberScreen,
      needs: "administer",
    },
    { name: "Developer", path: "developer", component: DeveloperScreen, needs: "administer" },
  ],
};
