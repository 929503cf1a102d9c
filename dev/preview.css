@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  display: flex;
  height: 100%;
  margin: 0;
}

body,
#root {
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  font-family: Roboto, system-ui, sans-serif;
}

/* The icon font is set inline, so it still wins. */
body [dir],
body button,
body input,
body textarea {
  font-family: inherit;
}

/* A phone draws no scroll bar at rest and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Leaves horizontal drags to the pager. */
.pager-page * {
  touch-action: pan-y;
}

/* A phone keeps a covered screen laid out. In a browser the stack collapses it,
   and its list would measure zero and lose the scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a wide window the body is the phone. Its transform keeps modals inside. */
@media (min-width: 600px) {
  html {
    align-items: center;
    justify-content: center;
    background: #d9d9e4;
  }

  body {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid #14133b;
    border-radius: 52px;
    box-shadow: 0 24px 60px rgb(20 19 59 / 30%);
    transform: translateZ(0);
  }

  html,
  body {
    overflow: clip;
  }
}
