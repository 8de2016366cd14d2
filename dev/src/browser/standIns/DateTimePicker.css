.date-time-input {
  height: 68px;
  padding: 0 18px;
  border: 1px solid;
  border-radius: 16px;
  font: inherit;
  font-size: 24px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;

  &:focus-within {
    outline: 2px solid;
    outline-offset: -2px;
  }
}
