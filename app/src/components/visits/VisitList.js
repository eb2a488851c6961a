import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { formatFullDay, indiaDate } from "#rules/time";
import { useMe, useNow } from "../../hooks";
import { useVisitList } from "../../hooks/api/visits";
import { Chips, IndiaTimeNote, PagedList, SearchBox } from "../ui";
import { MemberFilter } from "./MemberFilter";
import { VisitCard } from "./VisitCard";
import { useVisitTable } from "./visitTable";

const SEGMENTS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

const renderVisit = (visit) => <VisitCard visit={visit} showDay={false} />;

/** The caller's visits, with their filters. It fills a Screen with `scroll={false}`. */
export const VisitList = () => {
  const navigation = useNavigation();
  const { isOwner } = useMe();
  const today = indiaDate(useNow());
  const [segment, setSegment] = useState("upcoming");
  const [search, setSearch] = useState("");
  const [member, setMember] = useState(null);
  const query = useVisitList({ segment, search, memberId: member?.value });
  const headingOf = useCallback(
    (visit) => formatFullDay(indiaDate(visit.scheduledAt), today),
    [today],
  );

  const other = SEGMENTS.find(({ value }) => value !== segment);
  const noMatch = {
    icon: "search",
    title: `No ${segment} visit matches`,
    action: { title: `Look in ${other.label}`, onPress: () => setSegment(other.value) },
  };
  const none = {
    icon: "calendar",
    title: `No ${segment} visits`,
    action: { title: "Schedule a visit", onPress: () => navigation.navigate("VisitForm") },
  };

  return (
    <>
      <View className="gap-1 px-5 pt-1">
        <SearchBox label="Search visits" placeholder="Name, phone or code" onSearch={setSearch} />
        <View className="flex-row items-center justify-between">
          <Chips wrap label="Visits" options={SEGMENTS} value={segment} onChange={setSegment} />
          {isOwner && <MemberFilter member={member} onChange={setMember} />}
        </View>
        <IndiaTimeNote />
      </View>
      <PagedList
        cards
        key={segment}
        query={query}
        table={useVisitTable()}
        headingOf={headingOf}
        renderItem={renderVisit}
        empty={search || member ? noMatch : none}
      />
    </>
  );
};
