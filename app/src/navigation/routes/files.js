import { EVERYONE } from "../../constants/standings";
import ViewerScreen from "../../screens/files/ViewerScreen";

export default {
  screens: [{ name: "Viewer", path: "viewer", component: ViewerScreen, standings: EVERYONE }],
};
