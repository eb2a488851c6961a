import { View } from "react-native";
import { Inventory } from "../../components/projects/Inventory";
import { ProjectOverview } from "../../components/projects/ProjectOverview";
import { CollateralList, UpdateList } from "../../components/projects/PublishedLists";
import { SectionSwitch } from "../../components/SectionSwitch";
import { Button, IconButton, QueryState, Screen } from "../../components/ui";
import { useMe } from "../../hooks";
import { useProjectScreen } from "../../hooks/useProjectScreen";
import { refreshScreens } from "../../services/queryCache";

const SECTIONS = [
  { value: "overview", label: "Overview" },
  { value: "units", label: "Units" },
  { value: "collaterals", label: "Collaterals" },
  { value: "updates", label: "Updates" },
];

// By section, the title and screen of each button at the foot. The last is the main one.
const STAFF_BUTTONS = {
  overview: [["Publish an offer", "OfferForm"]],
  units: [
    ["Add a unit", "UnitForm"],
    ["Import CSV", "UnitImport"],
  ],
  collaterals: [["Publish a collateral", "CollateralForm"]],
  updates: [["Publish an update", "UpdateForm"]],
};

const Buttons = ({ buttons }) => (
  <View className="flex-row gap-2.5">
    {buttons.map((button, index) => (
      <Button
        key={button.title}
        className="shrink grow"
        variant={index === buttons.length - 1 ? "primary" : "secondary"}
        {...button}
      />
    ))}
  </View>
);

export const ProjectDetailScreen = ({ navigation, route }) => {
  const { projectId, leadId, section: asked } = route.params;
  const section = SECTIONS.some(({ value }) => value === asked) ? asked : "overview";
  const me = useMe();
  const { project, inventory, blocks, lead, offers, collaterals, updates } = useProjectScreen({
    projectId,
    leadId,
  });
  const show = (next) => navigation.setParams({ section: next });
  const open = (screen, more) => () => navigation.navigate(screen, { projectId, ...more });

  const buttons = me.may("publish")
    ? STAFF_BUTTONS[section].map(([title, screen]) => ({ title, onPress: open(screen) }))
    : me.may("sell") &&
      section === "overview" && [
        { title: "Schedule visit", onPress: open("VisitForm", leadId && { leadId }) },
        { title: "Block unit", onPress: () => show("units") },
      ];

  return (
    <Screen
      title={project.data?.name ?? "Project"}
      subtitle={lead.data ? `Choose a unit for ${lead.data.name}` : project.data?.city}
      right={
        me.may("publish") &&
        project.data && (
          <IconButton icon="edit-2" label="Edit project" onPress={open("ProjectForm")} />
        )
      }
      toolbar={<SectionSwitch label="Project" options={SECTIONS} value={section} onChange={show} />}
      footer={project.data && buttons && <Buttons buttons={buttons} />}
      scroll={section === "overview"}
      onRefresh={refreshScreens}
    >
      {section === "overview" && (
        <QueryState query={project}>
          {(data) => <ProjectOverview project={data} offers={offers.items} />}
        </QueryState>
      )}
      {section === "units" && (
        <Inventory
          query={inventory}
          blocks={blocks}
          lead={leadId && { id: leadId, name: lead.data?.name }}
        />
      )}
      {section === "collaterals" && <CollateralList query={collaterals} />}
      {section === "updates" && <UpdateList query={updates} />}
    </Screen>
  );
};
