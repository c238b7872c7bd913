/*
 * On a phone, a screen under the visible one keeps its layout. In a browser, React Navigation gives
 * it `display: none`. FlashList then measures every row as 0 high, mounts all of them and loads the
 * next page, which delays the screen that is opening.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
