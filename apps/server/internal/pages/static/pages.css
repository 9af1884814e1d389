:root {
  color-scheme: light dark;
  --primary: #4f46e5;
  --background: #fff;
  --surface: #f1f5f9;
  --foreground: #0f172a;
  --muted: #475569;
  --warning: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #818cf8;
    --background: #0f172a;
    --surface: #1e293b;
    --foreground: #f8fafc;
    --muted: #cbd5e1;
    --warning: #452f0c;
  }
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 20px 20px 40px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.65 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
:lang(ko) {
  word-break: keep-all;
}
:lang(ja) {
  line-break: strict;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}
header img {
  border-radius: 12px;
}
h1 {
  margin: 32px 0 8px;
  font-size: 2rem;
  line-height: 1.25;
  text-wrap: balance;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
}
p,
ul,
ol {
  margin: 8px 0;
  color: var(--muted);
}
ul,
ol {
  padding-left: 24px;
}
li + li {
  margin-top: 8px;
}
strong {
  color: var(--foreground);
}
a {
  color: var(--primary);
}
.summary,
.warning {
  margin: 24px 0;
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--foreground);
}
.warning {
  background: var(--warning);
}
.warning a {
  color: inherit;
}
footer {
  margin-top: 40px;
  padding: 8px 20px;
  border-radius: 16px;
  background: var(--surface);
}
footer > * {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}
footer a {
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 44px;
  text-decoration: none;
}

.banner {
  display: block;
  width: 100%;
  height: auto;
  margin: 20px 0 -12px;
  border-radius: 20px;
}
.invite-card {
  margin: 24px 0;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}
.invite-card p {
  margin: 0;
  font-size: 0.875rem;
}
#invite-code {
  margin-bottom: 16px;
  color: var(--foreground);
  font:
    700 2rem/1.4 ui-monospace,
    monospace;
  letter-spacing: 0.15em;
  user-select: all;
}
.button {
  display: block;
  padding: 13px 20px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--background);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 16px;
}
.store-links .button {
  flex: 1;
  padding-inline: 12px;
  background: var(--foreground);
  white-space: nowrap;
}
