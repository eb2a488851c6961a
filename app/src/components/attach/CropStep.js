import { useState } from "react";
import { Pressable, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { UNCROPPED, nudgeEdge, turnCrop } from "#rules/crop";
import { Banner, Button, Icon, Segments, Text } from "../ui";
import { CropStage } from "./CropStage";
import { EditorLayout } from "./EditorLayout";

const ADVICE = {
  document: "Keep all four corners of the page",
  photo: "Drag the frame around your face",
  picture: "Drag the frame around what should show",
};
const EDGES = [
  { value: "left", label: "Left" },
  { value: "top", label: "Top" },
  { value: "right", label: "Right" },
  { value: "bottom", label: "Bottom" },
];

const Tool = ({ icon, title, active, onPress }) => (
  <Pressable
    role="button"
    aria-label={title}
    aria-expanded={active}
    onPress={() => onPress()}
    className={`min-h-14 flex-1 items-center justify-center gap-1 rounded-xl active:opacity-60 ${active ? "bg-brand-tint" : "bg-white"}`}
  >
    <Icon name={icon} tone={active ? "success" : undefined} />
    <Text variant="label" tone={active ? "brand" : "ink"}>
      {title}
    </Text>
  </Pressable>
);

/** Moves one edge by steps, for those who cannot drag, and for the last few pixels. */
const EdgeButtons = ({ onNudge }) => {
  const [edge, setEdge] = useState("left");
  const nudge = (way, direction) => (
    <Button
      small
      variant="secondary"
      title={`Move ${way}`}
      label={`Move ${way} the ${edge} edge`}
      className="flex-1"
      onPress={() => onNudge(edge, direction)}
    />
  );
  return (
    <>
      <Segments label="Edge to move" options={EDGES} value={edge} onChange={setEdge} />
      <View className="flex-row gap-2">
        {nudge("out", -1)}
        {nudge("in", 1)}
      </View>
    </>
  );
};

export const CropStep = ({ preview, initial, purpose, working, problem, onApply, onClose }) => {
  const frame = useSharedValue(initial.frame);
  const [turns, setTurns] = useState(initial.turns);
  const [adjusting, setAdjusting] = useState(false);
  const current = () => ({ frame: frame.get(), turns });
  const show = (crop) => {
    frame.set(crop.frame);
    setTurns(crop.turns);
  };

  return (
    <EditorLayout
      title="Crop"
      subtitle={ADVICE[purpose]}
      onClose={onClose}
      controls={
        <>
          {adjusting && (
            <EdgeButtons onNudge={(edge, way) => frame.set(nudgeEdge(frame.get(), edge, way))} />
          )}
          <View className="flex-row gap-2">
            <Tool icon="rotate-cw" title="Rotate" onPress={() => show(turnCrop(current()))} />
            <Tool
              icon="crop"
              title="Adjust"
              active={adjusting}
              onPress={() => setAdjusting(!adjusting)}
            />
            <Tool icon="maximize" title="Reset" onPress={() => show(UNCROPPED)} />
          </View>
          {problem && <Banner tone="danger" message={problem} />}
          <Button title="Crop" loading={working} onPress={() => onApply(current())} />
        </>
      }
    >
      <CropStage preview={preview} turns={turns} frame={frame} />
    </EditorLayout>
  );
};
