import { useWindowDimensions } from "react-native";
import { Chips, Segments } from "./ui";

const ROOM_FOR_SEGMENTS = 360;

/** Segments whose names fill a small phone. With large text they become chips, which can scroll. */
export const SectionSwitch = (props) => {
  const { width, fontScale } = useWindowDimensions();
  const Control = width / fontScale < ROOM_FOR_SEGMENTS ? Chips : Segments;
  return <Control {...props} />;
};
