/** Fills in the open lead form, and saves it. */
export const fillLead = async (page, name, phone) => {
  await page.field("Name").fill(name);
  await page.field("Phone").fill(phone);
  await page.button("Save lead").click();
};
