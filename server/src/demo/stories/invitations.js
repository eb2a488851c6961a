import { inviteFirm } from "../../features/invitations/service.js";

const FIRMS = [
  { firmName: "Orchid Estates", contactName: "Neha Patil", phone: "+919000000901" },
  { firmName: "Riverside Homes", contactName: "Farhan Khan", phone: "+919000000902" },
];

export const invitations = ({ scene, day }) => {
  for (const firm of FIRMS) scene(day(-6), "staff", (ctx) => inviteFirm(ctx, firm));
};
