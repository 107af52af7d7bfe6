@import './systemFont.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

#test-logins {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 16px;
  background: #fef3c7;
  color: #78350f;
  font: 600 13px Roboto, system-ui, sans-serif;
}

#test-logins > * {
  padding: 14px 4px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: underline;
  cursor: pointer;
}

/* Inter runs wider than the phones' system fonts. */
#root [dir='auto'],
input,
textarea {
  letter-spacing: -0.012em;
}

/* A phone draws neither a focus ring on an input nor a permanent scroll bar. */
input,
textarea {
  outline: none;
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* A covered screen keeps its size, as on a phone. Without one, FlashList mounts every row. */
div[aria-hidden='true'][style*='display: none'],
div[hidden][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
