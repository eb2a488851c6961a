import { EVERYONE } from "../../constants/standings";
import { FormReopener } from "../../components/files/FormReopener";
import ViewerScreen from "../../screens/files/ViewerScreen";

export default {
  screens: [{ name: "Viewer", path: "viewer", component: ViewerScreen, standings: EVERYONE }],
  workers: [{ key: "form-reopener", component: FormReopener }],
};
