import { offerSchema } from "#rules/publishing";
import { DateField } from "../../components/DateField";
import { ProjectField, StaffForm } from "../../components/projects/StaffForm";
import { FormField } from "../../components/ui";
import { useAppForm } from "../../hooks";
import { usePublish } from "../../hooks/api/publishing";

export const OfferFormScreen = ({ navigation, route }) => {
  const publish = usePublish("offers");
  const form = useAppForm({
    schema: offerSchema,
    defaultValues: {
      projectId: route.params?.projectId ?? null,
      title: "",
      body: "",
      validUntil: "",
    },
    onSubmit: async (values) => {
      const { id } = await publish.run(values);
      navigation.replace("OfferDetail", { offerId: id });
    },
  });

  return (
    <StaffForm
      form={form}
      title="New offer"
      subtitle="Every approved partner is told"
      submit={{ title: "Publish offer" }}
    >
      <ProjectField form={form} optional placeholder="All projects" />
      <FormField form={form} name="title" label="Title" />
      <FormField form={form} name="body" label="Details" multiline />
      <DateField
        form={form}
        name="validUntil"
        label="Valid until"
        readBack={(words) => `The offer holds through the end of ${words}.`}
      />
    </StaffForm>
  );
};
