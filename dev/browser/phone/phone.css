:root {
  --status-bar: 47px;
  --home-bar: 34px;
  color-scheme: light dark;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
}

/* Yoga has no automatic minimum size. */
:where(#app *) {
  min-width: 0;
}

/* Native inputs have none of a browser's default decoration. */
#app :is(input, textarea):not(.date-time-picker) {
  outline: none;
}

#app select {
  border: 0;
  background: none;
  font-size: 16px;
}

#app:empty::before {
  content: 'The app is closed';
  margin: auto;
  font:
    16px Roboto,
    system-ui;
  opacity: 0.6;
}

/* A page cannot set env(safe-area-inset-*), so pad the element that reads it. */
body > [style*='safe-area-inset-top'] {
  padding: var(--status-bar) 0 var(--home-bar) !important;
}

/* Their text is generated content, so no search for the app's text finds it. */
#system-bars {
  position: fixed;
  inset: 0;
  pointer-events: none;
  font:
    600 15px / var(--status-bar) Roboto,
    system-ui;
}

#system-bars::after {
  content: '';
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

#system-bars [data-text]::before {
  content: attr(data-text);
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px;
}

.status-bar::before {
  flex: 1;
}

.hand-over {
  margin: 0 12px;
  padding: 14px 20px;
  border-radius: 24px;
  background: CanvasText;
  color: Canvas;
  line-height: 1.3;
  overflow-wrap: anywhere;
  animation: leave 0.3s 3s forwards;
}

@keyframes leave {
  to {
    opacity: 0;
  }
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 56px;
  padding: 0 20px;
  border: 1px solid GrayText;
  border-radius: 28px;
  background: none;
  color: CanvasText;
  font:
    20px Roboto,
    system-ui;
}
