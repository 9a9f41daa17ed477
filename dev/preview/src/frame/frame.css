.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding: 16px;
  color-scheme: light;
  background: #e9e9ed;
  color: #09090b;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.preview-phone {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 88px);
  padding: 28px 12px;
  border-radius: 44px;
  background: #0c0c0f;
  box-shadow:
    inset 0 0 0 2px #4a4a54,
    0 24px 60px rgb(9 9 11 / 28%);
  position: relative;
}

.preview-phone::before {
  content: "";
  position: absolute;
  top: 12px;
  left: calc(50% - 28px);
  width: 56px;
  height: 5px;
  border-radius: 3px;
  background: #3a3a44;
}

.preview-phone iframe {
  width: 100%;
  height: 100%;
  border-radius: 20px;
  color-scheme: light dark;
}

.preview-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 360px;
  max-height: 100%;
  overflow-y: auto;
}

.preview-panel h1 {
  font:
    600 28px/1.4 Georgia,
    serif;
}

.preview-panel mark {
  background: linear-gradient(transparent 55%, #ffcb3d 55% 90%, transparent 90%);
}

.preview-panel h2 {
  margin-bottom: 4px;
  font-weight: 600;
}

.preview-panel p {
  color: #5a5a63;
}

.preview-panel section {
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
}

.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}

.preview-panel :is(button, label, input, summary) {
  cursor: pointer;
}

.preview-panel input {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat #8e8e98;
  transition: background 150ms;
}

.preview-panel input:checked {
  background-color: #1f6fd0;
  background-position: right;
}

.preview-panel select,
.preview-panel pre {
  padding: 8px;
  border-radius: 6px;
  background: #f4f4f5;
}

.preview-panel pre {
  max-height: 240px;
  margin: 6px 0;
  overflow-y: auto;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.preview-download {
  display: block;
  padding: 4px 0;
  color: #17549c;
  text-align: left;
  text-decoration: underline;
}

.preview-reset {
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  color: #a3242a;
  font-weight: 600;
}

.preview-samples {
  padding: 12px 16px;
  border-radius: 12px;
  background: #ffcb3d;
  color: #231a00;
  font-weight: 600;
}
