import { useEffect } from "react";
import { Collateral, Update, viewerParamsOf } from "../../components/projects/PublishedLists";
import { EmptyState, QueryState, Row, Screen } from "../../components/ui";
import { usePublishedItem } from "../../hooks/api/publishing";

const UPDATE = { kind: "project-updates", title: "Project update", Item: Update };
const COLLATERAL = { kind: "collaterals", title: "Collateral", Item: Collateral };

/** The collateral or update that a notice is about. A file goes straight on to the viewer. */
export const PublishedItemScreen = ({ navigation, route: { params } }) => {
  const { kind, title, Item } = params.kind === UPDATE.kind ? UPDATE : COLLATERAL;
  const query = usePublishedItem(kind, params.itemId);
  const isGone = query.error?.status === 404;
  const file = !isGone && ["pdf", "image"].includes(query.data?.kind) ? query.data : null;

  useEffect(() => {
    if (file) navigation.replace("Viewer", viewerParamsOf(file));
  }, [file, navigation]);

  return (
    <Screen title={title} subtitle={query.data?.projectName}>
      {isGone ? (
        <EmptyState icon="file-text" tone="neutral" title="This was taken down" />
      ) : (
        <QueryState query={query}>
          {(record) => (
            <>
              <Item record={record} />
              <Row
                icon="grid"
                title="Open the project"
                divider={false}
                onPress={() =>
                  navigation.navigate("ProjectDetail", { projectId: record.projectId })
                }
              />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
};
