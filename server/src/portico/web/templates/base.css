:root {
  color-scheme: light dark;
  --page: #edeef2;
  --card: #ffffff;
  --card-border: rgb(0 0 0 / 6%);
  --border: rgb(0 0 0 / 11%);
  --text: #111827;
  --secondary-text: #565e6c;
  --accent: #2a56bc;
  --button: #2f5fcc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0e14;
    --card: #1a1d23;
    --card-border: rgb(255 255 255 / 7%);
    --border: rgb(255 255 255 / 12%);
    --text: #f0f2f5;
    --secondary-text: #9ca3af;
    --accent: #7fa4f5;
    --button: #3b6ad9;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 20px;
  max-width: 460px;
  min-height: 100svh;
  margin: auto;
  padding: 24px 20px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.47 -apple-system,
    'Segoe UI',
    Roboto,
    Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 900;
}

header svg {
  color: var(--button);
}

main {
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: 24px;
  background: var(--card);
}

h1 {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

p,
footer {
  color: var(--secondary-text);
}

strong {
  color: var(--text);
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}

.cover {
  display: block;
  width: 100%;
  background: linear-gradient(160deg, #3b6ad9, #1e3f8f);
  color: #dce7ff;
}

.content {
  display: grid;
  gap: 12px;
  padding: 24px clamp(16px, 5vw, 24px);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin: 8px 0;
  border-radius: 12px;
  background: var(--button);
  color: #ffffff;
  font-size: 1rem;
  font-weight: 800;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
}

.button:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.note {
  padding-top: 16px;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}
