@font-face {
  font-family: Lato-Regular;
  src: url('lato-webfont/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('lato-webfont/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: Lato-Black;
  src: url('lato-webfont/fonts/Lato-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  flex-direction: column;
}
:focus-visible:not(input, textarea) {
  outline: 2px solid #a84f00;
  outline-offset: -2px;
}

#drawer details {
  position: fixed;
  z-index: 100000;
  top: 45%;
  right: 0;
  color: #fff;
  background: #2b2b2b;
  border-radius: 8px 0 0 8px;
  font: 14px Lato-Regular;
}
#drawer summary {
  padding: 10px 2px;
  cursor: pointer;
  list-style: none;
  writing-mode: vertical-rl;
  font-size: 11px;
}
#drawer details[open] {
  top: 0;
  bottom: 0;
  width: 320px;
  max-width: 85vw;
  padding: 16px;
  overflow-y: auto;
}
#drawer details[open] summary {
  writing-mode: initial;
  font-size: 18px;
}
#drawer details[open] summary::after {
  content: '×';
  float: right;
}
#drawer fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 12px 0;
  border: 1px solid #636e72;
  border-radius: 8px;
}
#drawer button,
#drawer label {
  padding: 6px 8px;
}
#drawer p {
  width: 100%;
  margin: 4px 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
