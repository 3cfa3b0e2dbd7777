:root {
  color-scheme: light dark;
  --page: light-dark(#e8e7f2, #100f1f);
  --card: light-dark(#ffffff, #1e1c36);
  --well: light-dark(#f1f0f9, #2a2848);
  --ink: light-dark(#1d1a49, #f1f0f9);
  --muted: light-dark(#615f85, #b0aed0);
  --accent: light-dark(#0f66b8, #8cc6ff);
  --danger: light-dark(#c41616, #ff9a9a);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    14px/1.4 Roboto,
    system-ui;
}

#workbench {
  display: flex;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  margin: 16px 0 0 16px;
  border: 8px solid light-dark(#1d1a49, #46436e);
  border-radius: 48px;
}

aside {
  display: grid;
  flex: 0 1 820px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-content: start;
  gap: 12px;
  padding: 16px 16px 16px 0;
  overflow-y: auto;
}

.column {
  display: grid;
  align-content: start;
  gap: 12px;
}

.panel-handle {
  display: none;
}

/* On a phone-sized page the app fills it, and the panel is a drawer. */
@media (width < 760px) {
  iframe {
    width: 100%;
    height: 100%;
    margin: 0;
    border: 0;
    border-radius: 0;
  }

  aside {
    position: fixed;
    inset: 0;
    padding: 12px 28px 12px 12px;
    background: var(--page);
  }

  [aria-expanded='false'] + aside {
    display: none;
  }

  .panel-handle {
    display: block;
    position: fixed;
    top: 40%;
    right: 0;
    z-index: 1;
    padding: 12px 3px;
    border-radius: 10px 0 0 10px;
    font-size: 12px;
    writing-mode: vertical-rl;
  }
}
