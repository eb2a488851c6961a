import { Platform, View, useWindowDimensions } from "react-native";

export const HANDLE_SIZE = 48;

const THIRDS = ["33.33%", "66.67%"];
const HANDLES = [
  { edges: ["top"], cursor: "ns-resize" },
  { edges: ["bottom"], cursor: "ns-resize" },
  { edges: ["left"], cursor: "ew-resize" },
  { edges: ["right"], cursor: "ew-resize" },
  { edges: ["top", "left"], cursor: "nwse-resize" },
  { edges: ["top", "right"], cursor: "nesw-resize" },
  { edges: ["bottom", "left"], cursor: "nesw-resize" },
  { edges: ["bottom", "right"], cursor: "nwse-resize" },
];

const withCursor = (cursor) => Platform.select({ web: { cursor } });

/** Where a handle's centre lies along one axis: on either edge, or halfway. */
const placeOn = (edges, low, high) => {
  if (edges.includes(low)) return "0%";
  return edges.includes(high) ? "100%" : "50%";
};

const Handle = ({ edges, cursor }) => {
  const place = {
    left: placeOn(edges, "left", "right"),
    top: placeOn(edges, "top", "bottom"),
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
  };
  const bar = cursor === "ns-resize" ? { width: 32, height: 10 } : { width: 10, height: 32 };
  return (
    <View
      testID={`crop-handle-${edges.join("-")}`}
      className="absolute items-center justify-center"
      style={[place, withCursor(cursor)]}
    >
      <View
        className="rounded-full border-2 border-white bg-brand"
        style={edges.length === 2 ? { width: 22, height: 22 } : bar}
      />
    </View>
  );
};

/** Fills its parent. The shade hangs outside it, so one animated box moves everything. */
export const CropFrame = () => {
  const { width, height } = useWindowDimensions();
  const shades = [
    { bottom: "100%", left: -width, right: -width, height },
    { top: "100%", left: -width, right: -width, height },
    { right: "100%", top: 0, bottom: 0, width },
    { left: "100%", top: 0, bottom: 0, width },
  ];
  const lines = THIRDS.flatMap((at) => [
    { left: at, top: 0, bottom: 0, width: 1 },
    { top: at, left: 0, right: 0, height: 1 },
  ]);

  return (
    <View className="flex-1" style={withCursor("move")}>
      {shades.map((style, index) => (
        <View key={index} className="pointer-events-none absolute bg-black/60" style={style} />
      ))}
      {lines.map((style, index) => (
        <View key={index} className="absolute bg-gray-400/70" style={style} />
      ))}
      <View className="absolute inset-0 border-2 border-white" />
      {HANDLES.map((handle) => (
        <Handle key={handle.edges.join()} {...handle} />
      ))}
    </View>
  );
};
