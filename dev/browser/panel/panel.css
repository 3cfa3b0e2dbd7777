section {
  padding: 16px 18px;
  border-radius: 24px;
  background: var(--card);
  overflow-wrap: anywhere;
}

h2 {
  margin: 0 0 8px;
  font-size: 16px;
}

p {
  margin: 0;
  white-space: pre-line;
}

fieldset,
ul {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

ul {
  max-height: 290px;
  overflow-y: auto;
}

ul:empty,
code:empty {
  display: none;
}

li {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--well);
}

li time {
  font-size: 12px;
}

li time,
.muted {
  color: var(--muted);
}

[role='alert'] {
  color: var(--danger);
}

a {
  color: var(--accent);
}

.clock,
code {
  font-size: 24px;
  font-weight: 700;
}

code {
  letter-spacing: 3px;
  user-select: all;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
select {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 16px;
  font: inherit;
}

button,
select,
summary,
label {
  cursor: pointer;
}

button {
  background: color-mix(in srgb, var(--accent) 12%, var(--card));
  color: var(--accent);
  font-weight: 500;
}

button.primary {
  background: var(--accent);
  color: var(--card);
}

button:active,
button:disabled {
  opacity: 0.5;
}

select {
  width: 160px;
  background: var(--well);
  color: inherit;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.field input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
