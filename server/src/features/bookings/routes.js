import { bookingListQuery, bookingSchema, confirmBookingSchema } from "#rules/bookings";
import { reasonSchema } from "#rules/fields";
import { acts, creates, reads } from "../../handlers.js";
import { seenBooking } from "../saves/seen.js";
import { getBooking } from "./queries.js";
import { booking, bookingPage } from "./replies.js";
import { cancelBooking, confirmBooking, createBooking, listBookings } from "./service.js";

export default async (app) => {
  app.post(
    "/bookings",
    {
      config: { allow: "sell" },
      schema: { summary: "Mark a lead booked", body: bookingSchema, reply: booking },
    },
    creates((ctx, { body }) => createBooking(ctx, body)),
  );

  app.get(
    "/bookings",
    {
      config: { allow: "seeBookings" },
      schema: {
        summary: "Bookings, newest first; the queue of submitted ones, oldest first",
        querystring: bookingListQuery,
        reply: bookingPage,
      },
    },
    reads((ctx, { query }) => listBookings(ctx, query)),
  );

  app.get(
    "/bookings/:id",
    { config: { allow: "seeBookings" }, schema: { summary: "One booking", reply: booking } },
    reads((ctx, { params }) => getBooking(ctx, params.id)),
  );

  app.post(
    "/bookings/:id/confirm",
    {
      config: { allow: "decideBookings" },
      schema: {
        summary: "Confirm a booking, which fixes its rates",
        body: confirmBookingSchema,
        reply: booking,
      },
    },
    acts((ctx, { params, body }) => confirmBooking(ctx, params.id, body), seenBooking),
  );

  app.post(
    "/bookings/:id/reject",
    {
      config: { allow: "decideBookings" },
      schema: {
        summary: "Reject a booking, or cancel a confirmed one on which nothing is paid",
        body: reasonSchema,
        reply: booking,
      },
    },
    acts((ctx, { params, body }) => cancelBooking(ctx, params.id, body.reason), seenBooking),
  );
};
