@font-face { font-family: IBMPlexSans-Regular; src: url(../assets/fonts/IBMPlexSans-Regular.ttf); }
@font-face { font-family: IBMPlexSans-Medium; src: url(../assets/fonts/IBMPlexSans-Medium.ttf); }
@font-face { font-family: IBMPlexSans-SemiBold; src: url(../assets/fonts/IBMPlexSans-SemiBold.ttf); }
@font-face { font-family: MaterialDesignIcons; src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf); }

:root { color-scheme: light dark; --ground: light-dark(#dfe5ed, #080b10); --line: light-dark(#aab5c3, #3a4655); }
body { margin: 0; height: 100dvh; display: flex; overflow: hidden; background: var(--ground); }
#app { display: flex; flex: 1; min-width: 0; position: relative; overflow: hidden; }

/* A covered screen keeps its size, or its list would lay out every row. */
#app [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }

#panel { font: 13px/1.4 IBMPlexSans-Regular, sans-serif; }
#panel h2 { margin: 0 0 4px; font: 17px IBMPlexSans-SemiBold; }
#panel p, #panel form, #panel ul { margin: 4px 0; }
#panel ul { padding: 0; list-style: none; }
#panel a { display: block; overflow-wrap: anywhere; }
#panel fieldset { min-width: 0; margin: 0 0 6px; padding: 0 10px 4px; border: 1px solid var(--line); border-radius: 8px; }
#panel legend { font-family: IBMPlexSans-SemiBold; }
#panel :is(button, select, input) { font: inherit; min-height: 25px; }
#panel input { width: 80px; min-height: 0; }
#panel dialog { position: fixed; inset: 0; z-index: 3; width: min(300px, 80vw); border: 1px solid var(--line); border-radius: 12px; box-shadow: 0 8px 40px #0007; }
.control { display: grid; grid-template-columns: 100px 1fr; align-items: center; }
.buttons { display: flex; gap: 4px; }
.buttons button { flex: auto; }

.sheet { position: fixed; inset: 0 0 0 auto; z-index: 1; box-sizing: border-box; width: min(350px, 100vw); padding: 12px 18px; overflow-y: auto; background: var(--ground); }
.sheet[data-unfolded='false'] { display: none; }
#panel .fold { position: fixed; top: 0; left: 50%; z-index: 2; translate: -50%; min-height: 0; padding: 0 10px; border: 0; border-radius: 0 0 6px 6px; font-size: 9px; color: #fff; background: #000a; }

@media (min-width: 820px) {
  body:not(.unframed) {
    align-items: center;
    justify-content: center;
    gap: 24px;

    #app { flex: none; width: 390px; height: min(844px, 100dvh - 36px); border: 8px solid #1b232d; border-radius: 26px; }
    .sheet { display: block; position: static; width: 380px; max-height: 100dvh; }
    .fold { display: none; }
  }
}
