.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100vh;
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px 32px 48px;
}
.shell main > header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.toolbar form {
  display: flex;
  flex: 0 1 400px;
  gap: 8px;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  border-right: 1px solid var(--border);
  background: white;
}
.sidebar a {
  color: var(--text);
  text-decoration: none;
}
.sidebar .brand {
  padding: 20px 24px 12px;
}
.sidebar .brand small {
  color: var(--text-secondary);
}
.sidebar nav {
  flex: 1;
  padding: 0 12px 12px;
  overflow: auto;
}
.sidebar nav p {
  margin: 14px 12px 2px;
  color: var(--text-secondary);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.sidebar nav a {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 6px 12px;
  border-radius: 10px;
  font-size: 13px;
  white-space: nowrap;
}
.sidebar nav .ti,
.queue .ti {
  font-size: 18px;
}
.sidebar nav a:hover,
.queue:hover {
  background: var(--fill);
}
.sidebar nav a[aria-current] {
  background: var(--brand-fill);
  color: var(--brand-text);
  font-weight: 600;
}
.sidebar form {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px 12px 24px;
  border-top: 1px solid var(--border);
}
.standalone {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: linear-gradient(90deg, #e03e00, #f56600);
}
.standalone .card {
  gap: 16px;
  width: min(400px, 100%);
  padding: 32px;
  border-radius: 28px;
}
.standalone h1 {
  font-size: 18px;
}
.metrics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.metric-card {
  flex-direction: row;
  gap: 14px;
  align-items: center;
  padding: 20px;
}
.metric-card strong {
  display: block;
  font-size: 22px;
  line-height: 1.3;
}
.split {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
  align-items: start;
}
.queue {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 20px;
  color: var(--text);
}
.queue:hover,
.metric-card:hover {
  color: var(--text);
  text-decoration: none;
}
.queue + .queue {
  border-top: 1px solid var(--border);
}
.queue .tag {
  margin-left: auto;
}
.details {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: start;
}
.details dl {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 16px 24px;
  margin: 0;
}
.details .wide,
.field-textarea,
.field-file,
.field:only-child {
  grid-column: 1 / -1;
}
.details dt,
.details figcaption {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 400;
}
.details dd {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.details figure {
  flex: 0 1 440px;
  margin: 0;
}
.details img {
  max-width: 100%;
  max-height: 320px;
  margin-bottom: 4px;
  border-radius: 12px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(max(280px, 45%), 100%), 1fr));
  gap: 16px 24px;
}
.field-checkbox {
  align-self: end;
}
@media (max-width: 860px) {
  .shell {
    display: block;
  }
  .shell main {
    padding: 16px;
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav {
    display: flex;
  }
  .sidebar nav p {
    display: none;
  }
}
