:root {
  color-scheme: light dark;
  --accent: light-dark(#b93c19, #ff8f6b);
  --accent-container: light-dark(#fce6de, #472a20);
  --ground: light-dark(#e6e0da, #0e0b0a);
  --surface: light-dark(#ffffff, #241e1b);
  --inset: light-dark(#f7f3f0, #161210);
  --text: light-dark(#221a17, #f5eeea);
  --secondary-text: light-dark(#6b5f5a, #b3a7a1);
  --divider: light-dark(#ddd4ce, #453b36);
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font: 13px/18px Inter, sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 19px;
  line-height: 24px;
}

h2 {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

label {
  display: flex;
  align-items: center;
  gap: 12px;
}

input {
  flex: 1;
  accent-color: var(--accent);
}

code {
  font-size: 11px;
  overflow-wrap: anywhere;
}

.starting {
  margin-top: 45vh;
  text-align: center;
}

.hint {
  color: var(--secondary-text);
}

.icon {
  font: 16px/1 MaterialIcons-Regular;
}

.page {
  display: flex;
  height: 100vh;
}

aside {
  display: grid;
  flex: 0 0 264px;
  align-content: start;
  gap: 16px;
  padding: 18px 16px;
  overflow-y: auto;
  background: var(--surface);
}

section,
.entries {
  display: grid;
  gap: 8px;
}

nav {
  display: flex;
  padding: 3px;
  border-radius: 18px;
  background: var(--ground);
}

nav button {
  flex: 1;
  padding: 6px 0;
  border-radius: 15px;
  font-weight: 700;
}

nav button[aria-selected='true'] {
  background: var(--surface);
  color: var(--accent);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.buttons button {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 5px 10px 5px 7px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
  font-size: 12px;
  font-weight: 600;
}

.buttons button[aria-pressed='true'] {
  border-color: transparent;
  background: var(--accent-container);
  color: var(--accent);
}

.buttons button[aria-pressed='false'] {
  border-style: dashed;
  color: var(--secondary-text);
}

.entry {
  display: grid;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--inset);
  color: var(--text);
  text-align: start;
  overflow-wrap: anywhere;
}

.entry.sos {
  background: #b3122b;
  color: #ffffff;
}

main {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 10px;
  padding: 0 12px;
  overflow-x: auto;
}

.phone header {
  flex-wrap: nowrap;
  margin: 0 8px 10px;
  white-space: nowrap;
}

.owner {
  flex: 1;
  width: 0;
  overflow: hidden;
  color: var(--secondary-text);
  text-overflow: ellipsis;
}

.owner b {
  margin-right: 6px;
  color: var(--text);
  font-size: 19px;
  font-weight: 800;
}

.display {
  position: relative;
  width: calc(360px * var(--scale));
  height: clamp(700px * var(--scale), 100vh - 84px, 780px * var(--scale));
  overflow: clip;
  border: 7px solid light-dark(#2b2421, #574c46);
  border-radius: 32px;
  background: var(--inset);
  transition: border-color 200ms;
}

.display[data-vibrating='true'] {
  border-color: #ff5a6e;
}

iframe {
  position: absolute;
  width: 360px;
  height: calc(100% / var(--scale));
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.shade .entry:not(.sos) {
  background: var(--surface);
}

.shade {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 96px 16px 16px;
  overflow-y: auto;
  background: #161210;
  color-scheme: dark;
  text-align: center;
}

.relay-log {
  align-content: start;
  height: 124px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--inset);
  gap: 0;
}

.relay-log .hint {
  margin: 8px 12px;
}
