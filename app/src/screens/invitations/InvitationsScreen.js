import { useState } from "react";
import { View } from "react-native";
import { formatPhone } from "#rules/phone";
import { InvitationChip, InvitationSheet } from "../../components/invitations/InvitationSheet";
import { InviteFirmSheet } from "../../components/invitations/InviteFirmSheet";
import { Avatar, Button, Chips, PagedList, Row, Screen, SearchBox } from "../../components/ui";
import { useInvitations } from "../../hooks/api/invitations";

const filtersWith = ({ invited = 0, signed_in: signedIn = 0, joined = 0 } = {}) => [
  { value: "not_joined", label: "Not joined", count: invited + signedIn },
  { value: "signed_in", label: "Signed in", count: signedIn },
  { value: "joined", label: "Joined", count: joined },
];

const COLUMNS = [
  { title: "Firm", flex: 1.4, cell: ({ firmName }) => firmName },
  { title: "Contact", cell: ({ contactName }) => contactName ?? "" },
  { title: "Phone", cell: ({ phone }) => formatPhone(phone) },
  { title: "Status", cell: ({ status }) => <InvitationChip status={status} /> },
];

const NONE_YET = {
  icon: "send",
  title: "No firm is invited yet",
  message:
    "Import the brokers that you already work with. Each owner who signs in finds the form filled, and adds the certificate and bank account.",
};
const ALL_JOINED = { icon: "check-circle", title: "Every invited firm has joined" };
const NO_MATCH = {
  icon: "search",
  title: "No firm matches",
  message: "Try another search or filter.",
};

const emptyFor = (counts = {}, { search, status }) => {
  if (!Object.values(counts).some(Boolean)) return NONE_YET;
  return !search && status === "not_joined" ? ALL_JOINED : NO_MATCH;
};

export const InvitationsScreen = ({ navigation }) => {
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState("not_joined");
  const [{ sheet, invitation }, setShown] = useState({});
  const close = () => setShown({ invitation });
  const query = useInvitations({ search, status });
  const counts = query.firstPage?.counts;

  const open = (item) =>
    item.partnerId
      ? navigation.navigate("FirmReview", { partnerId: item.partnerId })
      : setShown({ sheet: "invitation", invitation: item });

  return (
    <Screen
      title="Invitations"
      scroll={false}

      toolbar={
        <View className="gap-1">
          <SearchBox
            label="Search invitations"
            placeholder="Name, RERA or phone"
            onSearch={setSearch}
          />
          <Chips label="Status" options={filtersWith(counts)} value={status} onChange={setStatus} />
        </View>
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            title="Invite one"
            className="flex-1"
            onPress={() => setShown({ sheet: "invite" })}
          />
          <Button
            title="Import firms"
            className="flex-1"
            onPress={() => navigation.navigate("FirmImport")}
          />
        </View>
      }
    >
      <PagedList
        query={query}
        table={{
          label: "Invitations",
          columns: COLUMNS,
          actionOf: (item) => ({ onPress: () => open(item) }),
        }}
        empty={emptyFor(counts, { search, status })}
        renderItem={(item) => (
          <Row
            left={<Avatar name={item.firmName} />}
            title={item.firmName}
            subtitle={[item.contactName, formatPhone(item.phone)].filter(Boolean).join(" · ")}
            onPress={() => open(item)}
          >
            <View className="mt-1 flex-row">
              <InvitationChip status={item.status} />
            </View>
          </Row>
        )}
      />
      <InvitationSheet invitation={invitation} open={sheet === "invitation"} onClose={close} />
      <InviteFirmSheet open={sheet === "invite"} onClose={close} />
    </Screen>
  );
};
