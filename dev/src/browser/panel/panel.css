.preview {
  --surface: light-dark(#ffffff, #1a1d23);
  --surface-raised: light-dark(#f0f1f5, #282d38);
  --divider: light-dark(#11182714, #ffffff12);
  --text-muted: light-dark(#5b6372, #939ba9);
  --accent: light-dark(#2955b8, #8aacf8);
  --accent-subtle: light-dark(#e2eafb, #1a2744);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 64px);
  padding: 0 16px;
  background: radial-gradient(
    circle at 35% 45%,
    var(--accent-subtle),
    light-dark(#e4e6ec, #07090d) 60%
  );
  color: light-dark(#111827, #f0f2f5);

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 44px);
    border: 10px solid #000000;
    border-radius: 28px;
    box-shadow:
      0 0 0 1.5px #3a404d,
      0 24px 64px #00000055;
  }
}

.panel {
  display: flex;
  flex: 0 1 420px;
  flex-direction: column;
  gap: 20px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 20px 2px;
  overflow-y: auto;
  font-size: 14px;

  header,
  .row {
    display: flex;
    align-items: center;
    gap: 12px;

    > div {
      display: grid;
      flex: 1;
      gap: 2px;
      overflow-wrap: anywhere;
    }
  }

  h1 {
    margin: 0;
    font-size: 22px;
    font-weight: 900;
    letter-spacing: -0.5px;
  }

  h2 {
    margin: 0 0 8px 2px;
    color: var(--text-muted);
    font-size: 12px;
    font-weight: 800;
    letter-spacing: 1.2px;
    text-transform: uppercase;
  }

  small {
    color: var(--text-muted);
    font-size: 13px;
    font-weight: 500;
  }

  a {
    color: var(--accent);
    font-size: 13px;
    text-decoration: none;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  button,
  input {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: start;
  }

  input {
    flex: 1;
    min-width: 0;
    padding: 8px 10px;
    border: 1px solid light-dark(#7c8493, #6b7383);
    border-radius: 10px;
  }

  p {
    margin: 8px 2px 0;
  }

  [role='alert'] {
    color: light-dark(#b3212f, #ff8f96);
  }

  .card {
    display: grid;
    overflow: hidden auto;
    border: 1px solid var(--divider);
    border-radius: 16px;
    background: var(--surface);
  }

  .inbox {
    max-height: 164px;
  }

  .row {
    padding: 12px 14px;
  }

  .row + .row {
    border-top: 1px solid var(--divider);
  }

  .actions {
    flex-wrap: wrap;
    gap: 8px;

    small {
      width: 100%;
    }
  }

  .button {
    padding: 9px 12px;
    border-radius: 10px;
    background: var(--surface-raised);
    color: inherit;
    font-size: 13px;
    font-weight: 700;
    white-space: nowrap;
  }

  .code {
    display: flex;
    align-items: baseline;
    gap: 8px;
    color: var(--accent);
    font-size: 17px;
    font-variant-numeric: tabular-nums;
  }

  .avatar,
  .tag {
    border-radius: 99px;
    background: var(--accent-subtle);
    color: var(--accent);
    font-weight: 700;
  }

  .avatar {
    display: grid;
    place-items: center;
    width: 40px;
    height: 40px;
    object-fit: cover;
  }

  .tag {
    padding: 5px 10px;
    font-size: 12px;
    text-transform: capitalize;
  }

  :is(button, .button):hover {
    background: var(--accent-subtle);
    cursor: pointer;
  }

  button:is(:active, :disabled) {
    opacity: 0.6;
  }
}

.button[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px currentColor;
}
