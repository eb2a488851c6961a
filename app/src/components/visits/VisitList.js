import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { formatDate, formatDay, formatNearDay, indiaDate } from "#rules/time";
import { useMe, useNow } from "../../hooks";
import { useVisitList } from "../../hooks/useVisits";
import { PickerSheet } from "../../modals";
import { Button, Chips, IndiaTimeNote, PagedList, SearchBox } from "../ui";
import { VisitCard } from "./VisitCard";

const SEGMENTS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];

const dayHeading = (date, today) => {
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date, "EEE d MMM yyyy");
  const [near, day] = [formatNearDay(date, today), formatDay(date)];
  return near === day ? day : `${near} · ${day}`;
};

const MEMBERS = {
  path: "/members",
  toOption: ({ id, name, phone, active }) => ({
    value: id,
    label: name,
    description: active ? formatPhone(phone) : "Deactivated",
  }),
};

const MemberFilter = ({ member, onChange }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="ghost"
        icon={member ? "x" : "users"}
        title={member ? member.label.split(" ")[0] : "Team"}
        label={member ? `${member.label}: clear this filter` : "Filter by team member"}
        className="-mr-4 shrink"
        onPress={() => (member ? onChange(null) : setOpen(true))}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Whose visits?"
        source={MEMBERS}
        searchLabel="Search by name or phone"
        onPick={onChange}
      />
    </>
  );
};

/** The caller's visits, with their filters. It fills a Screen with `scroll={false}`. */
export const VisitList = ({ initialSegment }) => {
  const navigation = useNavigation();
  const { isOwner } = useMe();
  const today = indiaDate(useNow());
  const [segment, setSegment] = useState(initialSegment === "past" ? "past" : "upcoming");
  const [search, setSearch] = useState("");
  const [member, setMember] = useState(null);
  const query = useVisitList({ segment, search, memberId: member?.value });
  const headingOf = useCallback(
    (visit) => dayHeading(indiaDate(visit.scheduledAt), today),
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
        headingOf={headingOf}
        renderItem={(visit) => <VisitCard visit={visit} showDay={false} />}
        empty={search || member ? noMatch : none}
      />
    </>
  );
};
