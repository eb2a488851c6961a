// Draws the buyer's page. Only what is named here reaches it.
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import Mustache from "mustache";
import { renderSVG } from "uqr";
import { mapsLinkTo } from "#rules/maps";
import { formatPhone } from "#rules/phone";
import { formatFullDay, formatTime, indiaDate } from "#rules/time";
import { isOpen } from "#rules/visits/actions";
import { formatVisitCode } from "#rules/visits/code";
import { ANSWERS } from "#rules/visits/pass";
import { partyOf, placeOf, stateOf } from "#rules/visits/wording";

const [TEMPLATE, STYLE] = ["page.mustache", "page.css"].map((name) =>
  readFileSync(new URL(name, import.meta.url), "utf8"),
);

export const PAGE_HEADERS = {
  "content-security-policy": [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", STYLE, "base64")}'`,
    "img-src data:",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "base-uri 'none'",
  ].join("; "),
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex, nofollow, noarchive",
};

// Scanners need four clear modules around the code.
const QR_OPTIONS = { ecc: "Q", border: 4, pixelSize: 1 };

// The buyer is not blamed, and is not told what the desk has yet to record.
const FOR_BUYER = {
  requested: ["Requested", "warning", "The site desk has yet to confirm this time."],
  confirmed: ["Confirmed", "success", "The site desk is expecting you."],
  unmarked: ["Past", "neutral", "The day of this visit has passed."],
  completed: ["Completed", "info", "Thank you for coming."],
  cancelled: ["Cancelled", "danger", "This visit was cancelled. Your agent can book another."],
  lapsed: ["Not confirmed", "neutral", "This time was not confirmed. Your agent can book another."],
  no_show: ["Missed", "neutral", "We missed you. Your agent can book another visit."],
};

const describeStatusToBuyer = (visit, now) => {
  const [label, tone, sentence] = FOR_BUYER[stateOf(visit, now)];
  return { label, tone, sentence };
};

const draw = (view) => Mustache.render(TEMPLATE, { style: STYLE, ...view });

const systemOf = (browser = "") => {
  if (browser.includes("Android")) return "android";
  return /iPhone|iPad|Macintosh/.test(browser) ? "ios" : "web";
};

const contact = (name, role, phone) => phone && { name, role, phone, shown: formatPhone(phone) };

const answersOf = ({ headsUp, scheduledAt }) => ({
  scheduledAt,
  choices: Object.entries(ANSWERS).map(([value, { choice }]) => ({
    value,
    choice,
    isChosen: value === headsUp?.answer,
  })),
  given: headsUp && ANSWERS[headsUp.answer].thanks,
});

export const drawPass = ({ now, settings }, visit, facts) => {
  const { agent, firmName, isStopped, brand, problem, browser } = facts;
  const isExpected = isOpen(visit, now);
  return draw({
    title: `Your visit to ${visit.projectName}`,
    problem,
    pass: {
      brand,
      url: visit.passUrl,
      projectName: visit.projectName,
      buyer: visit.leadName,
      party: partyOf(visit.attendees),
      time: formatTime(visit.scheduledAt),
      day: formatFullDay(indiaDate(visit.scheduledAt), now),
      status: describeStatusToBuyer(visit, now),
      isOff: visit.status === "cancelled",
      gate: isExpected && {
        code: formatVisitCode(visit.code),
        qr: renderSVG(visit.code, QR_OPTIONS),
      },
      answers: isExpected && answersOf(visit),
      address: visit.projectAddress,
      maps: mapsLinkTo(placeOf(visit), systemOf(browser)),
      contacts: [
        agent && contact(agent.name, `Your agent, ${firmName}`, agent.phone),
        contact("Site desk", visit.projectName, visit.deskPhone),
      ].filter(Boolean),
      messages: settings.eventsWebhook && { isStopped, firmName },
    },
  });
};

/** A page that says only what went wrong, with a way back if its link works. */
export const drawProblem = (problem, visit) =>
  draw({ title: "Site visit", alone: { problem, back: visit?.passUrl } });
