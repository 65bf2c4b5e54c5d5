:root {
  color-scheme: light dark;
  --gradient-start: #ffffff;
  --gradient-end: #b1f0f7;
  --primary: #133e87;
  --on-primary: #ffffff;
  --surface: #ffffff;
  --surface-tint: #eaf8ff;
  --text: #101c33;
  --text-muted: #4a5b70;
  --divider: #d5e4ec;
  --star: #f0a500;
  --error: #b3261e;
  --error-background: #fde9e7;
  --shadow: 0 2px 10px rgb(16 28 51 / 12%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient-start: #0a1424;
    --gradient-end: #0d3445;
    --primary: #8fc4ff;
    --on-primary: #08172f;
    --surface: #16263f;
    --surface-tint: #1d3252;
    --text: #eef5fb;
    --text-muted: #a3b5c9;
    --divider: #2a4060;
    --error: #ffb0a8;
    --error-background: #4a201e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  min-height: 100vh;
  padding: 24px 16px 8px;
  background: linear-gradient(to bottom right, var(--gradient-start), var(--gradient-end));
  color: var(--text);
  font: 1rem/1.5 system-ui, Roboto, sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  width: 100%;
  max-width: 30rem;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

main,
form,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  flex: 1;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
}

footer a {
  padding: 12px 0;
  font-size: 0.875rem;
  text-decoration: none;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
}

p,
li {
  color: var(--text-muted);
}

ul {
  padding-left: 20px;
}

a {
  color: var(--primary);
  font-weight: 700;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.card {
  overflow: hidden;
  border-radius: 15px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.padded {
  padding: 16px;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  object-fit: cover;
}

.track-summary {
  gap: 4px;
}

.star {
  color: var(--star);
}

strong {
  color: var(--text);
}

label {
  display: block;
  margin-bottom: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 15px;
  background: var(--surface);
  box-shadow: var(--shadow);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

.caption {
  margin-top: 4px;
  font-size: 0.8125rem;
}

.error {
  color: var(--error);
}

.banner {
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--error-background);
}

.button {
  padding: 13px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  background: var(--surface);
  box-shadow: var(--shadow);
  color: var(--primary);
}

.button.destructive {
  background: var(--error);
}
