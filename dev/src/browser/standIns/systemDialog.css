.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 24px);
  max-width: 420px;
  margin: auto auto 12px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#ffffff, #21252e);

  &::backdrop {
    background: #00000080;
  }

  h2 {
    margin: 0;
    font-size: 18px;
  }

  p {
    margin: 8px 0 20px;
    font-size: 15px;
    line-height: 21px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  form {
    display: flex;
    gap: 8px;
  }

  button {
    flex: 1;
    min-height: 48px;
    border: 0;
    border-radius: 14px;
    background: light-dark(#e4e6ec, #343a47);
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }

  button:last-child {
    background: #2f5fcc;
    color: #ffffff;
  }
}
