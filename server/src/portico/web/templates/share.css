:root {
  --positive: #0b6b43;
  --negative: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --positive: #5fd6a0;
    --negative: #ff9a92;
  }
}

img.cover {
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

h1 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
}

.eyebrow {
  margin-bottom: -6px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.badges,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.badge {
  padding: 3px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.badge,
.button.secondary {
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--accent);
}

.badge.positive {
  color: var(--positive);
}

.badge.negative {
  color: var(--negative);
}

.actions {
  margin: 6px 0;
}

.actions .button {
  flex: auto;
  margin: 0;
  padding: 0 16px;
}

.description {
  color: var(--text);
  white-space: pre-line;
}

section {
  margin-top: 4px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

h2 {
  margin-bottom: 6px;
  font-size: 1.0625rem;
  font-weight: 800;
}

dl div {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 16px;
  padding: 3px 0;
  color: var(--secondary-text);
}

dl div:first-child {
  color: var(--text);
  font-weight: 700;
}

dd {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

footer a {
  color: inherit;
}
