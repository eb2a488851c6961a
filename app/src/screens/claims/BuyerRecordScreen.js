import { formatPhone } from "#rules/phone";
import { buyerNameIn, describeStanding } from "#rules/visits/record-wording";
import { RecordEntries } from "../../components/claims/RecordEntries";
import { recordPage } from "../../components/claims/recordPage";
import { PersonHeading } from "../../components/PersonHeading";
import { PrintButton } from "../../components/PrintButton";
import {
  Banner,
  EmptyState,
  IndiaTimeNote,
  QueryState,
  Screen,
  Section,
  Text,
} from "../../components/ui";
import { useMe, useNow } from "../../hooks";
import { useBuyerRecord } from "../../hooks/api/claims";

const Record = ({ record, onOpen }) => {
  const { entries, phone, first } = record;
  if (entries.length === 0) {
    const message = `No firm has entered ${formatPhone(phone)}, and nobody has come here with it.`;
    return <EmptyState icon="user" title="Nothing is on record" message={message} />;
  }
  const { title, detail } = describeStanding(record);
  return (
    <>
      <PersonHeading
        person={{ name: buyerNameIn(record), phone }}
        chip={<Text tone="muted">{formatPhone(phone)}</Text>}
      />
      <Banner tone={first ? "success" : "neutral"} icon="flag" title={title} message={detail} />
      <Section title="In order" caption="Only staff see this">
        <RecordEntries entries={entries} onOpen={onOpen} />
        <IndiaTimeNote />
      </Section>
    </>
  );
};

/** One buyer at one project, across every firm. */
export const BuyerRecordScreen = ({ navigation, route }) => {
  const query = useBuyerRecord(route.params);
  const { member } = useMe();
  const now = useNow();
  const getPage = () => recordPage(query.data, { now, printedBy: member.name });
  return (
    <Screen
      title="Buyer's record"
      subtitle={query.data?.projectName}
      onRefresh={query.refetch}
      footer={query.data?.entries.length > 0 && <PrintButton getPage={getPage} />}
    >
      <QueryState query={query}>
        {(record) => <Record record={record} onOpen={navigation.navigate} />}
      </QueryState>
    </Screen>
  );
};
