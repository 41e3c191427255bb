input.code {
  min-height: 60px;
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}

.hero {
  margin: calc(-1px - var(--card-padding));
  margin-bottom: 0;
  padding: 28px var(--card-padding) 24px;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--color-brand);
  color: var(--color-on-brand);
}

.hero h1 {
  margin-bottom: 12px;
  text-wrap: balance;
}

.expiry {
  display: flex;
  gap: 8px;
  color: var(--color-on-brand-muted);
  font-size: var(--font-size-small);
}

.expiry svg,
.action svg,
.button svg {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}

.files {
  margin: 4px 0 0;
  padding: 0;
  list-style: none;
}

.file {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
  padding: 16px 0;
  border-bottom: 1px solid var(--color-divider);
}

h2 {
  margin: 0 0 2px;
  font-size: 1rem;
  font-weight: 600;
}

.thumbnail {
  position: relative;
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 72px;
  height: 100px;
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: 6px;
  background: var(--color-fill);
  box-shadow: 0 2px 6px -2px var(--color-shadow);
  color: var(--color-text-muted);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-self: end;
  gap: 8px;
}

.action {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 10px;
  border-radius: var(--radius-button);
  background: var(--color-primary-container);
  color: var(--color-primary);
  font-size: var(--font-size-control);
  font-weight: 600;
  text-decoration: none;
}

.action:hover {
  text-decoration: underline;
}

.action:active {
  opacity: 0.85;
}

.single-file {
  text-align: center;
}

.single-file .thumbnail {
  width: 164px;
  height: 232px;
  margin: 24px auto 16px;
  box-shadow: 0 8px 24px -8px var(--color-shadow);
}

.single-file h2 {
  font-size: 1.125rem;
}

.button.secondary {
  margin-top: 8px;
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.archive-size {
  margin-top: 8px;
  text-align: center;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (max-width: 23em) {
  .file .thumbnail {
    grid-row: auto;
    width: 52px;
    height: 72px;
  }

  .actions {
    grid-column: span 2;
  }

  .action {
    flex: 1 0 auto;
  }
}
