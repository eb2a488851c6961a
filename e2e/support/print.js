/**
 * Runs an action that prints, and gives a new tab that shows the printed page. Chromium without a
 * screen has no print dialog, so the page is taken as the browser is asked to print it.
 */
export const printedBy = async (page, action) => {
  const printing = page.evaluate(
    () =>
      new Promise((resolve) => {
        const onLoad = ({ target }) =>
          target.srcdoc &&
          target.contentWindow.addEventListener("beforeprint", () => resolve(target.srcdoc));
        document.addEventListener("load", onLoad, { capture: true });
      }),
  );
  await action();
  const paper = await page.context().newPage();
  await paper.emulateMedia({ media: "print" });
  await paper.setContent(await printing);
  return paper;
};
