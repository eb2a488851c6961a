import * as z from "zod";

const MIB = 1024 * 1024;

export const FILE_LIMITS = {
  pdfBytes: 10 * MIB,
  imageBytes: 2 * MIB,
  imagePixels: 50_000_000,
  daysKeptUnattached: 30,
  atOnce: 128,
  // The other places are kept for accounts that have no upload under way.
  atOnceForAnyone: 64,
  atOncePerAccount: 24,
  // 4 kbit/s, a hundredth of a weak mobile connection.
  slowestSender: { bytes: 15_000, milliseconds: 30_000 },
};

const FIRM_DAILY = { files: 2000, bytes: 500 * MIB };
const UNAPPROVED_DAILY = { files: 50, bytes: 100 * MIB, until: " until your firm is approved" };

/** What one account may upload in a day, by its standing. */
export const DAILY_UPLOADS = {
  staff: { files: 2000, bytes: 1000 * MIB },
  owner: FIRM_DAILY,
  member: FIRM_DAILY,
  applicant: UNAPPROVED_DAILY,
  renewing: UNAPPROVED_DAILY,
};

/** Why an account may not upload this much in one day, or null. */
export const dailyUploadProblem = (standing, total) => {
  const { files, bytes, until = "" } = DAILY_UPLOADS[standing];
  if (total.files <= files && total.bytes <= bytes) return null;
  const allowance = total.files > files ? `${files} files` : `${bytes / MIB} MB`;
  return `You can upload ${allowance} a day${until}. Try again tomorrow.`;
};

const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", extension: "pdf" },
  jpeg: { mimeType: "image/jpeg", extension: "jpg" },
  png: { mimeType: "image/png", extension: "png" },
  calendar: { mimeType: "text/calendar", extension: "ics" },
  csv: { mimeType: "text/csv", extension: "csv" },
};

/** The name and type under which a file leaves the server or the app. */
export const sharedAs = (title, format) => {
  const { mimeType, extension } = FILE_TYPES[format];
  const words = title.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ["Document"];
  return { name: `${[...words.join(" ")].slice(0, 60).join("")}.${extension}`, mimeType };
};

const SEND_INSTEAD = "Send a PDF, or a JPEG, PNG or WebP picture.";

export const FILE_PROBLEMS = {
  missing: 'Attach one file, in a multipart field named "file".',
  empty: "This file is empty. Choose it again, or take a photo of the document.",
  otherKind: (name = "") =>
    `${name ? `This is a ${name} file, which` : "This kind of file"} cannot be used. ${SEND_INSTEAD}`,
  pdfTooLarge: `This PDF is larger than ${FILE_LIMITS.pdfBytes / MIB} MB. Send a smaller copy, or a photo of the page.`,
  pdfLocked: "This PDF is locked with a password. Send an unlocked copy, or a photo of the page.",
  pdfDamaged: "This PDF is damaged or incomplete. Download it again, or send a photo of the page.",
  pdfDynamicForm:
    "This PDF is a form that only Adobe Reader can show. Open it there, print it to PDF, and send that copy.",
  pdfPortfolio:
    "This PDF is a portfolio of other files. Open the one that you mean, print it to PDF, and send that copy.",
  imageTooLarge: `This picture is larger than ${FILE_LIMITS.imageBytes / MIB} MB. Crop or compress it, and send it again.`,
  imageTooManyPixels: `This picture has more than ${FILE_LIMITS.imagePixels / 1e6} megapixels. Send a smaller copy.`,
  imageDamaged: "This picture is damaged or incomplete. Take it again, or send a PDF.",
  cutOff: "The file did not arrive whole. Send it again.",
  tooSlow: "The file was arriving too slowly. Send it again when the connection is better.",
  lost: "This file is missing or damaged on the server. It must be uploaded again, or restored from a backup.",
  tooHeavy: "This file is too complex to open. Send a simpler copy, or a photo of the page.",
};

/** What is wrong with a file of this kind and size, or null. */
export const sizeProblem = (kind, bytes) => {
  if (bytes === 0) return FILE_PROBLEMS.empty;
  if (kind === "pdf") return bytes > FILE_LIMITS.pdfBytes ? FILE_PROBLEMS.pdfTooLarge : null;
  return bytes > FILE_LIMITS.imageBytes ? FILE_PROBLEMS.imageTooLarge : null;
};

/** How many of a file's first bytes `recogniseFile` needs. */
export const FILE_HEAD_BYTES = 4096;

// ZIP, RAR, tar and old Office files, which may hold a PDF as it is.
const ARCHIVE = /^(PK[^ -~]{2}|Rar!|[^]{257}ustar|\xd0\xcf)/;

const PNG_ALPHA = 0b100;
const WEBP_ALPHA = 0b10000;

// A tRNS chunk comes before the pixels, so a head that ends before them proves nothing.
const pngMayBeTransparent = (head, text) =>
  Boolean(head[25] & PNG_ALPHA) || text.includes("tRNS") || !text.includes("IDAT");

const webpMayBeTransparent = (head, text) => {
  if (text.startsWith("VP8X", 12)) return Boolean(head[20] & WEBP_ALPHA);
  return text.startsWith("VP8L", 12) && Boolean(head[24] & WEBP_ALPHA);
};

/**
 * Tells a file by its first bytes, since pickers and clients misreport names and types.
 * Gives `{kind, format, mayBeTransparent?}`, or null for what is neither a PDF nor a picture.
 */
export const recogniseFile = (head) => {
  const text = String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES));
  const image = (format, mayBeTransparent) => ({ kind: "image", format, mayBeTransparent });

  if (text.startsWith("\xff\xd8\xff")) return image("jpeg", false);
  if (text.startsWith("\x89PNG")) return image("png", pngMayBeTransparent(head, text));
  if (/^RIFF[^]{4}WEBP/.test(text)) return image("webp", webpMayBeTransparent(head, text));
  if (/^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(text)) return image("heic", false);
  if (/^[^]{4}ftypavi[fs]/.test(text)) return image("avif", true);
  if (/^GIF8[79]a/.test(text)) return image("gif", true);
  if (/^BM[^]{4}\0{4}/.test(text)) return image("bmp", false);
  // Portals write blank lines, headers and even warnings ahead of a PDF, and readers skip them.
  if (/%PDF-\d/.test(text) && !ARCHIVE.test(text)) return { kind: "pdf", format: "pdf" };
  return null;
};

/** The app turns every other picture into one of these before sending it. */
export const UPLOAD_FORMATS = ["pdf", "jpeg", "png", "webp"];

/** `480 KB`, `2.4 MB` */
export const formatBytes = (bytes) => {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((bytes / MIB).toFixed(1))} MB`;
};

export const uploadUrlOf = (id) => `/uploads/${id}`;
/** The id in an upload's address, or null when the address is of anything else. */
export const uploadIdOf = (url) => /^\/uploads\/([\w-]{1,64})$/.exec(url)?.[1] ?? null;

/** A field that points at an upload. `what` completes "Attach …". */
export const uploadUrl = (what) =>
  z.string({ error: `Attach ${what}.` }).refine(uploadIdOf, `Attach ${what}.`);
