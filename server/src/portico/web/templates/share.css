:root {
  --positive: #22692a;
  --negative: #9e3a1b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --positive: #6ccb70;
    --negative: #ee8a6c;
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
.button.secondary,
section svg {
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
  display: grid;
  grid-template-columns: 36px 1fr;
  gap: 12px;
  margin-top: 4px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

section svg {
  padding: 8px;
  border-radius: 10px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

h2 {
  font-size: 1rem;
  line-height: 1.2;
  font-weight: 800;
}

dl {
  margin-top: 6px;
  font-size: 0.875rem;
}

dl div {
  display: flex;
  flex-wrap: wrap;
  column-gap: 4px;
  padding: 3px 0;
  color: var(--secondary-text);
}

dl div:first-child {
  color: var(--text);
  font-weight: 700;
}

dd {
  margin-left: auto;
  text-align: right;
}

footer a {
  color: inherit;
}
