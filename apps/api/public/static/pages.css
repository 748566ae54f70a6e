@font-face {
  font-family: Cinzel;
  src: url(fonts/Cinzel_600SemiBold.ttf);
  font-display: swap;
}
@font-face {
  font-family: Marcellus;
  src: url(fonts/Marcellus_400Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: 'IBM Plex Sans';
  src: url(fonts/IBMPlexSans_400Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: 'IBM Plex Mono';
  src: url(fonts/IBMPlexMono_500Medium.ttf);
  font-display: swap;
}

/* The colours of apps/mobile/src/theme.ts. */
:root {
  color-scheme: light dark;
  --background: #f7f5ef;
  --surface: #fffdf8;
  --text-primary: #181a20;
  --text-secondary: #62666f;
  --border: rgb(24 26 32 / 14%);
  --card-border: #b0904e;
  --accent: #f4c20d;
  --text-on-accent: #181a20;
  --accent-text: #7a5f14;
  --info: #24467f;
  --danger: #ab3f2c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111827;
    --surface: #1a2336;
    --text-primary: #f3f0e7;
    --text-secondary: #a3aab9;
    --border: rgb(243 240 231 / 16%);
    --card-border: #a8894a;
    --accent-text: #f4c20d;
    --info: #9dbbf0;
    --danger: #f2957f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.5 'IBM Plex Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  width: min(100%, 40rem);
  margin-inline: auto;
  padding: 20px;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 12px;
}
main {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-block: 28px 40px;
}
footer {
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  line-height: 44px;
}
a {
  color: var(--info);
}
header a {
  width: 44px;
  border: 1px solid var(--border);
  color: inherit;
  font-size: 0.8125rem;
  text-align: center;
  text-decoration: none;
}
header a[aria-current='true'] {
  background: var(--text-primary);
  color: var(--background);
}
footer nav {
  column-gap: 20px;
}
footer a {
  color: inherit;
}

h1 {
  font:
    1.875rem/1.2 Marcellus,
    serif;
}
h2 {
  margin-top: 16px;
  font:
    1.3125rem/1.33 Marcellus,
    serif;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.wordmark {
  font:
    1.25rem Cinzel,
    serif;
  letter-spacing: 0.25em;
}
.profile {
  height: 72px;
  background: url(profile.svg) center bottom / 640px 72px repeat-x;
  border-bottom: 1px solid var(--text-primary);
}
