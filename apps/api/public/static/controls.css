.label {
  color: var(--accent-text);
  font:
    0.6875rem/1.45 'IBM Plex Mono',
    monospace;
  letter-spacing: 0.15em;
  text-transform: uppercase;
}
.secondary {
  color: var(--text-secondary);
}
.error {
  color: var(--danger);
}

.card {
  display: grid;
  gap: 12px;
  margin-block: 8px;
  padding: 16px;
  background: var(--surface);
  border: 1px solid var(--card-border);
  border-radius: 2px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  background: var(--accent);
  border: 0;
  border-radius: 2px;
  color: var(--text-on-accent);
  cursor: pointer;
  font:
    0.8125rem 'IBM Plex Mono',
    monospace;
  letter-spacing: 0.15em;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
}
.button:active {
  opacity: 0.6;
}
.button.outlined,
.button.danger {
  background: none;
  border: 1px solid;
  color: var(--text-primary);
}
.button.danger {
  color: var(--danger);
}
.stores {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

.card > input {
  width: 100%;
  min-height: 48px;
  padding-inline: 12px;
  background: var(--background);
  border: 1px solid var(--text-secondary);
  border-radius: 2px;
  color: inherit;
  font: inherit;
}
.card > .code {
  font:
    2.25rem/1.6 'IBM Plex Mono',
    monospace;
  letter-spacing: 0.3em;
  text-align: center;
  text-indent: 0.3em;
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}
