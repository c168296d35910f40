@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-Italic;
  src: url('/fonts/IBMPlexSans-Italic.ttf');
}
@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('/fonts/IBMPlexSans-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: IBMPlexMono-Medium;
  src: url('/fonts/IBMPlexMono-Medium.ttf');
}

html {
  color-scheme: light dark;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
}
/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}
/* On a phone a covered screen keeps its layout, and so a list keeps its position. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#panel {
  display: none;
}

@media (min-width: 1000px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: light-dark(#dde2e4, #060809);
  }
  /* The transform keeps sheets, which are fixed to the body, inside the phone. */
  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    transform: translateX(-265px);
    border-radius: 20px;
    box-shadow: 0 0 0 8px light-dark(#131b1e, #303c41);
  }
  #app,
  [aria-modal] {
    border-radius: 20px;
    overflow: hidden;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 440px;
    width: 480px;
    overflow: auto;
    font: 14px/1.4 IBMPlexSans-Regular;
    color: light-dark(#131b1e, #e9eeef);
  }
  #panel h2 {
    margin: 20px 0 6px;
    font: 12px IBMPlexSans-SemiBold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }
  #panel h2:first-child {
    margin-top: 0;
  }
  #panel p {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 8px;
    margin: 6px 0;
  }
  #panel .token {
    display: grid;
    grid-template-columns: auto 110px 1fr;
  }
  #panel code {
    font: 13px IBMPlexMono-Medium;
  }
  #panel :is(button, select) {
    padding: 3px 10px;
    border: 1px solid light-dark(#b6bfc3, #303c41);
    border-radius: 6px;
    background: light-dark(#fff, #182023);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  #panel button:active {
    opacity: 0.6;
  }
}
