import { printAsync } from "expo-print";
import { printedPage } from "../utils/printedPage";

/** Opens the system's print dialog, which can also save a PDF. `page` is as printedPage takes it. */
export const printPage = (page) =>
  printAsync({ html: printedPage(page) }).catch((error) => {
    // This is how iOS says that the user cancelled.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
