@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/hosted/regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url('/hosted/bold.ttf');
}

:root {
  --page: #ffffff;
  --card: #f8fafc;
  --border: #e5e5e5;
  --field-border: #d4d4d4;
  --text: #1e293b;
  --secondary: #64748b;
  --brand: #0ea5e9;
  --brand-text: #0369a1;
  --solid: #0369a1;
  --danger-text: #b91c1c;
  --danger-tint: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #151718;
    --card: #1e2225;
    --border: #30363b;
    --field-border: #4b545c;
    --text: #ecedee;
    --secondary: #a3aeba;
    --brand: #38bdf8;
    --brand-text: #7dd3fc;
    --danger-text: #fca5a5;
    --danger-tint: #3b1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

body {
  display: flex;
  min-height: 100svh;
  padding: 24px 20px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 24px;
  width: 100%;
  max-width: 420px;
  margin: auto;
}

header {
  display: grid;
  gap: 8px;
  justify-items: center;
  text-align: center;
  text-wrap: balance;
}

header img {
  margin-bottom: 8px;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
}

header p,
footer {
  color: var(--secondary);
}

footer {
  font-size: 0.875rem;
  text-align: center;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 5%);
}

.card,
form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button,
.button {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border-radius: 8px;
  font: inherit;
}

input {
  border: 1px solid var(--field-border);
  background: var(--page);
  color: inherit;
}

button,
.button,
.link {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button,
.button {
  border: 1px solid var(--solid);
  background: var(--solid);
  color: #ffffff;
}

.outline {
  border-color: var(--brand-text);
  background: none;
  color: var(--brand-text);
}

.link {
  min-height: 44px;
  color: var(--brand-text);
  font-size: 0.9375rem;
}

form .link {
  margin: -8px 0;
}

button:active,
.button:active,
.link:active {
  opacity: 0.7;
}

[aria-busy]::before {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
  content: '';
}

.problem {
  padding: 12px;
  border-radius: 8px;
  background: var(--danger-tint);
  color: var(--danger-text);
  font-size: 0.875rem;
}

@media (prefers-reduced-motion: no-preference) {
  main {
    animation: fade-in 0.4s ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
