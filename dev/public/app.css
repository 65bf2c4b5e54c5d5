@font-face {
  font-family: MaterialDesignIcons;
  src: url('/icons.ttf');
  font-display: block;
}

/* A small phone with a home button, then a tall one with a notch. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  font-family: Roboto, system-ui, sans-serif;
}

#root {
  display: flex;
}

/* Phones have neither scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* Desktop browsers report zero insets, and CSS cannot assign env() values. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  color: #101c33;
  font-size: 14px;
  font-weight: 500;
  pointer-events: none;
}

@media (prefers-color-scheme: dark) {
  #status-bar {
    color: #eef5fb;
  }
}

#status-bar .icons {
  font: 16px MaterialDesignIcons;
  letter-spacing: 2px;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
  object-fit: cover;
}

.map-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  line-height: normal;
  transform: translate(-50%, -50%);
}

/* Leaflet raises every SVG element, which would cover a pin's icon. */
.map-marker svg {
  z-index: auto;
}

.map-marker.bottom {
  transform: translate(-50%, -100%);
}

.map-credit {
  position: absolute;
  left: 8px;
  padding: 1px 6px;
  border-radius: 6px;
  font-size: 10px;
  pointer-events: none;
}

.picker {
  width: 240px;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  text-align: right;
}

.picker label {
  display: grid;
  gap: 16px;
  font-size: 18px;
  text-align: left;
}

.picker input {
  padding: 8px;
  font: inherit;
}

.picker button {
  min-width: 64px;
  min-height: 44px;
  margin-top: 12px;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 500;
}

/*
 * A phone keeps the layout of a covered screen. The browser's stack removes it,
 * and FlashList then measures every card as empty and mounts them all.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
