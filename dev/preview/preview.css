@import './fonts.css';

html {
  height: 100%;
  background: #c9cdd6;
}

/* The body is the phone's screen. */
body {
  position: relative;
  height: 100%;
  margin: 0;
}

/* A phone draws no focus ring around a TextInput. */
#app input,
#app textarea {
  outline: none;
}

/* A multiline TextInput grows with its text. */
#app textarea {
  field-sizing: content;
}

body * {
  scrollbar-width: none;
}

/* The app, and the portals that Modal appends. The transform makes each the
   containing block of its fixed descendants. */
#app,
body > div {
  position: absolute;
  inset: 0 0 var(--keyboard-height, 0);
  display: flex;
  overflow: hidden;
  border-radius: inherit;
  transform: translateZ(0);
}

body > div {
  pointer-events: none;
}

body > div > * {
  pointer-events: auto;
}

/* SafeAreaProvider measures padding set to env(safe-area-inset-*), which a
   desktop browser reports as zero. */
body > div[style*='safe-area-inset'] {
  padding-top: calc(var(--frame-margin, 0px) + var(--inset-top)) !important;
  padding-bottom: calc(
    var(--frame-margin, 0px) + var(--inset-bottom)
  ) !important;
}

/* Text and TextInput, apart from icons. Unlike a phone, zoom also scales their
   own padding. fontScaleLimits.js sets --max-text-scale. */
[dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: min(var(--text-scale), var(--max-text-scale, 2));
}

#panel {
  display: none;
}

.framed {
  display: grid;
  place-items: center;
  background: #e9ecf2;
}

.framed body {
  --frame-margin: max(24px, (100vh - 844px) / 2);
  right: 170px;
  width: 390px;
  height: calc(100vh - 2 * var(--frame-margin));
  border-radius: 44px;
  background: #c9cdd6;
  box-shadow: 0 0 0 12px #1c1f26;
}

/* The camera cut-out and the home indicator. */
.framed body::before,
.framed body::after {
  position: absolute;
  left: 50%;
  z-index: 1;
  border-radius: 16px;
  background: #1c1f26;
  content: '';
  pointer-events: none;
  transform: translateX(-50%);
}

.framed body::before {
  top: 10px;
  width: 110px;
  height: 28px;
}

.framed body::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
}

.framed #panel {
  position: absolute;
  top: 50%;
  left: calc(100% + 48px);
  display: grid;
  gap: 14px;
  width: 260px;
  padding: 24px;
  border-radius: 16px;
  background: #fff;
  color: #1c1f26;
  font:
    14px system-ui,
    sans-serif;
  transform: translateY(-50%);
}

#panel h1 {
  margin: 0;
  font-size: 18px;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#panel input[type='number'] {
  width: 72px;
}

#panel button {
  padding: 8px;
}
