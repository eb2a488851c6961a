import { Directory, Paths } from "expo-file-system";

export const CACHE_BYTES = 150 * 1024 * 1024;

/** Holds every copy of an account's files on a phone, so that signing out can delete them. */
export const documentsFolder = () => new Directory(Paths.cache, "documents");

export const cacheFolder = (...names) => {
  const made = new Directory(documentsFolder(), ...names);
  made.create({ intermediates: true, idempotent: true });
  return made;
};
