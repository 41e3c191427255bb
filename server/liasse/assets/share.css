input.code {
  min-height: 60px;
  font-size: 1.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}

.expiry {
  display: flex;
  gap: 8px;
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
  margin: 24px 0 0;
  padding: 0;
  list-style: none;
}

.file {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
  padding: 16px 0;
  border-top: 1px solid var(--color-divider);
}

.file:last-child {
  border-bottom: 1px solid var(--color-divider);
}

.file h2 {
  margin: 0 0 2px;
  font-size: 1rem;
  font-weight: 600;
}

.thumbnail {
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
  width: 100%;
  height: 98px;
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
  padding: 0 12px;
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

@media (max-width: 24em) {
  .thumbnail {
    grid-row: auto;
    width: 52px;
    height: 72px;
  }

  .thumbnail img {
    height: 70px;
  }

  .actions {
    grid-column: span 2;
  }

  .action {
    flex: 1 0 auto;
  }
}
