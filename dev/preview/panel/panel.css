:root {
  color-scheme: light dark;
  --background: light-dark(#eceff5, #04070f);
  --surface: light-dark(#fff, #111829);
  --fill: light-dark(#edf0f5, #1a2337);
  --text: light-dark(#0f172a, #e8ecf4);
  --text-muted: light-dark(#5b687c, #94a1b7);
  --primary: light-dark(#2745d6, #9db0ff);
  --on-primary: light-dark(#fff, #0b1230);
  --error: light-dark(#c62222, #ff8f8f);
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 13px/18px Inter-Regular;
}
h1 {
  flex: 1;
  margin: 0;
  font: 20px/26px PlusJakartaSans-ExtraBold;
}
h2 {
  margin: 0;
  color: var(--text-muted);
  font: 11px/16px Inter-SemiBold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--text-muted);
  white-space: pre-line;
  overflow-wrap: anywhere;
}
p[role='alert'] {
  color: var(--error);
}
strong {
  font: 13px/18px Inter-SemiBold;
}
small {
  color: var(--text-muted);
  font: 12px Inter-Regular;
}
button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: 12px/16px Inter-Medium;
}
button,
summary {
  cursor: pointer;
}
button:hover {
  color: var(--primary);
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
.preview {
  display: flex;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
}
.phone {
  flex: none;
  width: 390px;
  height: 844px;
  border: 10px solid light-dark(#0f172a, #2a3550);
  border-radius: 54px;
  box-shadow: 0 24px 60px #0f172a33;
}
aside {
  flex: 0 1 720px;
  height: 864px;
  overflow-y: auto;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 12px 0 16px;
}
header button {
  background: var(--surface);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  column-gap: 12px;
}
.card {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.segments {
  display: flex;
  border-radius: 8px;
  background: var(--fill);
}
.item + .item {
  padding-top: 10px;
  border-top: 1px solid var(--fill);
}
.link {
  display: block;
  padding: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  text-align: left;
}
.notification {
  display: grid;
  padding: 10px 12px;
  border-radius: 12px;
  text-align: left;
}
