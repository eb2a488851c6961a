import { useMe } from "../hooks/useMe";
import { ReviewScreen } from "../screens/review/ReviewScreen";
import { reviewSectionsFor } from "./routes";

export const ReviewTab = (props) => (
  <ReviewScreen {...props} sections={reviewSectionsFor(useMe())} />
);
