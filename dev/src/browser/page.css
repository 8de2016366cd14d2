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

/* A phone does not select a button's label on a double tap. */
[role='button'] {
  user-select: none;
}

/* The app's text fields draw their own focus border. */
input[dir],
textarea[dir] {
  outline: none;
}

/* Yoga's defaults for a flex item, which react-native-web applies to views but not to text. */
:where([dir]) {
  flex-shrink: 0;
  min-width: 0;
}

/*
 * A phone keeps the layout of a covered screen or an unselected tab, and does not draw it. In a browser, React
 * Navigation collapses the first, which makes its lists mount every row, and draws the second.
 */
[aria-hidden='true'][style*='display: none'],
:has(+ [aria-label='Main']) > * > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
