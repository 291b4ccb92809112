.moment-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: var(--foreground);
  font: 16px Inter_400Regular;
}

.browser-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--water);
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: var(--border);
  color: var(--foreground);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #09090b;
  border-radius: 36px;
  background: var(--background);
}
.workbench aside {
  display: grid;
  gap: 10px;
  width: 320px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.workbench section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--card);
}
.workbench h2 {
  margin: 0;
  font-size: 14px;
  font-weight: 600;
}
.workbench p {
  margin: 0;
  color: var(--subtle);
  overflow-wrap: anywhere;
}
.workbench label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.workbench :is(select, input:not([type='checkbox']), button) {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--muted);
  color: inherit;
  font: inherit;
}
.workbench :is(select, input:not([type='checkbox'])) {
  width: 160px;
}
.workbench button {
  cursor: pointer;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Tailwind's base styles would override `placeholderTextColor`. */
:root :is(input, textarea):placeholder-shown,
:root :is(input, textarea)::placeholder {
  color: var(--subtle);
}
