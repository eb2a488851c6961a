import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { dutiesNoted, selectSession } from "../redux/slices/session";
import { reportError } from "../services/crashReports";
import { forgetFiles } from "../services/files/forgetFiles";
import { forgetRecords } from "../services/queryCache";
import { toast } from "../services/toast";

/**
 * Drops all that was read under other duties than `me` now has. It gives true until that is done,
 * and no screen may be shown meanwhile.
 */
export const useDutiesChange = (me) => {
  const dispatch = useDispatch();
  const noted = useSelector(selectSession).duties;
  const duties = me?.isStaff ? JSON.stringify([me.duties, me.projectIds]) : noted;
  const hasChanged = noted !== undefined && duties !== noted;

  useEffect(() => {
    if (duties === noted) return;
    if (hasChanged) {
      forgetRecords();
      forgetFiles().catch(reportError);
      toast.info("Your duties have changed");
    }
    dispatch(dutiesNoted({ duties, hasChanged }));
  }, [dispatch, duties, noted, hasChanged]);

  return hasChanged;
};
