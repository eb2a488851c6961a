import { useState } from "react";
import { View } from "react-native";
import { countOf } from "#rules/text";
import { formatMoment } from "#rules/time";
import { isDoubtful } from "#rules/visits/desk";
import { doubtsOf } from "#rules/visits/flags";
import { ConfirmSheet } from "../../modals";
import { Row, Switch } from "../ui";
import { FirstFew } from "./FirstFew";
import { VisitFlags } from "./VisitFlags";
import { summaryOf } from "./VisitParts";

const Flagged = (visit) => (
  <Row
    key={visit.id}
    title={visit.leadName}
    subtitle={`${formatMoment(visit.scheduledAt)} · ${visit.firmName}`}
  >
    <VisitFlags flags={doubtsOf(visit)} visit={visit} />
  </Row>
);

const AboutMany = ({ open, visits, onSubmit, onClose }) => {
  const flagged = visits.filter(isDoubtful);
  const others = visits.filter((visit) => !isDoubtful(visit));
  // The choice is made afresh for each selection.
  const [includedOf, setIncludedOf] = useState(null);
  const chosen = includedOf === visits || others.length === 0 ? visits : others;
  return (
    <ConfirmSheet
      {...{ open, onClose }}
      title={`${countOf(flagged.length, "request is", "requests are")} flagged`}
      confirmLabel={
        chosen === visits ? `Confirm all ${visits.length}` : `Confirm the other ${others.length}`
      }
      onConfirm={() => onSubmit({ visits: chosen })}
    >
      <View>
        <FirstFew items={flagged} few={3} renderItem={Flagged} />
        {others.length > 0 && (
          <Switch
            label="Confirm the flagged too"
            hint="Otherwise they stay waiting."
            divider={false}
            value={chosen === visits}
            onChange={(included) => setIncludedOf(included ? visits : null)}
          />
        )}
      </View>
    </ConfirmSheet>
  );
};

/** Asks before confirming a flagged `visit`, or `visits` that include some. */
export const DoubtsSheet = ({ open, visit, visits, onSubmit, onClose }) =>
  visits ? (
    <AboutMany {...{ open, visits, onSubmit, onClose }} />
  ) : (
    <ConfirmSheet
      {...{ open, onClose }}
      title="Confirm this request?"
      message={summaryOf(visit)}
      confirmLabel="Confirm anyway"
      onConfirm={onSubmit}
    >
      <VisitFlags flags={doubtsOf(visit)} visit={visit} />
    </ConfirmSheet>
  );
