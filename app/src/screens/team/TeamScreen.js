import { useState } from "react";
import { InviteSheet } from "../../components/team/InviteSheet";
import { MemberRow } from "../../components/team/MemberRow";
import { Banner, Button, PagedList, Screen } from "../../components/ui";
import { usePagedResource } from "../../hooks";

const TeamScreen = ({ navigation }) => {
  const query = usePagedResource("/members");
  const [inviting, setInviting] = useState(false);

  return (
    <Screen
      title="Team"
      scroll={false}
      footer={<Button icon="user-plus" title="Invite a member" onPress={() => setInviting(true)} />}
    >
      <PagedList
        query={query}
        header={
          query.items.length === 1 && (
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
