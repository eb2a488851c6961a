import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { LEAD_STATUS_LABELS } from "#rules/leads";
import { useLeadList } from "../../hooks/api/leads";
import { useKeepProjects } from "../../hooks/api/projects";
import { selectQueuedLeads } from "../../redux/slices/leadQueue";
import { Chips, PagedList, SearchBox } from "../ui";
import { AssignBar } from "./AssignBar";
import { LeadRow, QueuedLeadRow } from "./LeadRow";
import { useLeadTable } from "./leadTable";
import { LeadTools } from "./LeadTools";

const FILTERS = [
  { value: null, label: "All" },
  ...Object.entries(LEAD_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

const NO_MATCH = {
  icon: "search",
  title: "No leads match",
  message: "Try another name, number or filter.",
};

const toggled = (ids, id) => (ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id]);

export const LeadList = () => {
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState(null);
  const [picked, setPicked] = useState({});
  const filters = {
    search,
    status,
    memberId: picked.member?.value,
    projectId: picked.project?.value,
  };
  const query = useLeadList(filters);
  // The ids of the leads to assign, or null unless the owner is choosing them.
  const [chosen, setChosen] = useState(null);
  useKeepProjects();

  // Unsent leads head the list whatever the filter, so that none is forgotten.
  const queued = useSelector(selectQueuedLeads);
  const items = useMemo(() => {
    const isListed = ({ leadId }) => leadId && query.items.some(({ id }) => id === leadId);
    return [...queued.filter((entry) => !isListed(entry)).reverse(), ...query.items];
  }, [queued, query.items]);

  // A new lead goes on top, so the list then starts from there again.
  const [added, setAdded] = useState([]);
  const justAdded = queued.find(({ id }) => !added.includes(id));
  if (justAdded) setAdded([...added, justAdded.id]);

  const onPress = useCallback(
    (item) => {
      if (item.lead) navigation.navigate("QueuedLead", { queuedId: item.id });
      else if (chosen) setChosen(toggled(chosen, item.id));
      else navigation.navigate("LeadDetail", { leadId: item.id });
    },
    [navigation, chosen],
  );
  const table = useLeadTable({ chosen, onPress });
  const renderItem = useCallback(
    (item) =>
      item.lead ? (
        <QueuedLeadRow entry={item} onPress={() => onPress(item)} />
      ) : (
        <LeadRow lead={item} checked={chosen?.includes(item.id)} onPress={() => onPress(item)} />
      ),
    [onPress, chosen],
  );

  const firstLead = {
    icon: "user-plus",
    title: "No leads yet",
    message: "A lead is a buyer whom you bring to a project.",
    action: { title: "Add your first lead", onPress: () => navigation.navigate("LeadForm") },
  };

  return (
    <>
      <View className="gap-1 px-5 pt-1">
        <SearchBox
          label="Search leads"
          placeholder="Search by name or phone"
          onSearch={setSearch}
        />
        <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
        {chosen ? (
          <AssignBar leadIds={chosen} onClose={() => setChosen(null)} />
        ) : (
          <LeadTools filters={picked} onFilter={setPicked} onAssign={() => setChosen([])} />
        )}
      </View>
      <PagedList
        key={`${Object.values(filters)} ${added.length}`}
        query={query}
        items={items}
        table={table}
        renderItem={renderItem}
        empty={Object.values(filters).some(Boolean) ? NO_MATCH : firstLead}
      />
    </>
  );
};
