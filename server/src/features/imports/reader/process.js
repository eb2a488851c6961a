import { serveFiles } from "../../uploads/inspection/serve-files.js";
import { readFile } from "./read-file.js";

// The workbook library reports odd parts of a file there, and this process shares the server's log.
console.error = () => {};

serveFiles(readFile);
