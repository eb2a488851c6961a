import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { fitWithin, gripAt, moveFrame, resizeFrame, turnedSize } from "#rules/crop";
import { CropFrame, HANDLE_SIZE } from "./CropFrame";

// Room for the handles, which also keeps them out of Android's back-swipe strip.
const MARGIN = 28;

const useDrag = (frame, shown) => {
  const held = useSharedValue(null);
  return Gesture.Pan()
    .withTestId("crop-drag")
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const point = { x: (x - MARGIN) / shown.width, y: (y - MARGIN) / shown.height };
      const reach = { x: HANDLE_SIZE / 2 / shown.width, y: HANDLE_SIZE / 2 / shown.height };
      held.set({ x, y, frame: frame.get(), edges: gripAt(frame.get(), point, reach) });
    })
    .onUpdate(({ x, y }) => {
      const start = held.get();
      if (!start.edges) return;
      const by = { x: (x - start.x) / shown.width, y: (y - start.y) / shown.height };
      frame.set(
        start.edges.length ? resizeFrame(start.frame, start.edges, by) : moveFrame(start.frame, by),
      );
    });
};

const FramedPicture = ({ preview, turns, frame, shown }) => {
  const drag = useDrag(frame, shown);
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = frame.get();
    return {
      left: MARGIN + left * shown.width,
      top: MARGIN + top * shown.height,
      width: (right - left) * shown.width,
      height: (bottom - top) * shown.height,
    };
  }, [frame, shown.width, shown.height]);
  const pictureStyle = {
    ...turnedSize(shown, turns),
    backgroundColor: "white",
    transform: [{ rotate: `${90 * turns}deg` }],
  };

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        style={{ width: shown.width + 2 * MARGIN, height: shown.height + 2 * MARGIN }}
      >
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <Image
            source={{ uri: preview.uri }}
            accessibilityLabel="The picture to crop"
            cachePolicy="none"
            contentFit="fill"
            style={pictureStyle}
          />
        </View>
        <Animated.View testID="crop-frame" style={[{ position: "absolute" }, frameStyle]}>
          <CropFrame />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

/** The picture under its crop frame. `frame` is a shared value, so a drag renders nothing. */
export const CropStage = ({ preview, turns, frame }) => {
  const [room, setRoom] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setRoom({ width: layout.width - 2 * MARGIN, height: layout.height - 2 * MARGIN });

  return (
    <View
      testID="crop-stage"
      onLayout={measure}
      className="flex-1 select-none items-center justify-center overflow-hidden bg-ink"
    >
      {room?.height > 0 && (
        <FramedPicture
          preview={preview}
          turns={turns}
          frame={frame}
          shown={fitWithin(turnedSize(preview.size, turns), room)}
        />
      )}
    </View>
  );
};
