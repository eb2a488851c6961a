import { MINUTE, shiftInstant } from "#rules/time";
import { answerAsBuyer } from "../../features/pass/service.js";
import { requestVisit } from "../../features/visits/booking.js";
import {
  cancelVisit,
  confirmVisit,
  markNoShow,
  rejectVisit,
} from "../../features/visits/decisions.js";
import { saveFeedback } from "../../features/visits/feedback.js";
import { rescheduleVisit } from "../../features/visits/moves.js";
import { completeVisit, recordWalkIn } from "../../features/visits/outcomes.js";
import { saveVisitRules } from "../../features/visits/visit-rules.js";
import { leadOwnerOf } from "./leads.js";

// [lead, project, day asked, day, time, party, how it goes, note for the desk]
const VISITS = [
  ["aarav", "lakeside", -60, -58, "11:00", 3, "comes"],
  ["deepa", "orchard", -54, -52, "16:00", 2, "comes"],
  ["farhan", "lakeside", -43, -41, "12:30", 4, "comes"],
  ["gauri", "orchard", -32, -30, "10:30", 2, "comes"],
  ["manish", "lakeside", -25, -23, "15:00", 2, "comes"],
  ["lata", "lakeside", -20, -18, "11:30", 2, "comes"],
  ["joseph", "orchard", -17, -12, "17:00", 3, "misses"],
  ["ritu", "meadows", -15, -11, "14:00", 2, "cancels"],
  ["snehaAtRival", "lakeside", -11, -9, "12:00", 2, "comes"],
  ["sneha", "lakeside", -8, -6, "18:30", 3, "rejected"],
  ["nisha", "lakeside", -4, -3, "16:30", 2, "waits"],
  ["tarun", "lakeside", -3, -1, "17:30", 2, "confirmed"],
  ["lata", "lakeside", -2, 0, "10:00", 4, "comes", "Second visit, with her family."],
  ["mohit", "lakeside", -2, 0, "11:30", 2, "answers"],
  ["aarav", "lakeside", -1, 0, "16:00", 2, "confirmed"],
  ["karan", "orchard", -3, 0, "17:30", 3, "confirmed"],
  ["sneha", "lakeside", -2, 1, "11:00", 3, "moved", "Her father uses a wheelchair."],
  ["nisha", "lakeside", -1, 1, "11:00", 2, "waits"],
  ["arjun", "lakeside", -1, 1, "11:00", 5, "waits", "Wants to see the show flat."],
  ["yamini", "orchard", -1, 1, "15:30", 2, "waits"],
  ["pooja", "orchard", -2, 2, "12:00", 2, "answers"],
  ["joseph", "orchard", -1, 3, "10:30", 3, "waits"],
  ["venkat", "meadows", -1, 9, "14:00", 1, "confirmed"],
];

export const visits = ({ scene, day, date, ids }) => {
  scene(day(-4), "staff", (ctx) =>
    saveVisitRules(ctx, ids.projects.lakeside, { closedDates: [date(5)] }),
  );

  scene(day(-1, "15:20"), "staff", (ctx) =>
    recordWalkIn(ctx, {
      projectId: ids.projects.lakeside,
      name: "Ishaan Ghosh",
      phone: "+919000000290",
      direct: true,
      attendees: 2,
    }),
  );

  for (const [lead, project, askedOn, on, clock, attendees, course, note] of VISITS) {
    const agent = leadOwnerOf(lead);
    const scheduledAt = day(on, clock);
    const afterStart = (minutes) => shiftInstant(scheduledAt, minutes * MINUTE);
    let id;
    const act = (at, person, action, input = {}) =>
      scene(at, person, (ctx) => action(ctx, id, input));

    scene(day(askedOn, "10:15"), agent, async (ctx) => {
      ({ id } = await requestVisit(ctx, {
        leadId: ids.leads[lead],
        projectId: ids.projects[project],
        scheduledAt: course === "moved" ? day(on, "15:00") : scheduledAt,
        attendees,
        note,
      }));
    });
    if (course === "waits") continue;
    if (course === "rejected") {
      act(day(askedOn, "11:05"), "staff", rejectVisit, {
        reason: "The show flat is being painted",
      });
      continue;
    }
    if (course === "moved") act(day(askedOn, "10:40"), agent, rescheduleVisit, { scheduledAt });
    act(day(askedOn, "11:05"), "staff", confirmVisit);
    if (course === "comes") {
      act(afterStart(5), "staff", completeVisit);
      act(afterStart(10), "staff", saveFeedback, { host: "Meera" });
      if (on < 0)
        act(afterStart(55), "staff", saveFeedback, {
          interest: "warm",
          note: "Saw the show flat.",
        });
    }
    if (course === "answers") {
      scene(day(askedOn, "19:20"), agent, (ctx) =>
        answerAsBuyer({ ...ctx, caller: null }, id, { answer: "coming" }),
      );
    }
    if (course === "misses") act(afterStart(90), "staff", markNoShow);
    if (course === "cancels") {
      act(day(on - 1, "18:10"), agent, cancelVisit, { reason: "The buyer is travelling" });
    }
  }
};
