import { useEdit } from "../useEdit";
import { useResource } from "../useResource";

const PATH = "/developer";

export const useDeveloper = () => useResource(PATH);

export const useEditDeveloper = () =>
  useEdit(PATH, {
    changes: ["developer", "config", "home"],
    what: "Saving your name and logo",
    success: "Name and logo saved",
  });
