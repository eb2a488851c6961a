// Loaded before a server with `node --import`, to stop its clock at STOPPED_AT.
import { systemClock } from "../../server/src/clock.js";

systemClock.now = systemClock.real = () => process.env.STOPPED_AT;
