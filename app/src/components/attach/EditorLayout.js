import { View } from "react-native";
import { COLUMN_WIDTHS } from "../../constants/theme";
import { IconButton } from "../ui";
import { Header } from "../ui/Header";

const COLUMN = { width: "100%", maxWidth: COLUMN_WIDTHS.sheet, alignSelf: "center" };

export const EditorLayout = ({ title, subtitle, onClose, controls, children }) => (
  <>
    <View style={COLUMN}>
      <Header
        title={title}
        subtitle={subtitle}
        right={<IconButton icon="x" label="Cancel" onPress={onClose} />}
      />
    </View>
    {children}
    <View className="gap-2.5 px-5 py-3" style={COLUMN}>
      {controls}
    </View>
  </>
);
