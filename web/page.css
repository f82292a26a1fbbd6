@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The launch colours, until the app sets its own. */
html {
  background-color: #f5f3ee;
}

@media (prefers-color-scheme: dark) {
  html {
    background-color: #111316;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

#root:empty {
  background: url('/favicon.svg') center / 96px no-repeat;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

/* The frame of a field shows its focus. */
:is(input, textarea):focus-visible {
  outline: none;
}

select {
  appearance: none;
  cursor: pointer;
}
