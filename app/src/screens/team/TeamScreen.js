import { useState } from "react";
import { InviteSheet } from "../../components/team/InviteSheet";
import { MemberRow } from "../../components/team/MemberRow";
import { Banner, Button, PagedList, Screen, SearchBox } from "../../components/ui";
import { useMemberList } from "../../hooks/api/team";

const NO_MATCH = { icon: "search", title: "No member matches", message: "Try fewer letters." };

const TeamScreen = ({ navigation }) => {
  const [search, setSearch] = useState("");
  const query = useMemberList({ search });
  const isAlone = !search && query.data !== undefined && query.items.length === 1;
  const [inviting, setInviting] = useState(false);

  return (
    <Screen
      title="Team"
      scroll={false}
      toolbar={
        !isAlone && (
          <SearchBox
            label="Search the team"
            placeholder="Search by name or phone"
            onSearch={setSearch}
          />
        )
      }
      footer={<Button icon="user-plus" title="Invite a member" onPress={() => setInviting(true)} />}
    >
      <PagedList
        key={search}
        query={query}
        empty={NO_MATCH}
        header={
          isAlone && (
            <Banner
              icon="users"
              title="Invite your first member"
              message="Members work their own leads, and see no invoices or bank details."
            />
          )
        }
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate("TeamMember", { memberId: member.id })}
          />
        )}
      />
      <InviteSheet open={inviting} onClose={() => setInviting(false)} />
    </Screen>
  );
};

export default TeamScreen;
