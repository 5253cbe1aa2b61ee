.shell {
  --card: light-dark(#ffffff, #202423);
  --border: light-dark(#d6d3cb, #393f3e);
  --muted-foreground: light-dark(#545958, #a0a7a4);
  --primary: #0a7570;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 64px);
  color-scheme: light dark;
  background: light-dark(#e6e4de, #0c0e0d);
  color: light-dark(#171a1a, #eef0ed);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #050606;
  border-radius: 56px;
  background: light-dark(#f4f3ef, #151817);
  box-shadow:
    0 0 0 2px #4a504f,
    0 24px 60px #00000040;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-cutout,
.phone-home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone-cutout {
  top: 10px;
  width: 104px;
  height: 30px;
  background: #050606;
}

.phone-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #808584;
}

.panel {
  width: 300px;
  max-height: 100vh;
  padding: 4px;
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  font-size: 22px;
}

.panel h2 {
  margin: 24px 0 8px;
  font-size: 13px;
}

.panel p {
  margin: 10px 0 0;
  color: var(--muted-foreground);
}

.panel-buttons {
  display: flex;
  gap: 8px;
}

.panel button,
.panel-switches {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.panel button {
  flex: auto;
  height: 44px;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.panel button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #ffffff;
}

.panel button:is(:active, :disabled) {
  opacity: 0.6;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  padding: 0 12px;
  cursor: pointer;
}

.panel label + label {
  border-top: 1px solid var(--border);
}

.panel input {
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
