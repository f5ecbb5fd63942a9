:root {
  color-scheme: light dark;
  --page: #f0f4f8;
  --surface: #ffffff;
  --text: #2e4d7b;
  --muted: #4a6590;
  --divider: #dee2e6;
  --primary: #1864ab;
  --on-primary: #ffffff;
  --tint: #e3ecf5;
  --bezel: #212529;
  --gap: 12px;
  --scale: 1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212;
    --surface: #1c1c1e;
    --text: #ffffff;
    --muted: #c9ccd1;
    --divider: #49454f;
    --primary: #b3c4ff;
    --on-primary: #0d256d;
    --tint: #2a2e3c;
    --bezel: #49454f;
  }
}

/* On a short screen both sides shrink whole, so that each keeps the room that it needs. */
@media (max-height: 740px) {
  :root {
    --scale: 0.85;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
  height: 100vh;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 "Open Sans",
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  min-height: 48px;
  padding: 2px 16px;
  background: var(--primary);
  color: var(--on-primary);
}

h1 {
  font-size: 17px;
  font-weight: 600;
}

.notice {
  padding: 4px 12px;
  border-radius: 14px;
  background: #f59f00;
  color: #212529;
  font-weight: 600;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  margin-left: auto;
}

label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  font-weight: 600;
  cursor: pointer;
}

input {
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-radius: 50%;
  color: inherit;
  appearance: none;
}

input:checked {
  background: radial-gradient(currentColor 4px, transparent 5px);
}

main {
  display: grid;
  grid-template:
    "phone steps" auto
    "phone console" minmax(0, 1fr) / auto minmax(0, 1fr);
  gap: var(--gap) 16px;
  padding: var(--gap) 16px;
}

ol,
.console {
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--surface);
}

ol {
  grid-area: steps;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
  gap: 8px 12px;
  padding: 10px 12px;
  list-style: none;
}

li {
  display: grid;
  grid-template: auto 1fr / 24px 1fr;
  gap: 0 8px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  grid-row: span 2;
  height: 24px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}

h2 {
  font-size: 14px;
  font-weight: 600;
}

li p {
  color: var(--muted);
  font-size: 13px;
}

.number {
  padding: 0 4px;
  border-radius: 4px;
  background: var(--tint);
  color: var(--text);
  white-space: nowrap;
  user-select: all;
}

.phone {
  grid-area: phone;
  box-sizing: content-box;
  position: relative;
  width: calc(360px * var(--scale));
  max-width: calc(100vw - 48px);
  max-height: 780px;
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 28px;
}

iframe {
  position: absolute;
  width: calc(100% / var(--scale));
  height: calc(100% / var(--scale));
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.console {
  grid-area: console;
  position: relative;
  overflow: hidden;
}

@media (max-width: 860px) {
  body {
    height: auto;
  }

  main {
    grid-template: "steps" "phone" 680px "console" 720px / minmax(0, 1fr);
  }

  .phone {
    justify-self: center;
  }
}
