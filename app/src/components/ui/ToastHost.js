import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { COLUMN_WIDTHS, shadows, tones } from "../../constants/theme";
import { Avatar } from "./Avatar";
import { Text } from "./Text";

// A short one leaves Back and the bell within reach.
const SHORT_TEXT = 50;

const Pill = ({ text1, isVisible, hide, props: { tone, onPress } }) =>
  isVisible && (
    <View
      role="status"
      className={text1.length > SHORT_TEXT ? "px-4" : "px-16"}
      style={{ maxWidth: COLUMN_WIDTHS.sheet }}
      pointerEvents="box-none"
    >
      <Pressable
        role="button"
        onPress={() => {
          hide();
          onPress?.();
        }}
        className="min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-white py-2 pl-2 pr-5"
        style={shadows.raised}
      >
        <Avatar icon={onPress ? "bell" : tones[tone].icon} tone={tone} size={32} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </Pressable>
    </View>
  );

const LOOKS = { pill: (props) => <Pill {...props} /> };

export const ToastHost = () => (
  <Toast config={LOOKS} type="pill" topOffset={useSafeAreaInsets().top + 8} />
);
