import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as z from "zod";
import { mobile, text } from "#rules/fields";
import { LeaveGuard } from "../src/components/LeaveGuard";
import { Button, FormError, FormField } from "../src/components/ui";
import { useAppForm } from "../src/hooks";
import { ApiError } from "../src/services/apiError";
import { renderInApp } from "./support/render";

const schema = z.object({ name: text("a name"), phone: mobile });

const renderForm = (save) =>
  renderInApp(function Form({ navigation }) {
    const form = useAppForm({
      schema,
      defaultValues: { name: "", phone: "" },
      onSubmit: async (values) => {
        await save(values);
        navigation.goBack();
      },
    });
    return (
      <>
        <FormField form={form} name="name" label="Name" />
        <FormField form={form} name="phone" label="Phone" kind="phone" />
        <FormError form={form} />
        <Button title="Save" onPress={form.submit} />
        <LeaveGuard form={form} />
      </>
    );
  });

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const fillIn = () =>
  act(async () => {
    fireEvent.changeText(screen.getByLabelText("Name"), " Asha ");
    fireEvent.changeText(screen.getByLabelText("Phone"), "098765-43210");
  });

test("a form sends parsed values once for a double tap, and then leaves without asking", async () => {
  const save = jest.fn();
  const { navigation } = await renderForm(save);
  await fillIn();
  await act(async () => {
    const button = screen.getByRole("button", { name: "Save" });
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Beneath"));
  expect(save.mock.calls).toEqual([[{ name: "Asha", phone: "+919876543210" }]]);
});

test("the server's field message lands on its field, and any other in the banner", async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(422, { message: "Check it.", fields: { phone: "Taken." } }))
    .mockRejectedValueOnce(ApiError.unanswered("timeout"));
  await renderForm(save);
  await fillIn();

  await press("Save");
  await screen.findByText("Taken.");
  expect(screen.queryByText("Check it.")).toBeNull();

  await press("Save");
  await screen.findByText(/took too long/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(" Asha ");
});

test("typed text is not lost without a question", async () => {
  const { navigation } = await renderForm(jest.fn());
  await fillIn();

  await act(async () => navigation.goBack());
  await press("Keep editing");
  await waitFor(() => expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen());
  expect(navigation.getCurrentRoute().name).toBe("Subject");

  await act(async () => navigation.goBack());
  await press("Discard");
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Beneath"));
});
