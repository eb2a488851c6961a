import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { useContext, useMemo } from "react";
import { Platform, View } from "react-native";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { FocusContext, PlaceContext } from "../contexts/screen";
import { useWide } from "../hooks/useWide";

// In a browser a covered screen would still take the Tab key's focus.
const COVERED = Platform.select({ web: { visibility: "hidden" } });

/** Wraps each screen, and tells its parts where they are. */
export const ScreenPlace = ({ isTab = false, children }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const focused = useIsFocused();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const barHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const tabBarHeight = useWide() ? 0 : barHeight;

  const place = useMemo(
    () => ({
      isTab,
      tabBarHeight,
      goBack: isTab || isFirst ? undefined : () => navigation.goBack(),
    }),
    [isTab, tabBarHeight, isFirst, navigation],
  );

  return (
    <FocusContext value={focused}>
      <PlaceContext value={place}>
        <View style={[{ flex: 1 }, !focused && COVERED]}>
          <ErrorBoundary onBack={place.goBack}>{children}</ErrorBoundary>
        </View>
      </PlaceContext>
    </FocusContext>
  );
};
