import { View } from "react-native";
import { mayExport } from "#rules/exports";
import { formatPhone } from "#rules/phone";
import { describeDuties } from "#rules/staff";
import { formatDate } from "#rules/time";
import { Avatar, Card, Row, Screen, StatusChip, Text } from "../../components/ui";
import { ProtectedImage } from "../../components/viewer/ProtectedImage";
import { useMe } from "../../hooks";
import { InstallRow } from "../../components/profile/InstallRow";
import { LeaveFirmRow } from "../../components/profile/LeaveFirmRow";
import { SignOutRow } from "../../components/profile/SignOutRow";

const ROLE_NAMES = { owner: "Owner", member: "Team member", staff: "Developer staff" };

export const ProfileScreen = ({ navigation }) => {
  const { member, partner, isOwner, isStaff, duties, projectIds, may } = useMe();
  return (
    <Screen title="Profile">
      <Card className="flex-row items-center gap-4">
        <Avatar name={member.name} size={68}>
          {member.photoUrl && <ProtectedImage url={member.photoUrl} />}
        </Avatar>
        <View className="flex-1 gap-1">
          <Text variant="heading">{member.name}</Text>
          <Text variant="small" tone="muted">
            {formatPhone(member.phone)}
          </Text>
          <StatusChip tone="success" label={ROLE_NAMES[member.role]} />
        </View>
      </Card>
      <View>
        {partner && (
          <Row
            icon="briefcase"
            title="Firm details"
            subtitle={`${partner.firmName}\nRERA valid until ${formatDate(partner.reraExpiry)}`}
            onPress={() => navigation.navigate("FirmDetails")}
          />
        )}
        {isOwner && <Row icon="users" title="Team" onPress={() => navigation.navigate("Team")} />}
        {isStaff && (
          <Row icon="key" title="Your duties" subtitle={describeDuties(duties, projectIds)} />
        )}
        {may("administer") && (
          <>
            <Row icon="users" title="Staff" onPress={() => navigation.navigate("Staff")} />
            <Row
              icon="image"
              title="Name and logo"
              onPress={() => navigation.navigate("Developer")}
            />
          </>
        )}
        {mayExport({ may }) && (
          <Row icon="download" title="Export data" onPress={() => navigation.navigate("Exports")} />
        )}
        <Row
          icon="bell"
          title="Notification settings"
          onPress={() => navigation.navigate("NoticeSettings")}
        />
        <InstallRow />
        {member.role === "member" && <LeaveFirmRow />}
        <SignOutRow />
      </View>
    </Screen>
  );
};
