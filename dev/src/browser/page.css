html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* react-native-web sets `dir` on text. Icon fonts are inline styles, which win. */
body,
body [dir] {
  font-family: 'Inter Variable', system-ui, sans-serif;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* The app's text fields draw their own focus border. */
input[dir],
textarea[dir] {
  outline: none;
}

/* A phone wraps a word that is wider than its row; a browser would let it overflow. */
:where([dir]) {
  min-width: 0;
}
