.map {
  position: relative;
  height: clamp(320px, 48svh, 440px);
  overflow: hidden;
  background: var(--land);
}
.map svg {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%);
}
.map small {
  position: absolute;
  bottom: 30px;
  left: 12px;
  color: var(--text-secondary);
  font-size: 0.6875rem;
  padding: 0 6px;
  border-radius: 8px;
  background: rgb(255 255 255 / 85%);
}
polyline {
  fill: none;
  stroke: var(--brand);
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
polyline.casing {
  stroke: white;
  stroke-width: 9;
}
.pickup {
  color: var(--success);
}
.dropoff {
  color: var(--brand);
}
.pin path {
  fill: currentColor;
  stroke: white;
  stroke-width: 2;
}
.pin circle {
  fill: white;
}
.vehicle circle {
  fill: white;
  stroke: var(--brand);
  stroke-width: 2;
}
.vehicle .halo {
  fill: var(--brand);
  fill-opacity: 0.18;
  stroke: none;
}
.vehicle.stale {
  filter: grayscale(1);
}
@media (prefers-reduced-motion: no-preference) {
  #driver {
    transition: transform 1s;
  }
}
