/* Dark and in the system font, so that a picker is not mistaken for a screen of the app. */
.picker[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 520px;
  margin: auto auto 0;
  padding: 8px 16px 24px;
  border-radius: 20px 20px 0 0;
  background: #1c1c1e;
  color: #fff;
  font:
    15px system-ui,
    sans-serif;
}

.picker::backdrop {
  background: rgb(0 0 0 / 55%);
}

.picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.picker h2 {
  font-size: 17px;
  font-weight: 600;
}

.picker button,
.picker label {
  cursor: pointer;
}

.picker header button {
  min-height: 44px;
  margin-right: -8px;
  padding: 0 8px;
  color: #ffcb3d;
}

.picker input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.picker-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  align-items: start;
  gap: 12px;
}

.picker-grid button {
  position: relative;
  font-size: 12px;
  line-height: 1.3;
  text-align: left;
}

.picker-grid img {
  width: 100%;
  aspect-ratio: 3 / 4;
  margin-bottom: 6px;
  border-radius: 8px;
  object-fit: cover;
}

.picker-grid [aria-pressed="true"] img {
  outline: 3px solid #ffcb3d;
}

.picker-grid b {
  position: absolute;
  top: 6px;
  right: 6px;
  width: 24px;
  border-radius: 12px;
  line-height: 24px;
  text-align: center;
}

.picker-button {
  padding: 15px;
  border-radius: 12px;
  background: #323236;
  font-weight: 600;
  text-align: center;
}

.picker-button:has(:focus-visible) {
  outline: 2px solid #fff;
}

.picker-grid b,
.picker-submit {
  background: #ffcb3d;
  color: #231a00;
}

.camera-scene,
.camera-scene img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.camera-scene button {
  position: absolute;
  right: 8px;
  bottom: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  background: #1c1c1e;
  color: #fff;
  font:
    12px system-ui,
    sans-serif;
  cursor: pointer;
}
