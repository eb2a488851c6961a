import { useDispatch, useSelector } from "react-redux";
import { deskProjectChosen, selectDeskProject } from "../redux/slices/desk";

/** `[project, choose]`: the `{id, name}` of the site that this desk serves, once one is chosen. */
export const useDeskProject = () => {
  const dispatch = useDispatch();
  return [useSelector(selectDeskProject), (project) => dispatch(deskProjectChosen(project))];
};
