export { useConfig } from "./api/config";
export { useAppForm } from "./useAppForm";
export { useMe } from "./useMe";
export { useNow } from "./useNow";
export { useOnline } from "./useOnline";
export { useQuestion } from "./useQuestion";
export { useSignOut } from "./useSignOut";
export { useUpload, useUploading } from "./useUploads";
export { useWide } from "./useWide";
