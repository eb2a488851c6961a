import { toast } from "./toast";

export const openLink = async (url) => {
  window.open(url, "_blank", "noopener,noreferrer");
};

export const callPhone = async (phone) => {
  window.open(`tel:${phone}`, "_self");
};

export const shareText = async (text) => {
  try {
    if (navigator.share) return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    toast.success("Copied. Paste it where you want to share it.");
  } catch (error) {
    if (error.name !== "AbortError") toast.error("This browser would not share or copy it.");
  }
};

export const openSettings = async () =>
  toast.info("Allow it in this site's settings, beside the browser's address bar.");

export const forgetAddress = () =>
  window.history.replaceState(null, "", `${process.env.EXPO_BASE_URL}/`);
