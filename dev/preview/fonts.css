@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter plays the phone's system font, under a name in the renderer's font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  size-adjust: 94%;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}
