@import 'leaflet/dist/leaflet.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#f6f8f6, #111917);
  --card: light-dark(#fff, #1a2422);
  --border: light-dark(#e6e9e6, #2d3a37);
  --text: light-dark(#24302e, #eef3f1);
  --secondary: light-dark(#5c6663, #a7b4b0);
  --primary: light-dark(#0f766e, #5fd4c5);
  --primary-background: light-dark(#e3f5f2, #143733);
  --warning: light-dark(#8a5300, #f5c566);
  --warning-background: light-dark(#fff3d6, #3a2c0e);
  --neutral-background: light-dark(#f0efeb, #293230);
}

* {
  box-sizing: border-box;
}
body {
  max-width: 1440px;
  margin: 0 auto;
  padding: 16px 24px 32px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
p,
ol,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  color: var(--primary);
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
h1 span,
.note,
time {
  color: var(--secondary);
  font-weight: 400;
}
header,
nav,
.row,
label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  justify-content: space-between;
  margin-bottom: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr)) 460px;
  gap: 16px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.error {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
}
p:empty {
  display: none;
}

button {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 18px;
  background: var(--primary-background);
  color: var(--primary);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--card);
}
label {
  min-height: 32px;
  margin-right: 12px;
  cursor: pointer;
}
input {
  margin: 0;
  accent-color: var(--primary);
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
}
.percentage {
  width: 5ch;
}
.chip {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--neutral-background);
  font-size: 12px;
}
.chip::first-letter {
  text-transform: uppercase;
}
.warning,
.error {
  background: var(--warning-background);
  color: var(--warning);
}

#map-card {
  position: relative;
  grid-column: span 2;
  padding: 0;
  overflow: hidden;
}
#map {
  z-index: 0;
  flex: 1;
  min-height: 600px;
  cursor: crosshair;
  font: inherit;
}
#map-hint {
  position: absolute;
  top: 12px;
  right: 12px;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--card);
  pointer-events: none;
}
#controls {
  display: grid;
  gap: 8px;
}
#collar-title {
  justify-content: space-between;
}
#collar-title h2 {
  font-size: 20px;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 2px;
  color: var(--secondary);
  font-size: 12px;
}
#log {
  flex: 1 1 140px;
  min-height: 0;
  overflow-y: auto;
  contain: size;
}
#log li {
  display: flex;
  gap: 12px;
  padding: 2px 0;
}
time {
  flex: none;
  font-variant-numeric: tabular-nums;
}
#unclaimed li {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
}
#unclaimed img {
  width: 112px;
  height: 112px;
  border-radius: 8px;
}
code {
  user-select: all;
}
.messages {
  max-height: 400px;
  overflow-y: auto;
}
.messages li {
  padding: 8px 0;
  border-top: 1px solid var(--border);
  white-space: pre-wrap;
}

@media (max-width: 960px) {
  body {
    padding: 12px;
  }
  main {
    grid-template-columns: minmax(0, 1fr);
  }
  #map-card {
    grid-column: auto;
  }
  #map {
    min-height: 380px;
  }
}
