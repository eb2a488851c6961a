// PDFs that readers and checks are known to disagree about.
import { PDFDocument, PDFHexString, PDFName, PDFString } from "pdf-lib";
import { makeNoisyImage } from "./files.js";

const onePage = async (fill) => {
  const pdf = await PDFDocument.create();
  await fill(pdf, pdf.addPage([400, 200]));
  return Buffer.from(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false }));
};

/** Its font is not embedded, and names one of Adobe's character maps. */
export const makePdfNeedingMap = (text) =>
  onePage(({ context }, { node }) => {
    const named = { Type: "Font", BaseFont: "HeiseiMin-W3" };
    const system = { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Japan1") };
    const descendant = {
      ...named,
      Subtype: "CIDFontType0",
      CIDSystemInfo: { ...system, Supplement: 2 },
      FontDescriptor: { Type: "FontDescriptor", FontName: named.BaseFont, Flags: 6 },
    };
    const font = { ...named, Subtype: "Type0", Encoding: "UniJIS-UCS2-H" };
    const name = node.newFontDictionary(
      "Mapped",
      context.register(context.obj({ ...font, DescendantFonts: [descendant] })),
    );
    const codes = Buffer.from(text, "utf16le").swap16().toString("hex");
    const drawing = context.stream(`BT ${name} 24 Tf 20 100 Td <${codes}> Tj ET`);
    node.addContentStream(context.register(drawing));
  });

/** A form that a program filled in, without drawing the value. */
export const makePdfWithUndrawnField = (text, { hidden = false } = {}) =>
  onePage((pdf, page) => {
    const field = pdf.getForm().createTextField("number");
    field.addToPage(page, { x: 20, y: 80, width: 360, height: 40, borderWidth: 0, hidden });
    field.acroField.setValue(PDFHexString.fromText(text));
  });

/** An XFA form, whose one ordinary page says only this. */
export const makeXfaPdf = (pageText) =>
  onePage((pdf, page) => {
    page.drawText(pageText, { size: 10 });
    const form = pdf.getForm();
    form.createTextField("name").addToPage(page);
    const xfa = pdf.context.register(pdf.context.stream("<xdp:xdp/>"));
    form.acroForm.dict.set(PDFName.of("XFA"), xfa);
  });

export const makePortfolio = () =>
  onePage(async (pdf) => {
    await pdf.attach(await onePage(() => {}), "certificate.pdf");
    pdf.catalog.set(PDFName.of("Collection"), pdf.context.obj({ Type: "Collection" }));
  });

/** A scan, as a JPEG or a PNG, that makes up most of the file. */
export const makePicturePdf = (format) =>
  onePage(async (pdf, page) => {
    const picture = new Uint8Array(await makeNoisyImage({ width: 200, height: 200, format }));
    page.drawImage(await (format === "png" ? pdf.embedPng(picture) : pdf.embedJpg(picture)));
  });
