:root {
  color-scheme: dark;
  background: #25282a;
  font: 13px system-ui, sans-serif;
}

main {
  display: flex;
  justify-content: safe center;
  gap: 32px;
  padding: 0 24px 24px;
}

.phone {
  display: flex;
  flex: 0 0 406px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

h2 {
  margin: 8px 0 0;
  font-size: 14px;
  text-align: center;
  text-transform: capitalize;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 190px, 844px);
  border: 8px solid #4a4f53;
  border-radius: 48px;
  background: #000;
  color-scheme: light dark;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 0 8px;
}

label {
  display: flex;
  align-items: center;
  gap: 6px;
}

input[type='file'] {
  width: 96px;
  color: transparent;
}

output {
  padding: 12px;
  border-radius: 8px;
  background: #16181a;
}

pre {
  max-height: 160px;
  overflow: auto;
}
