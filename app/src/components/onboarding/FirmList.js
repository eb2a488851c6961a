import { useState } from "react";
import { View } from "react-native";
import { PARTNER_STATUSES } from "#rules/standing";
import { useFirmList } from "../../hooks/api/firms";
import { expiryChipOf, statusChipOf } from "./firmStatus";
import { Avatar, Chips, PagedList, Row, SearchBox, StatusChip } from "../ui";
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

const FirmList = ({ navigation }) => {
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState("");
  const query = useFirmList({ search, status });
  const now = useNow();
  const { may } = useMe();

  return (
    <>
      <View className="gap-2 px-5 pt-1">
        <SearchBox label="Search firms" placeholder="Name, RERA or phone" onSearch={setSearch} />
        <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        query={query}
        extraData={now}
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
            onPress={() => navigation.navigate("FirmReview", { partnerId: firm.id })}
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

export default FirmList;
