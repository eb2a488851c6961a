/** Gives an import screen its CSV file or workbook. */
export const chooseSheet = async (page, name, buffer) => {
  const chooser = page.waitForEvent("filechooser");
  await page.button("Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "", buffer });
};
