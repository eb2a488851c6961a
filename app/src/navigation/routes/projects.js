import { BlocksScreen } from "../../screens/projects/BlocksScreen";
import { OfferDetailScreen } from "../../screens/projects/OfferDetailScreen";
import { OffersScreen } from "../../screens/projects/OffersScreen";
import { ProjectDetailScreen } from "../../screens/projects/ProjectDetailScreen";
import { ProjectsScreen } from "../../screens/projects/ProjectsScreen";
import { PublishedItemScreen } from "../../screens/projects/PublishedItemScreen";
import { CollateralFormScreen } from "../../screens/publish/CollateralFormScreen";
import { OfferFormScreen } from "../../screens/publish/OfferFormScreen";
import { ProjectFormScreen } from "../../screens/publish/ProjectFormScreen";
import { PublishSection } from "../../components/publish/PublishSection";
import { UnitFormScreen } from "../../screens/publish/UnitFormScreen";
import { UnitImportScreen } from "../../screens/publish/UnitImportScreen";
import { UpdateFormScreen } from "../../screens/publish/UpdateFormScreen";

const openTo = (needs, screens) => screens.map((screen) => ({ needs, ...screen }));

export default {
  tabs: [{ name: "Projects", getComponent: () => ProjectsScreen }],
  screens: [
    {
      name: "PublishedItem",
      path: "published/:kind/:itemId",
      getComponent: () => PublishedItemScreen,
      needs: "work",
    },
    ...openTo("work", [
      {
        name: "ProjectDetail",
        path: "projects/:projectId",
        getComponent: () => ProjectDetailScreen,
      },
      { name: "Blocks", path: "blocks", getComponent: () => BlocksScreen, needs: "seeBlocks" },
      { name: "Offers", path: "offers", getComponent: () => OffersScreen },
      { name: "OfferDetail", path: "offers/:offerId", getComponent: () => OfferDetailScreen },
    ]),
    ...openTo("publish", [
      { name: "ProjectForm", path: "publish/project", getComponent: () => ProjectFormScreen },
      { name: "UnitForm", path: "publish/unit", getComponent: () => UnitFormScreen },
      { name: "UnitImport", path: "publish/units", getComponent: () => UnitImportScreen },
      { name: "OfferForm", path: "publish/offer", getComponent: () => OfferFormScreen },
      {
        name: "CollateralForm",
        path: "publish/collateral",
        getComponent: () => CollateralFormScreen,
      },
      { name: "UpdateForm", path: "publish/update", getComponent: () => UpdateFormScreen },
    ]),
  ],
  reviewSections: [
    { key: "publish", label: "Publish", getComponent: () => PublishSection, needs: "publish" },
  ],
};
