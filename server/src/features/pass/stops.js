// A buyer's wish to get no messages. It holds for every visit that one firm books for that number.
const buyerOf = ({ partnerId, leadPhone }) => ({ partnerId, phone: leadPhone });

export const hasStoppedMessages = async (db, visit) =>
  Boolean(
    await db
      .selectFrom("stoppedBuyers")
      .select("phone")
      .where((eb) => eb.and(buyerOf(visit)))
      .executeTakeFirst(),
  );

export const stopMessages = (db, visit) =>
  db
    .insertInto("stoppedBuyers")
    .values(buyerOf(visit))
    .onConflict((existing) => existing.doNothing())
    .execute();

export const resumeMessages = (db, visit) =>
  db
    .deleteFrom("stoppedBuyers")
    .where((eb) => eb.and(buyerOf(visit)))
    .execute();
