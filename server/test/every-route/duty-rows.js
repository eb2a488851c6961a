// Which duties get from a route what its row gives `staff`. The others get 403. The first line that
// matches a route decides, and a route that staff may call must match one.
const ANY = ["desk", "onboarding", "sales", "finance", "admin"];
const PAPERS = ["onboarding", "finance"];
const DESK_OR_SALES = ["desk", "sales"];

// prettier-ignore
export const DUTY_ROWS = [
  [/ \/(health|config|auth|saves|me|home|notices)\b/, ANY],
  [/ \/(staff|developer)\b/, ["admin"]],

  [/ \/uploads(\/{id})?$/, ANY],
  [/ \/uploads\/{id}\/(reading|certificate-check)/, PAPERS],
  [/GET \/partners(\/{id})?$/, ANY],
  [/GET \/partners\/{id}\/submissions$/, PAPERS],
  [/GET \/members/, [...PAPERS, "sales"]],
  [/ \/(partners|submissions|members|invitations)\b/, ["onboarding"]],

  [/GET \/visits(\/{id}(\/calendar.ics)?)?$/, DESK_OR_SALES],
  [/GET \/(claims|leads)\b/, DESK_OR_SALES],
  [/ \/(visits|direct-visits|projects\/{id}\/(slots|visit-rules))\b/, ["desk"]],

  [/GET \/(projects|units|offers|collaterals|project-updates)\b/, ANY],
  [/ \/(projects|units|offers|collaterals|project-updates|blocks|reports)\b/, ["sales"]],

  [/ \/(invoices|disbursements|bookings\/{id}\/invoice-draft)\b/, ["finance"]],
  [/GET \/bookings/, ["sales", "finance"]],
  [/POST \/bookings/, ["sales"]],

  [/ \/exports\/(visits|leads)/, DESK_OR_SALES],
  [/ \/exports\/bookings/, ["sales", "finance"]],
  [/ \/exports\/disbursements/, ["finance"]],
  [/ \/exports\/partners/, PAPERS],
];
