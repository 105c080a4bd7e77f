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

#root {
  display: flex;
  height: 100%;
}

/* Each pane is laid out and painted apart from the others. */
.pane {
  position: absolute;
  inset: 0;
  contain: strict;
}
/* Unlike display or visibility, this keeps its layout for the way back. */
.pane[aria-hidden='true']:not(.measuring) {
  content-visibility: hidden;
  z-index: -1;
}

.list {
  flex: 1;
  overflow: hidden auto;
  overflow-anchor: none;
  contain: strict;
}

/* React Native's defaults, for the controls' bare elements. Any style outranks a layer. */
@layer primitives {
  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }
  .box,
  .text {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
    background: none;
  }
  .text {
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
  }
  .glyph {
    font-family: MaterialDesignIcons;
    user-select: none;
  }
  .scroller {
    flex: 1 1 auto;
    overflow: hidden auto;
  }
  .sideways {
    overflow: auto hidden;
  }
  .sideways,
  .sideways > * {
    flex-direction: row;
  }
  .scroller[role='tablist'] {
    scrollbar-width: none;
  }
  .touchable {
    position: relative;
    cursor: pointer;
  }
  .touchable:active {
    opacity: 0.65;
  }
  .touchable[aria-disabled] {
    opacity: 0.5;
    cursor: default;
  }
}

.layer,
.scrim {
  position: fixed;
  inset: 0;
}
.layer {
  contain: strict;
}
.scrim {
  background: rgb(0 0 0 / 60%);
}
.sheet {
  position: absolute;
  inset: auto 0 0;
  max-height: 100%;
  outline: none;
}
/* For a moment, takes the second tap of a pair where a sheet was opened. */
.shield {
  position: absolute;
  width: 64px;
  height: 64px;
  margin: -32px;
  visibility: hidden;
  animation: shield 400ms step-end;
}
@keyframes shield {
  from {
    visibility: visible;
  }
}
@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: rise 120ms ease-out;
  }
}
@keyframes rise {
  from {
    translate: 0 15%;
  }
}

/* Buttons clip whatever is drawn outside them. */
[role='button']:focus-visible {
  outline-offset: -2px;
}

/* A title takes the focus only for a screen reader's sake. */
[role='heading']:focus {
  outline: none;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #22262b;
  }
  body {
    background: #040303;
  }
}
