:root {
  color-scheme: light dark;
  --background: light-dark(#f6f8fb, #0f172a);
  --card: light-dark(#ffffff, #1e293b);
  --border: light-dark(#e5e7eb, #334155);
  --text: light-dark(#111827, #f1f5f9);
  --text-secondary: light-dark(#5b6472, #a3b1c6);
  --primary: light-dark(#0358a8, #7db8f5);
  --primary-tint: light-dark(#e8f1fb, #1b3556);
  --danger: light-dark(#b91c1c, #fca5a5);
  --header: light-dark(#0358a8, #0b3563);
  --accent: #f4c901;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 Inter,
    system-ui,
    sans-serif;
}
header,
nav,
main {
  padding-inline: max(20px, 50vw - 540px);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 20px;
  padding-block: 18px;
  background: var(--header);
  color: white;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 16px;
}
code {
  padding: 3px 8px;
  border-radius: 6px;
  background: #ffffff26;
  white-space: nowrap;
}
nav {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  gap: 8px;
  padding-block: 20px;
}
button,
select {
  min-height: 40px;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button {
  font-weight: 600;
}
button:active,
button[aria-current='true'] {
  border-color: var(--primary);
  background: var(--primary-tint);
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #111827;
}
button.danger {
  color: var(--danger);
}
nav button {
  text-align: left;
}
nav button::after {
  content: attr(data-summary);
  display: block;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 400;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
  padding-bottom: 80px;
}
section {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
section p {
  color: var(--text-secondary);
  font-size: 13px;
}
.controls {
  display: grid;
  flex: 3 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
label {
  display: flex;
  align-items: center;
  gap: 10px;
}
label select {
  width: 62%;
  margin-left: auto;
}
input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}
.washer {
  flex: 0 1 340px;
  gap: 28px;
  border-radius: 28px;
  text-align: center;
}
.display {
  display: grid;
  padding: 14px;
  border-radius: 14px;
  background: #0b1220;
  color: #cbd5e1;
}
.display span {
  min-height: 21px;
}
.display strong {
  color: var(--accent);
  font-size: 40px;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}
[data-state='error'] .display strong {
  color: #fca5a5;
}
[data-state='off'] .display,
[data-state='unplugged'] .display {
  opacity: 0.6;
}
.door {
  width: 240px;
  height: 240px;
  margin: auto;
  padding: 10px;
  border: 14px solid var(--border);
  border-radius: 50%;
  background: linear-gradient(#bfdcfa 52%, #4f9be8 52.5%);
  box-shadow: inset 0 0 0 10px var(--header);
  transform-origin: left;
  transition: transform 0.3s;
}
[data-door='open'] .door {
  transform: scaleX(0.35);
}
.drum {
  height: 100%;
  border-radius: 50%;
  background:
    radial-gradient(circle at 35% 70%, var(--accent) 14%, transparent 15%),
    radial-gradient(circle at 62% 74%, white 17%, transparent 18%);
}
@media (prefers-reduced-motion: no-preference) {
  [data-state='running'] .drum {
    animation: rotate 2.4s linear infinite;
  }
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
#error:not(:empty) {
  position: fixed;
  bottom: 20px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 14px;
  background: #b91c1c;
  color: white;
  translate: -50%;
}
