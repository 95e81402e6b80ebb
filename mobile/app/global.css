@tailwind base;
@tailwind components;
@tailwind utilities;

/* These rules select elements, so they apply to the web build only. */
body {
  margin: 0;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* Two rings, so that one of them shows on any ground. */
body :is(a, button, [tabindex='0']):not(input, textarea):focus-visible {
  outline: 2px solid theme('colors.deep');
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px theme('colors.surface') !important;
}

/* A field's frame shows its focus. */
body :is(input, textarea, [role='dialog'], [role='alertdialog']):focus {
  outline: none;
}

textarea {
  field-sizing: content;
}

input::-webkit-search-cancel-button,
input::-ms-reveal {
  display: none;
}

/* The stack undisplays a covered screen. Its list would measure every row as empty, and so draw them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
