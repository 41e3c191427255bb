:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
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

/* Phones draw scroll indicators over the content, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home indicator, inverted against whatever the app draws under them. */
.status-bar::before,
.home-indicator {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar::before {
  content: '9:41';
  top: 0;
  left: 36px;
  color: #fff;
  font: 16px / var(--inset-top) Inter-SemiBold;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/*
 * As on a phone, a covered screen keeps its layout. Under React Navigation's `display: none`,
 * FlashList would measure each row as 0 high, and mount them all to fill the viewport.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
