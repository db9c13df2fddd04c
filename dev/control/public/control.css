:root {
  color-scheme: light dark;
  --background: light-dark(#fff5f7, #17121a);
  --surface: light-dark(#ffffff, #241d28);
  --tint: light-dark(#ffe6ee, #3d2230);
  --border: light-dark(#eadde2, #3a303f);
  --input-border: light-dark(#948a98, #7d7184);
  --text: light-dark(#1f1a24, #f7eff2);
  --text-muted: light-dark(#665d6b, #b9adb6);
  --accent: light-dark(#c72a53, #ff8fab);
  --on-accent: light-dark(#ffffff, #2a0d16);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 32px 20px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 24px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 20px;
}
section {
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 20px #0000000f;
}
.wide {
  grid-column: 1 / -1;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}
h2 {
  font-size: 18px;
}
p,
small,
ul:empty::before {
  color: var(--text-muted);
}
ul {
  max-height: 380px;
  margin-top: 8px;
  overflow-y: auto;
}
ul:empty::before {
  content: attr(data-empty);
}
li,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
  padding: 6px 0;
}
li + li,
.row + .row {
  border-top: 1px solid var(--border);
}
small {
  display: block;
  font-size: 13px;
}
code {
  color: var(--text);
  font-weight: 700;
  user-select: all;
}
#actions {
  display: grid;
  gap: 12px;
  margin-top: 12px;
}
#actions label {
  display: grid;
  gap: 4px;
  font-size: 13px;
  font-weight: 700;
}
input,
select {
  padding: 11px 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font:
    15px system-ui,
    sans-serif;
}
input[type='checkbox'] {
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
button,
.button {
  padding: 11px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  background: var(--accent);
  color: var(--on-accent);
}
button:active,
.button:active {
  opacity: 0.7;
}
output {
  min-height: 22px;
  font-weight: 700;
}
