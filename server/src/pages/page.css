:root {
  color-scheme: light dark;
  --background: #f8f3eb;
  --surface: #fffdf9;
  --tint: #e6ece2;
  --text: #2b2622;
  --muted: #655c53;
  --primary: #2f5d50;
  --care: #96432a;
  --outline: #877d72;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1715;
    --surface: #26221f;
    --tint: #27332d;
    --text: #f2ebe1;
    --muted: #b8ad9f;
    --primary: #9fcdb8;
    --care: #f0a98c;
    --outline: #8c8175;
  }
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 2rem 1.25rem 3rem;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.55;
  overflow-wrap: break-word;
}

header,
h1,
h2 {
  font-family: Georgia, serif;
  font-weight: 400;
  line-height: 1.2;
}

header {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  color: var(--primary);
  font-size: 1.25rem;
}

h1 {
  margin: 2.5rem 0 1rem;
  font-size: 2.125rem;
}

h2 {
  margin: 2.25rem 0 0;
  font-size: 1.375rem;
}

a {
  color: var(--primary);
}

aside {
  margin: 1.5rem 0;
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--tint);
}

label,
button,
[role='alert'] {
  font-weight: 600;
}

[role='alert'] {
  margin: 0.5rem 0 0;
  color: var(--care);
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  font-family: inherit;
  font-size: inherit;
}

input {
  margin-top: 0.5rem;
  /* Brings a problem into view along with its field. */
  scroll-margin-bottom: 10rem;
  border: 1px solid var(--outline);
  border-radius: 1rem;
  background: var(--surface);
  color: inherit;
}

button {
  margin-top: 1rem;
  border: 0;
  border-radius: 2rem;
  background: var(--primary);
  color: var(--background);
  cursor: pointer;
}

button.deletes {
  background: var(--care);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

footer {
  margin-top: 3rem;
  color: var(--muted);
  font-size: 0.9375rem;
}

nav a {
  display: inline-block;
  padding: 0.75rem 1.25rem 0.75rem 0;
}
