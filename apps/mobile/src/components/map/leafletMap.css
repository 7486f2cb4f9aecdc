.map-view,
.map-view .leaflet-container {
  position: absolute;
  inset: 0;
  /* Keeps the z-indexes of Leaflet's panes below the screen's overlays. */
  isolation: isolate;
}

.map-view .leaflet-container {
  background: var(--map-ground);
  font-family: var(--map-font);
  outline-offset: -2px;
}

.map-view .map-grid .leaflet-tile {
  --line: color-mix(in srgb, var(--map-primary) 10%, transparent) 1px, transparent 1px;
  background-image: linear-gradient(var(--line)), linear-gradient(90deg, var(--line));
  background-size: 64px 64px;
}

.map-view .leaflet-control-container {
  position: absolute;
  inset: var(--map-padding);
  pointer-events: none;
}

.map-view .leaflet-control-container .leaflet-control-scale {
  margin: 0 0 12px 16px;
  pointer-events: none;
}

.map-view .leaflet-control-scale-line {
  border-color: var(--map-text);
  border-width: 1.5px;
  border-radius: 0 0 3px 3px;
  background: color-mix(in srgb, var(--map-surface) 70%, transparent);
  color: var(--map-text);
  text-shadow: none;
}

.map-view .leaflet-container .leaflet-control-attribution {
  max-width: 180px;
  margin: 0 16px 2px 0;
  border-radius: 8px;
  color: var(--map-text);
  font-size: 11px;
}

.map-view .map-pin {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

/* Leaflet raises every SVG in its panes, as if it were a renderer. */
.map-view .map-pin svg {
  z-index: auto;
}

/* At a fractional zoom, tiles that only abut show seams. */
.map-view .leaflet-container img.leaflet-tile {
  min-width: 257px;
  min-height: 257px;
  mix-blend-mode: normal;
}
