html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #08090c;
  color-scheme: dark;
}
#root {
  display: flex;
  height: 100%;
  overflow: clip;
}
#panel {
  display: none;
}

@media (min-width: 860px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: radial-gradient(circle at 35% 30%, #182032, #08090c 70%);
  }
  #root {
    flex: none;
    width: 402px;
    height: min(850px, 100vh - 72px);
    padding: 14px 0 6px;
    border: 9px solid #262a35;
    border-radius: 48px;
    background: #08090c;
  }
  #panel {
    display: block;
    width: 320px;
    max-height: 92vh;
    overflow-y: auto;
    color: #f6f7fb;
    font:
      500 13px/1.5 Manrope,
      system-ui,
      sans-serif;
  }
}

#panel h1 {
  margin: 0;
  font-size: 22px;
}
#panel h2 {
  margin: 22px 0 8px;
  color: #4da3ff;
  font-size: 11px;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
#panel p {
  margin: 4px 0;
  color: #a4a7b0;
  overflow-wrap: anywhere;
}
#panel b {
  color: #f6f7fb;
}
#panel button,
#panel select,
#panel input {
  margin: 0 6px 6px 0;
  padding: 7px 13px;
  border: 1px solid #ffffff24;
  border-radius: 99px;
  background: #13151b;
  color: inherit;
  font: inherit;
}
#panel button {
  cursor: pointer;
}
#panel button:hover,
#panel button[aria-pressed='true'] {
  border-color: #4da3ff;
  color: #4da3ff;
}
