import { BLOCK_STATUS_LABELS } from "#rules/blocks";
import { PROJECT_STATUS_LABELS } from "#rules/projects";
import { UNIT_STATE_LABELS } from "#rules/units";

// Each gives a StatusChip's props.
const PROJECT_TONES = { upcoming: "warning", launched: "info", ready: "success" };
export const projectLook = (status) => ({
  label: PROJECT_STATUS_LABELS[status],
  tone: PROJECT_TONES[status],
});

const UNIT_LOOKS = {
  available: { tone: "success", icon: "circle" },
  blocked: { tone: "warning", icon: "lock" },
  booked: { tone: "neutral", icon: "check" },
};
export const unitLook = (state) => ({ label: UNIT_STATE_LABELS[state], ...UNIT_LOOKS[state] });

const BLOCK_TONES = { active: "warning", converted: "success" };
export const blockLook = (status) => ({
  label: BLOCK_STATUS_LABELS[status],
  tone: BLOCK_TONES[status] ?? "neutral",
});
