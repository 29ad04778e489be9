/** The appearance of an iOS alert. */
export const DIALOG_STYLES = `
.preview-alert {
  --separator: 1px solid light-dark(#d1d1d6, #48484a);
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: 0;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: light-dark(#000, #fff);
  font: 13px/18px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
.preview-alert::backdrop { background: rgb(0 0 0 / 40%); }
.preview-alert header { padding: 19px 16px 18px; }
.preview-alert h2 { margin: 0; font-size: 17px; font-weight: 600; line-height: 22px; }
.preview-alert p { margin: 4px 0 0; white-space: pre-line; }
.preview-alert p:empty { display: none; }
.preview-alert footer { display: flex; }
.preview-alert button {
  flex: 1;
  min-height: 44px;
  padding: 10px 8px;
  border: 0;
  border-top: var(--separator);
  background: none;
  color: light-dark(#0062cc, #5eb0ff);
  font: inherit;
  font-size: 17px;
  line-height: 22px;
  outline-offset: -4px;
  cursor: pointer;
}
.preview-alert button:active { background: rgb(128 128 128 / 25%); }
.preview-alert .cancel { font-weight: 600; }
.preview-alert .destructive { color: light-dark(#d70015, #ff6961); }
.preview-alert .inline .cancel { order: -1; border-right: var(--separator); }
.preview-alert .stacked { flex-direction: column; }
.preview-alert .stacked .cancel { order: 1; }
`;
