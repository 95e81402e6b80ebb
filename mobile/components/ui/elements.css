/* React Native's defaults. :where() has no weight, so any utility class overrides them. */
:where(.box, .words, input) {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  border: 0 solid;
  padding: 0;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-height: 0;
}

:where(.touchable) {
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

/* A control is one target, however its icon and label change under the finger. */
:where(.touchable:disabled, .touchable > *) {
  pointer-events: none;
}

:where(.words) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

/* Each text runs in the direction of its own first letter. */
:where(:not(.words) > .words) {
  unicode-bidi: plaintext;
  text-align: start;
}

/* A View's children are all positioned, and one that isn't would be painted under its elder siblings. */
:where(:not(.box, .words) > :is(.box, .words)) {
  position: relative;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

/* Each weight of Inter is a family. The weight is named for scripts that fall back to another typeface. */
.words {
  font-synthesis: none;
}

.words.font-regular {
  font-weight: 400;
}

.words:is(.font-semibold, .font-bold) {
  font-weight: 700;
}
