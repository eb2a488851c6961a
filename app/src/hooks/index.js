export { useAction } from "./useAction";
export { useAppForm } from "./useAppForm";
export { useConfig, useMe } from "./useMe";
export { useNow } from "./useNow";
export { useOnline } from "./useOnline";
export { cachedRow, usePagedResource, useResource } from "./useResource";
export { useSignOut } from "./useSignOut";
export { useUpload, useUploading } from "./useUploads";
export { useWide } from "./useWide";
