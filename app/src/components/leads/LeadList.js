import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { LEAD_STATUS_LABELS } from "#rules/leads";
import { HOUR } from "#rules/time";
import { usePagedResource } from "../../hooks";
import { selectQueuedLeads } from "../../redux/slices/leadQueue";
import { Banner, Chips, PagedList, SearchBox } from "../ui";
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

// Unsent leads alone would pass for the whole list.
const OthersMissing = ({ query }) => (
  <Banner
    tone="neutral"
    title="Your other leads did not load"
    message={query.error.message}
    action={{ title: "Try again", loading: query.isFetching, onPress: query.refetch }}
  />
);

export const LeadList = () => {
  const navigation = useNavigation();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState(null);
  const query = usePagedResource("/leads", { search, status }, { keepPrevious: true });
  // Kept on the phone, so that a lead added offline can be given its project.
  usePagedResource("/projects", {}, { refetchInterval: false, staleTime: HOUR });

  // Unsent leads head the list whatever the filter, so that none is forgotten.
  const queued = useSelector(selectQueuedLeads);
  const items = useMemo(() => {
    const isListed = ({ leadId }) => leadId && query.items.some(({ id }) => id === leadId);
    return [...queued.filter((entry) => !isListed(entry)).reverse(), ...query.items];
  }, [queued, query.items]);

  // A new lead goes on top, which may have been scrolled out of sight.
  const list = useRef(null);
  const newestId = queued.at(-1)?.id;
  useEffect(() => {
    if (newestId) list.current?.scrollToOffset({ offset: 0 });
  }, [newestId]);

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
        key={`${status} ${search}`}
        ref={list}
        query={query}
        items={items}
        header={items.length > 0 && !query.data && query.error && <OthersMissing query={query} />}
        renderItem={renderItem}
        empty={search || status ? NO_MATCH : firstLead}
      />
    </>
  );
};
