/* A phone with a notch and a home indicator, or a small one with neither. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;

  @media (max-width: 359px) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-web drops maxFontSizeMultiplier, so the app's limits are repeated here. */
:root {
  --max-font-scale: 2;
}

[role='tablist']:not([aria-label]),
[role='toolbar'] {
  --max-font-scale: 1.1;
}

[data-testid='avatar'] {
  --max-font-scale: 1;
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text input, and lets it shrink. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that reads it. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar's clock and the home indicator, legible on any screen. */
body::before,
body::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41' / '';
  top: 0;
  left: 9%;
  color: white;
  font: 15px / var(--inset-top) Lato-Black;
}

body::after {
  content: '';
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#splash {
  position: fixed;
  inset: 0;
  background: #f0f3f7 url('/logo.svg') center / 96px no-repeat;
}

.pdf-pages {
  position: absolute;
  inset: 0;
  overflow-y: auto;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 10px;
  }
}

.picker-backdrop {
  display: grid;
  flex: 1;
  align-items: end;
  background: #10182866;
}

.picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 24px 16px calc(16px + var(--inset-bottom));
  border-radius: 28px 28px 0 0;
  background: white;
  font: 18px Lato-Black;

  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
  }

  input,
  button {
    min-height: 52px;
    padding: 0 16px;
    border: 0;
    border-radius: 14px;
    background: #e8ebf0;
    font: 16px Lato-Bold;
  }

  [type='submit'] {
    background: #0a62b5;
    color: white;
  }
}
