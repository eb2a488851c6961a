* {
  box-sizing: border-box;
  margin: 0;
}

html,
body,
#scroller {
  height: 100%;
  background: transparent;
}

#scroller {
  display: flex;
  overflow: auto;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}

#sheets {
  --zoom: 1;
  flex: none;
  margin: auto;
  width: calc(var(--zoom) * 100%);
  padding: calc(var(--zoom) * 8px);
}

/* A picture starts whole, where a PDF starts as wide as the view. */
#sheets.picture {
  width: calc(var(--zoom) * min(100%, (100vh - 16px) * var(--proportions) + 16px));
}

.sheet {
  position: relative;
  display: block;
  width: 100%;
  background: white;
  box-shadow: 0 0 8px #00000024;
}

.sheet + .sheet {
  margin-top: calc(var(--zoom) * 8px);
}

.sheet canvas,
.words {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Invisible words over the drawn ones, for copying and for screen readers. pdf.js sets the variables. */
.words {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  overflow: clip;
  line-height: 1;
  text-size-adjust: none;
  transform-origin: 0 0;
}

.words[data-main-rotation="90"] {
  transform: rotate(90deg) translateY(-100%);
}

.words[data-main-rotation="180"] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.words[data-main-rotation="270"] {
  transform: rotate(270deg) translateX(-100%);
}

.words :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size, 1)));
  transform-origin: 0 0;
}

.words ::selection {
  background: #0a8c6640;
}
