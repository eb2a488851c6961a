import { sharedAs } from "#rules/files";

export const SHARE_ACTION = { icon: "download", label: "Download" };

export const shareFile = async ({ uri, format }, title) => {
  const link = { href: uri, download: sharedAs(title, format).name };
  Object.assign(document.createElement("a"), link).click();
};
