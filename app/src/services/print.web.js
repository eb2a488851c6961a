import { printedPage } from "../utils/printedPage";

// expo-print would print the app's own window. The frame can open the dialog, and runs no script.
export const printPage = (page) =>
  new Promise((resolve) => {
    const frame = document.createElement("iframe");
    Object.assign(frame, { title: "Printed page", srcdoc: printedPage(page), inert: true });
    frame.setAttribute("sandbox", "allow-same-origin allow-modals");
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    frame.addEventListener("load", () => {
      frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow.print();
      resolve();
    });
    document.body.append(frame);
  });
