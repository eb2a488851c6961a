import { useState } from "react";
import { View } from "react-native";
import { REVIEW_CHECKS } from "#rules/partners/submissions";
import { AttachField } from "../attach/AttachField";
import { Button, FormControl, FormField, Text } from "../ui";
import { Checklist } from "./Checklist";
import { TitledCard } from "./TitledCard";

const OPTIONS = Object.entries(REVIEW_CHECKS).map(([value, label]) => ({ value, label }));

/** `notes` is from useReviewNotes. */
export const ReviewTicks = ({ notes: { entered, tick } }) => (
  <Checklist label="What you checked" options={OPTIONS} value={entered.checked} onChange={tick} />
);

export const ReviewNotes = ({ notes }) => {
  const { form, hasWriting } = notes;
  const [isOpen, setOpen] = useState(false);
  if (hasWriting && !isOpen) setOpen(true);

  return (
    <TitledCard title="What you checked">
      <Text variant="small" tone="muted">
        Kept with your approval. Only staff see it.
      </Text>
      <ReviewTicks notes={notes} />
      <View className="gap-4 pb-3">
        {isOpen ? (
          <>
            <FormField form={form} name="note" label="Staff note" multiline optional />
            <FormControl
              as={AttachField}
              form={form}
              name="attachment"
              label="Reviewer's file"
              hint="Such as a picture of the register's entry."
              optional
            />
          </>
        ) : (
          <Button
            small
            variant="soft"
            icon="plus"
            title="Add a note or file"
            onPress={() => setOpen(true)}
          />
        )}
      </View>
    </TitledCard>
  );
};
