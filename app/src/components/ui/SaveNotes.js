import { ScrollView, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { refusalDismissed, selectRefusals, selectSavesInDoubt } from "../../redux/slices/saves";
import { Banner } from "./Banner";
import { Text } from "./Text";

// A bulk action can name hundreds of visits.
const LONGEST_MESSAGE = { maxHeight: 130 };

export const SavesInDoubt = ({ className, onLayout }) => {
  const saves = useSelector(selectSavesInDoubt);
  if (saves.length === 0) return null;
  return (
    <View className={className} onLayout={onLayout}>
      <Banner
        role="alert"
        tone="warning"
        icon="help-circle"
        title="We couldn't tell whether this went through"
        message={`${saves.map(({ what }) => what).join(". ")}. We'll find out as soon as the server answers, and send nothing again.`}
      />
    </View>
  );
};

/** Saves whose outcome is not known, and the refusals that nothing else is showing, one by one. */
export const SaveNotes = () => {
  const dispatch = useDispatch();
  const refusals = useSelector(selectRefusals);
  const refusal = refusals.at(-1);
  return (
    <View className="px-5">
      <SavesInDoubt className="my-1.5" />
      {refusal && (
        <Banner
          tone="danger"
          className="my-1.5"
          title={refusal.title}
          onDismiss={() => dispatch(refusalDismissed(refusal.id))}
        >
          <ScrollView key={refusal.id} tabIndex={0} style={LONGEST_MESSAGE}>
            <Text selectable variant="small">
              {refusal.message}
            </Text>
          </ScrollView>
          {refusal.typed ? (
            <Text selectable variant="small" tone="muted" numberOfLines={4}>
              You typed: {refusal.typed}
            </Text>
          ) : null}
          {refusals.length > 1 && (
            <Text variant="caption" tone="danger">
              And {refusals.length - 1} more
            </Text>
          )}
        </Banner>
      )}
    </View>
  );
};
