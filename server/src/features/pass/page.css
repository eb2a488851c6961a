:root {
  --brand: #20604c;
  --brand-bright: #0a8c66;
  --brand-tint: #e7f4ef;
  --ink: #111827;
  --muted: #626a78;
  --outline: #c4c9d2;
  --line: #e9ebef;
  --fill: #f3f4f6;
  --white: #ffffff;
  --danger: #b42318;
  --danger-tint: #fdecea;
  --warning: #8a4b08;
  --warning-tint: #fef3dc;
  --info: #1d4fa8;
  --info-tint: #e8f0fe;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--white);
  color: var(--ink);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}
main {
  max-width: 480px;
  margin: auto;
  padding: 24px 20px 32px;
}
form {
  gap: 10px;
  scroll-margin-top: 20px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.35;
}
h2 {
  font-size: 1.25rem;
  font-weight: 600;
}
small,
.small {
  font-size: 0.875rem;
  font-weight: 400;
}
small,
.muted {
  color: var(--muted);
}
small {
  display: block;
}
.whole {
  white-space: nowrap;
}
.eyebrow,
.gate h2 {
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 500;
}
.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  font-weight: 600;
}
.brand img {
  max-height: 40px;
}
.between {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
}
.card {
  overflow: hidden;
  border-radius: 20px;
  box-shadow: 0 0 12px rgb(0 0 0 / 8%);
}
.when,
.gate {
  padding: 16px;
}
.time {
  font-size: 1.875rem;
  font-weight: 700;
}
.off {
  color: var(--muted);
  text-decoration: line-through;
}
.day {
  margin-bottom: 4px;
  font-weight: 500;
}
.gate {
  background: var(--brand-tint);
}
.code {
  color: var(--brand);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 1px;
  white-space: nowrap;
}
.qr {
  flex: 1 0 116px;
  max-width: 174px;
}
.qr svg {
  display: block;
  border-radius: 8px;
  shape-rendering: crispEdges;
}
.chip {
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.75rem;
  font-weight: 500;
}
.banner {
  padding: 12px 14px;
  border-radius: 12px;
}
.neutral {
  background: var(--fill);
  color: var(--muted);
}
.success {
  background: var(--brand-tint);
  color: var(--brand);
}
.info {
  background: var(--info-tint);
  color: var(--info);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
a,
button {
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
a:active,
button:active {
  opacity: 0.6;
}
.button {
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--white);
  font-weight: 600;
  text-align: center;
}
.inviting:first-of-type {
  border-color: transparent;
  background: var(--brand) linear-gradient(to right, var(--brand-bright), var(--brand)) border-box;
  color: var(--white);
}
[aria-pressed="true"] {
  border-color: var(--brand);
  box-shadow: inset 0 0 0 1px var(--brand);
  color: var(--brand);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
  font-weight: 500;
}
.row b {
  flex: none;
  padding: 8px 16px;
  border-radius: 99px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 600;
}
#messages {
  gap: 0;
  text-align: center;
}
.plain {
  padding: 12px;
  border: 0;
  background: none;
  color: var(--brand);
  font-size: 0.875rem;
  text-decoration: underline;
}
