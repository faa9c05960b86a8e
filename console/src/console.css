:root {
  --background: light-dark(#f4f5f7, #0c0d0f);
  --card: light-dark(#fff, #1a1c20);
  --fill: light-dark(#e7e9ed, #2a2d33);
  --text: light-dark(#15171a, #f4f5f7);
  --muted-text: light-dark(#636973, #a3a9b3);
  --accent: #d92d20;
  --accent-text: light-dark(#c9271b, #ff7a6e);
  --accent-fill: light-dark(#fdecea, #40201d);
  color-scheme: light dark;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-size: 1.15rem;
}
p,
blockquote {
  white-space: pre-wrap;
}
small,
summary {
  color: var(--muted-text);
}
blockquote {
  padding: 8px 12px;
  border-left: 4px solid var(--accent);
  font-size: 1.1rem;
}
button,
input,
select,
textarea {
  min-height: 36px;
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
button.primary {
  background: var(--accent);
  color: #fff;
  font-weight: 600;
}
a {
  color: inherit;
}
label {
  display: grid;
  gap: 4px;
}
dialog {
  width: 420px;
  margin: auto;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  &::backdrop {
    background: #0006;
  }
  .row {
    justify-content: end;
  }
}
[role='alert'] {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--accent-fill);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.wide {
  width: 100%;
}
.placeholder {
  padding: 32px;
  color: var(--muted-text);
  text-align: center;
}
.tag {
  padding: 3px 10px;
  border-radius: 8px;
  background: var(--fill);
  font-size: 0.85rem;
  font-weight: 600;
  &.accent {
    background: var(--accent-fill);
    color: var(--accent-text);
  }
}
.count:not(:empty) {
  margin-left: 8px;
  padding: 1px 7px;
  border-radius: 10px;
  background: var(--accent);
  color: #fff;
  font-size: 0.85rem;
  font-weight: 600;
}
.decision > button {
  min-width: 160px;
}
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  .placeholder {
    padding: 0;
    text-align: left;
  }
}
.cards {
  display: grid;
  grid-template-columns: minmax(0, 860px);
  grid-auto-rows: max-content;
  justify-content: center;
  gap: 12px;
  padding: 16px;
  overflow: auto;
}
.sign-in {
  max-width: 360px;
  margin: 15vh auto;
}
.workspace {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
  header {
    padding: 10px 16px;
    border-bottom: 1px solid var(--fill);
    background: var(--card);
  }
  nav {
    flex: 1;
    margin-left: 16px;
  }
  nav [aria-current='true'] {
    background: var(--text);
    color: var(--card);
  }
}
.split {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(240px, 380px) minmax(320px, 1fr);
}
.sidebar {
  overflow: auto;
  /* Keeps the selected row clear of the sticky filters. */
  scroll-padding-top: 112px;
  border-right: 1px solid var(--fill);
  background: var(--card);
}
.filters {
  position: sticky;
  top: 0;
  padding: 12px;
  background: var(--card);
}
.list-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
  width: 100%;
  padding: 10px 16px;
  border-top: 1px solid var(--fill);
  border-radius: 0;
  background: none;
  text-align: left;
  &[aria-current='true'] {
    background: var(--accent-fill);
  }
  span {
    width: 100%;
    overflow: hidden;
    color: var(--muted-text);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.conversation {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}
/* A reversed column starts scrolled to its end, and stays there when a message arrives. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow: auto;
  .card {
    width: fit-content;
    max-width: 80%;
    gap: 4px;
    margin-top: 8px;
    padding: 10px 14px;
  }
  .agent {
    margin-left: auto;
    background: var(--fill);
  }
}
.reply {
  display: grid;
  gap: 8px;
  textarea {
    border: 1px solid var(--fill);
    background: var(--card);
    resize: vertical;
  }
  small {
    flex: 1;
  }
}
.image {
  display: block;
  flex: none;
  width: 220px;
  max-width: 100%;
  height: 220px;
  padding: 0;
  overflow: hidden;
  cursor: zoom-in;
  &.small {
    width: 72px;
    height: 72px;
  }
  &[aria-pressed='true'] {
    width: 100%;
    height: auto;
    cursor: zoom-out;
  }
  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}
.photo {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  > div {
    display: grid;
    flex: 1 240px;
    align-content: start;
    justify-items: start;
    gap: 8px;
  }
  details {
    width: 100%;
  }
}
.comment {
  margin-top: 6px;
  p {
    flex: 1 200px;
  }
}
@media (width >= 720px) {
  .narrow-only {
    display: none;
  }
}
@media (width < 720px) {
  .wide-only,
  .sidebar:has(+ section),
  .split > .placeholder {
    display: none;
  }
  .narrow-only {
    justify-self: start;
  }
  button,
  input,
  select {
    min-height: 44px;
  }
  .workspace {
    header {
      justify-content: space-between;
      padding: 8px;
    }
    nav {
      flex: 100%;
      flex-wrap: nowrap;
      order: 1;
      gap: 4px;
      margin: 0;
      white-space: nowrap;
    }
    nav button {
      position: relative;
      flex: auto;
      padding-inline: 4px;
    }
  }
  .count {
    position: absolute;
    top: -8px;
    right: 0;
  }
  .split {
    grid-template-columns: minmax(0, 1fr);
  }
  .cards,
  .conversation {
    padding: 8px;
    overflow: auto;
  }
  .messages {
    min-height: 160px;
    .card {
      max-width: 92%;
    }
  }
}
