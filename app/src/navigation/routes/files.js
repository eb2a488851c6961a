import { FormReopener } from "../../components/files/FormReopener";
import { ViewerScreen } from "../../screens/files/ViewerScreen";

export default {
  screens: [
    { name: "Viewer", path: "viewer", getComponent: () => ViewerScreen, needs: "useAccount" },
  ],
  workers: [{ key: "form-reopener", component: FormReopener }],
};
