import { LeadActions, MainLeadAction } from "../../components/leads/LeadActions";
import { LeadFacts } from "../../components/leads/LeadFacts";
import { LeadTimeline, LeadUnits, LeadVisits } from "../../components/leads/LeadRecords";
import { LeadStatusChip } from "../../components/leads/LeadStatusChip";
import { PersonHeading } from "../../components/PersonHeading";
import { Banner, IconButton, QueryState, Screen, SkeletonList } from "../../components/ui";
import { useMe } from "../../hooks";
import { useLead } from "../../hooks/api/leads";

const Records = ({ lead, query }) => {
  if (lead.timeline) {
    return (
      <>
        <LeadVisits lead={lead} />
        <LeadUnits lead={lead} />
        <LeadTimeline lead={lead} />
      </>
    );
  }
  if (!query.error) return <SkeletonList count={2} />;
  return (
    <Banner
      tone="neutral"
      title="Visits and timeline did not load"
      message={query.error.message}
      action={{ title: "Try again", loading: query.isFetching, onPress: query.refetch }}
    />
  );
};

export const LeadDetailScreen = ({ navigation, route }) => {
  const { leadId, duplicate } = route.params;
  const query = useLead(leadId);
  const mayAct = !useMe().isStaff && query.data && query.error?.status !== 404;
  const edit = () => navigation.navigate("LeadForm", { leadId });

  return (
    <Screen
      title="Lead"
      onRefresh={query.refetch}
      right={mayAct && <IconButton icon="edit-2" label="Edit lead" onPress={edit} />}
      footer={mayAct && <MainLeadAction lead={query.data} />}
    >
      {duplicate && (
        <Banner
          tone="warning"
          title="Duplicate lead"
          message="That number belongs to this lead, so no new one was added."
        />
      )}
      <QueryState query={query}>
        {(lead) => (
          <>
            <PersonHeading person={lead} chip={<LeadStatusChip lead={lead} />} />
            {lead.lostReason && (
              <Banner tone="neutral" title="Why it was lost" message={lead.lostReason} />
            )}
            {mayAct && <LeadActions lead={lead} />}
            <LeadFacts lead={lead} />
            <Records lead={lead} query={query} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
