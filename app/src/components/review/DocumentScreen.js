import { ScrollView, View } from "react-native";
import { useWide } from "../../hooks";
import { Screen, Segments } from "../ui";
import { DocumentViewer } from "../viewer/DocumentViewer";
import { ViewerPreload } from "../viewer/ViewerPreload";

const Framed = ({ document, className }) => (
  <View className={`overflow-hidden rounded-[20px] border border-line bg-fill ${className}`}>
    {document?.views && (
      <Segments label={document.title} value={document.url} {...document.views} />
    )}
    {document && <DocumentViewer {...document} />}
  </View>
);

/** On a phone, the place of a DocumentScreen's `document` among its details. */
export const InlineDocument = ({ document }) =>
  useWide() ? null : <Framed document={document} className="h-[360px]" />;

/**
 * A Screen that, on a laptop, has a `document` beside its details: `{url, title, views?}`, where
 * `views` are the `options` and `onChange` of a choice between urls.
 */
export const DocumentScreen = ({ document, footer, children, ...screen }) => {
  if (!useWide())
    return (
      <Screen {...screen} footer={footer}>
        {children}
      </Screen>
    );
  return (
    <Screen
      {...screen}
      width="wide"
      scroll={false}
      footer={footer && <View className="w-[440px] self-end">{footer}</View>}
    >
      <View className="flex-1 flex-row pl-5">
        <ViewerPreload />
        <Framed document={document} className="mb-4 mt-2.5 flex-1" />
        <View className="w-[480px]">
          <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-2.5">{children}</ScrollView>
        </View>
      </View>
    </Screen>
  );
};
