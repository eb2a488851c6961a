import { useState } from "react";
import { InviteSheet } from "../../components/team/InviteSheet";
import { MEMBER_COLUMNS, MemberRow } from "../../components/team/MemberRow";
import { Banner, Button, PagedList, Screen, SearchBox } from "../../components/ui";
import { useMemberList } from "../../hooks/api/team";

const NO_MATCH = { icon: "search", title: "No member matches", message: "Try fewer letters." };

export const TeamScreen = ({ navigation }) => {
  const [search, setSearch] = useState("");
  const query = useMemberList({ search });
  const isAlone = !search && query.data !== undefined && query.items.length === 1;
  const [inviting, setInviting] = useState(false);
  const actionOf = ({ id }) => ({
    onPress: () => navigation.navigate("TeamMember", { memberId: id }),
  });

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
        table={{ label: "Team", columns: MEMBER_COLUMNS, actionOf }}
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
        renderItem={(member) => <MemberRow member={member} {...actionOf(member)} />}
      />
      <InviteSheet open={inviting} onClose={() => setInviting(false)} />
    </Screen>
  );
};
