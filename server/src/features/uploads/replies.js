import { fileOf, shape, text } from "../../replies/shapes.js";

export const storedUpload = shape({ url: text.describe("Where the file can be fetched") });
export const download = fileOf("application/pdf", "image/jpeg");
