/* Each family has one weight, so the range stops the browser faking bold. */
@font-face {
  font-family: Nunito-SemiBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: Nunito-Bold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}

#app {
  position: relative;
  display: flex;
  height: 100%;
  overflow: hidden;
}

#app * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9ecf2;
}

.framed #app {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 12px solid #1c1f26;
  border-radius: 56px;
  background: #fff;
}

/* The camera cut-out and the home indicator. */
.framed #app::before,
.framed #app::after {
  position: absolute;
  left: 50%;
  z-index: 1;
  border-radius: 16px;
  background: #1c1f26;
  content: '';
  pointer-events: none;
  transform: translateX(-50%);
}

.framed #app::before {
  top: 10px;
  width: 110px;
  height: 28px;
}

.framed #app::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
}

.framed #panel {
  display: grid;
  gap: 14px;
  width: 280px;
  padding: 24px;
  border-radius: 16px;
  background: #fff;
  color: #1c1f26;
  font:
    14px system-ui,
    sans-serif;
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
