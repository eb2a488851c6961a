import { useMutation } from "@tanstack/react-query";
import { IconButton, Screen } from "../../components/ui";
import { DocumentView } from "../../components/viewer/DocumentViewer";
import { useDocument } from "../../hooks/useDocument";
import { SHARE_ACTION, shareFile } from "../../services/files/share";
import { toast } from "../../services/toast";
import { messageOf } from "../../services/messageOf";

export const ViewerScreen = ({ route }) => {
  const { url = "none", title = "Document" } = route.params ?? {};
  const query = useDocument(url);
  const share = useMutation({
    mutationFn: () => shareFile(query.data, title),
    onError: (error) => toast.error(messageOf(error)),
  });

  return (
    <Screen
      title={title}
      width="wide"
      scroll={false}
      right={
        <IconButton
          {...SHARE_ACTION}
          disabled={!query.data || share.isPending}
          onPress={share.mutate}
        />
      }
    >
      <DocumentView query={query} title={title} />
    </Screen>
  );
};
