import { View } from "react-native";
import { useMe, useQuestion } from "../../hooks";
import { refreshScreens } from "../../services/queryCache";
import { EmptyState, QueryState, SkeletonList } from "../ui";
import { Twins } from "./Twins";
import { UnitGrid } from "./UnitGrid";
import { UnitSheet } from "./UnitSheet";

const SKELETON = (
  <View className="px-5">
    <SkeletonList />
  </View>
);

export const Inventory = ({ query, blocks, lead }) => {
  const mayPublish = useMe().may("publish");
  const question = useQuestion();
  const yours = blocks.items.map(({ unitId }) => unitId);
  const prompt = mayPublish
    ? "Import them from a spreadsheet, or add them one by one."
    : "They show here once the developer releases them.";

  return (
    <>
      {mayPublish && query.data?.twins?.length > 0 && <Twins twins={query.data.twins} />}
      <QueryState query={query} skeleton={SKELETON}>
        {({ floors }) =>
          floors.length === 0 ? (
            <EmptyState icon="grid" title="No units yet" message={prompt} />
          ) : (
            <UnitGrid
              {...{ floors, yours }}
              onPick={(unit) => question.ask("unit", unit)}
              onRefresh={refreshScreens}
            />
          )
        }
      </QueryState>
      <UnitSheet {...{ question, blocks, lead }} />
    </>
  );
};
