@font-face {
  font-family: Roboto-Regular;
  src: url(/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto-Medium;
  src: url(/Roboto-Medium.ttf);
}
@font-face {
  font-family: Roboto-Bold;
  src: url(/Roboto-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/MaterialDesignIcons.ttf);
}

html {
  height: 100%;
  background: #d9dee7;
  overscroll-behavior: none;
}

/* A phone-width column. Containment keeps fixed sheets inside it too. */
body {
  height: 100%;
  max-width: 480px;
  margin: 0 auto;
  contain: strict;
  /* A library sets `hidden`, which lets a focus scroll a sheet's overhang into view. */
  overflow: clip !important;
  background: #f1f2f7;
  box-shadow: 0 0 32px rgb(0 0 0 / 20%);
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

/* A stack exactly as tall as the body restyles the whole page for each screen that it opens. */
#root {
  display: flex;
  height: calc(100% + 1px);
}

[data-touchable]:active:not([aria-disabled]) {
  opacity: 0.65;
}

/* Buttons clip whatever is drawn outside them. */
[role='button']:focus-visible {
  outline-offset: -2px;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #22262b;
  }
  body {
    background: #040303;
  }
}
