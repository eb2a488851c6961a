import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { LEAD_STATUS_LABELS } from "#rules/leads";
import { useLeadList } from "../../hooks/api/leads";
import { useKeepProjects } from "../../hooks/api/projects";
import { selectQueuedLeads } from "../../redux/slices/leadQueue";
import { Chips, PagedList, SearchBox } from "../ui";
import { LeadRow, QueuedLeadRow } from "./LeadRow";

const FILTERS = [
  { value: null, label: "All" },
  ...Object.entries(LEAD_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

const NO_MATCH = {
  icon: "search",
  title: "No leads match",
  message: "Try another name, number or status.",
};

export const LeadList = () => {
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState(null);
  const query = useLeadList({ search, status });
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

  const renderItem = useCallback(
    (item) =>
      item.lead ? (
        <QueuedLeadRow
          entry={item}
          onPress={() => navigation.navigate("QueuedLead", { queuedId: item.id })}
        />
      ) : (
        <LeadRow
          lead={item}
          onPress={() => navigation.navigate("LeadDetail", { leadId: item.id })}
        />
      ),
    [navigation],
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
      </View>
      <PagedList
        key={`${status} ${search} ${added.length}`}
        query={query}
        items={items}
        renderItem={renderItem}
        empty={search || status ? NO_MATCH : firstLead}
      />
    </>
  );
};
