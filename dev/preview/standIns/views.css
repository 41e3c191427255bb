.date-picker {
  align-self: center;
  margin: 16px 0;
  padding: 12px 20px;
  border: 2px solid;
  border-radius: 12px;
  background: none;
  font: 18px Inter-Medium;
}

.web-view,
.pdf-view {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  border: 0;
}

.pdf-view {
  overflow: auto;
}

.pdf-view canvas {
  display: block;
  width: calc(100% * var(--zoom));
  margin-bottom: 10px;
  background: #fff;
}
