import { useState } from "react";
import { View } from "react-native";
import { releaseProblem } from "#rules/members";
import { formatPhone } from "#rules/phone";
import { useMe } from "../../hooks";
import { useMemberList, useReleaseNumber } from "../../hooks/api/team";
import { ConfirmSheet } from "../../modals";
import { Button, QueryState, Section, ShowMore, SkeletonList } from "../ui";
import { MemberRow } from "./MemberRow";

/** A firm's members, for staff. A reviewer can release a number so that it may join another firm. */
export const FirmMembers = ({ partnerId, firm }) => {
  const query = useMemberList({ partnerId });
  const [releasing, setReleasing] = useState(null);
  const mayRelease = useMe().may("reviewFirms");
  const release = useReleaseNumber();
  const releaseButton = (member) => (
    <Button
      small
      variant="secondary"
      title="Release"
      label={`Release ${member.name}'s number`}
      onPress={() => setReleasing(member)}
    />
  );

  return (
    <Section
      title="Team"
      caption={mayRelease && "A released number can join or start another firm."}
    >
      <QueryState query={query} skeleton={<SkeletonList count={2} />}>
        {() => (
          <View>
            {query.items.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                right={mayRelease && firm && !releaseProblem(member, firm) && releaseButton(member)}
              />
            ))}
          </View>
        )}
      </QueryState>
      <ShowMore query={query} />
      <ConfirmSheet
        open={releasing !== null}
        onClose={() => setReleasing(null)}
        title={releasing && `Release ${formatPhone(releasing.phone)}?`}
        message={`${releasing?.name} is shut out of this firm at once, and the firm keeps their records. ${releasing?.role === "owner" ? "Without its owner, the firm can never work again." : "This cannot be undone."}`}
        confirmLabel="Release number"
        danger
        onConfirm={() => release.run({ seen: releasing })}
      />
    </Section>
  );
};
