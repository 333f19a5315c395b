@font-face {
  font-family: NotoSans-Regular;
  src: url(../src/assets/fonts/NotoSans-Regular.ttf);
}
@font-face {
  font-family: NotoSans-Medium;
  src: url(../src/assets/fonts/NotoSans-Medium.ttf);
}
@font-face {
  font-family: NotoSans-Bold;
  src: url(../src/assets/fonts/NotoSans-Bold.ttf);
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
}

/* A phone draws neither scroll bars nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A phone avoids a last line of one word. */
:where([dir='auto']) {
  text-wrap-style: pretty;
}

/*
 * A desktop browser reports env(safe-area-inset-*) as 0. The safe-area provider
 * measures an element padded with those values, which gets a phone's insets here.
 */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* The camera cut-out and the home indicator show where the insets are. */
body::before,
body::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}
body::before {
  top: 11px;
  width: 96px;
  height: 26px;
  background: #8883;
}
body::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #888;
}

@media (orientation: landscape) {
  body > [style*='safe-area-inset'] {
    padding: 24px 0 20px !important;
  }
  body::before {
    display: none;
  }
}

.camera-feed > * {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: #2b2f2d;
}
