.object-tools a.decision:any-link {
  background: var(--default-button-bg);
}

.review-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 24px;
}

.review-table {
  width: 100%;
  margin-bottom: 24px;
  table-layout: fixed;
}

.review-table caption {
  padding: 8px;
  font-weight: bold;
  text-align: start;
}

.review-table td,
.review-table th {
  overflow-wrap: anywhere;
}

.review-table .is-changed {
  background: var(--message-warning-bg);
}

/* White in both themes: scans and signatures can be transparent. */
.review-page,
.review-signature {
  display: block;
  box-sizing: border-box;
  border: 1px solid var(--border-color);
  background: white;
}

.review-page {
  width: 100%;
  margin-bottom: 12px;
}

iframe.review-page {
  height: 80vh;
}

.review-signature {
  max-width: 100%;
  max-height: 160px;
}
