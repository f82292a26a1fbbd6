body {
  display: flex;
  flex-direction: column;
}

#toolbar aside {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 4px 12px;
  overflow-x: auto;
  white-space: nowrap;
  font: 13px Barlow-Medium;
  color: #f1efea;
  color-scheme: dark;
  background: #30353d;
}

#toolbar :is(select, button) {
  appearance: auto;
  min-height: 26px;
  font: inherit;
}
