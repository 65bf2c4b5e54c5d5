:root {
  color-scheme: light dark;
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 48px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#e9edf2, #11161f);
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#101c33, #39445a);
  border-radius: 48px;
}

@media (max-width: 500px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}

#device-panel {
  width: 300px;
  max-height: 90vh;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

#device-panel h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}

#device-panel label,
#device-panel a,
#device-panel button {
  display: block;
  margin: 6px 0;
  font: inherit;
  text-align: left;
}

#device-panel .notification {
  width: 100%;
  padding: 10px 14px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#fff, #243047);
  cursor: pointer;
}
