import BlocksScreen from "../../screens/projects/BlocksScreen";
import OfferDetailScreen from "../../screens/projects/OfferDetailScreen";
import OffersScreen from "../../screens/projects/OffersScreen";
import ProjectDetailScreen from "../../screens/projects/ProjectDetailScreen";
import ProjectsScreen from "../../screens/projects/ProjectsScreen";
import PublishedItemScreen from "../../screens/projects/PublishedItemScreen";
import CollateralFormScreen from "../../screens/publish/CollateralFormScreen";
import OfferFormScreen from "../../screens/publish/OfferFormScreen";
import ProjectFormScreen from "../../screens/publish/ProjectFormScreen";
import { PublishSection } from "../../components/publish/PublishSection";
import UnitFormScreen from "../../screens/publish/UnitFormScreen";
import UnitImportScreen from "../../screens/publish/UnitImportScreen";
import UpdateFormScreen from "../../screens/publish/UpdateFormScreen";

const openTo = (needs, screens) => screens.map((screen) => ({ needs, ...screen }));

export default {
  tabs: [{ name: "Projects", component: ProjectsScreen }],
  screens: [
    {
      name: "PublishedItem",
      path: "published/:kind/:itemId",
      component: PublishedItemScreen,
      needs: "work",
    },
    ...openTo("work", [
      { name: "ProjectDetail", path: "projects/:projectId", component: ProjectDetailScreen },
      { name: "Blocks", path: "blocks", component: BlocksScreen, needs: "seeBlocks" },
      { name: "Offers", path: "offers", component: OffersScreen },
      { name: "OfferDetail", path: "offers/:offerId", component: OfferDetailScreen },
    ]),
    ...openTo("publish", [
      { name: "ProjectForm", path: "publish/project", component: ProjectFormScreen },
      { name: "UnitForm", path: "publish/unit", component: UnitFormScreen },
      { name: "UnitImport", path: "publish/units", component: UnitImportScreen },
      { name: "OfferForm", path: "publish/offer", component: OfferFormScreen },
      { name: "CollateralForm", path: "publish/collateral", component: CollateralFormScreen },
      { name: "UpdateForm", path: "publish/update", component: UpdateFormScreen },
    ]),
  ],
  reviewSections: [
    { key: "publish", label: "Publish", component: PublishSection, needs: "publish" },
  ],
};
