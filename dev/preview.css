@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #dde3e0;
  color: #222;
  font:
    14px system-ui,
    sans-serif;
}

#phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #08251a;
}

/* React Navigation and react-native-web have different default font stacks. */
#phone h1 {
  font-family:
    -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#phone div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

#panel {
  display: none;
  width: 280px;
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 12px;
  border: 1px solid #9aa8a1;
  border-radius: 8px;
}

#panel :is(button, select) {
  min-height: 32px;
}

@media (min-width: 800px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 10px solid #111;
    border-radius: 28px;
  }

  #panel {
    display: block;
  }
}
