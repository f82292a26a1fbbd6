/* The launch colours, until the app sets its own. */
html {
  --primary: #8a5a00;
  --on-primary: #ffffff;
  background-color: #f5f3ee;
  color: #1b1d21;
}

@media (prefers-color-scheme: dark) {
  html {
    --primary: #f2b632;
    --on-primary: #1b1d21;
    background-color: #111316;
    color: #f1efea;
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

@media (prefers-reduced-motion: no-preference) {
  #root:empty {
    animation: loading 0.9s 0.5s ease-in-out infinite alternate;
  }
}

@keyframes loading {
  to {
    opacity: 0.45;
  }
}

.load-failure {
  max-width: 360px;
  margin: auto;
  padding: 96px 24px 0;
  background: url('/favicon.svg') top / 72px no-repeat;
  font:
    16px/22px Barlow-Medium,
    sans-serif;
  text-align: center;
}

.load-failure h1 {
  margin: 0;
  font:
    22px/26px Barlow-SemiBold,
    sans-serif;
}

.load-failure button {
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font:
    16px Barlow-SemiBold,
    sans-serif;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--focus, var(--primary));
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

[data-plain-button]:enabled {
  cursor: pointer;
  /* Quick taps must not zoom the page. */
  touch-action: manipulation;
}

[data-plain-button]:enabled:active {
  opacity: 0.6;
}
