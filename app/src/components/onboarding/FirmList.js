import { useState } from "react";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { PARTNER_STATUSES } from "#rules/standing";
import { useFirmList } from "../../hooks/api/firms";
import { expiryChipOf, statusChipOf } from "./firmStatus";
import { Avatar, Chips, Lines, PagedList, Row, SearchBox, StatusChip } from "../ui";
import { useMe, useNow } from "../../hooks";

const FILTERS = [
  { value: "", label: "All" },
  { value: "expiring", label: "Expiring soon" },
  ...PARTNER_STATUSES.map((status) => ({ value: status, label: statusChipOf({ status }).label })),
];

const NO_FIRMS = {
  icon: "briefcase",
  title: "No firms yet",
  message: "A broker appears here after signing in and sending an application.",
};
const NO_MATCH = {
  icon: "search",
  title: "No firm matches",
  message: "Try another search or filter.",
};

const columnsAt = (now) => [
  { title: "Firm", flex: 1.4, cell: (firm) => firm.firmName },
  {
    title: "Contact",
    cell: (firm) => <Lines title={firm.contactName} note={formatPhone(firm.phone)} />,
  },
  { title: "RERA number", cell: (firm) => firm.reraNumber },
  { title: "Registration", flex: 1.3, cell: (firm) => <StatusChip {...expiryChipOf(firm, now)} /> },
  { title: "Status", flex: 0.9, cell: (firm) => <StatusChip {...statusChipOf(firm)} /> },
];

export const FirmList = ({ navigation }) => {
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState("");
  const query = useFirmList({ search, status });
  const now = useNow();
  const { may } = useMe();
  const actionOf = ({ id }) => ({
    onPress: () => navigation.navigate("FirmReview", { partnerId: id }),
  });

  return (
    <>
      <View className="gap-2 px-5 pt-1">
        <SearchBox label="Search firms" placeholder="Name, RERA or phone" onSearch={setSearch} />
        <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        query={query}
        extraData={now}
        table={{ label: "Firms", columns: columnsAt(now), actionOf }}
        header={
          may("inviteFirms") && (
            <Row
              icon="send"
              title="Invitations"
              subtitle="Bring in your firms, and see who has not joined"
              onPress={() => navigation.navigate("Invitations")}
            />
          )
        }
        empty={search || status ? NO_MATCH : NO_FIRMS}
        renderItem={(firm) => (
          <Row
            left={<Avatar name={firm.firmName} />}
            title={firm.firmName}
            subtitle={`${firm.contactName} · ${firm.reraNumber}`}
            chevron={false}
            {...actionOf(firm)}
          >
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              <StatusChip {...statusChipOf(firm)} />
              <StatusChip {...expiryChipOf(firm, now)} />
            </View>
          </Row>
        )}
      />
    </>
  );
};
