.alert {
  box-sizing: border-box;
  width: 300px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 28px;
  outline: none;
  background: light-dark(#f7f7f7, #262928);
  box-shadow: 0 12px 40px rgb(0 0 0 / 30%);
  color: light-dark(#111, #f5f5f5);
  font-family: Inter-Regular, sans-serif;
  overflow-wrap: anywhere;
}

.alert::backdrop {
  background: rgb(0 0 0 / 45%);
}

.alert-title {
  margin: 0 8px;
  font:
    17px / 22px Inter-SemiBold,
    sans-serif;
}

.alert-message {
  margin: 8px 8px 0;
  color: light-dark(#4d4d4d, #bdbdbd);
  font-size: 15px;
  line-height: 20px;
  white-space: pre-wrap;
}

.alert-message:empty {
  display: none;
}

.alert-buttons {
  display: flex;
  gap: 8px;
  margin-top: 20px;
}

.alert-buttons:has(:nth-child(3)) {
  flex-direction: column-reverse;
}

.alert-button {
  flex: 1;
  min-height: 48px;
  padding: 6px 12px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#e4e4e4, #3b3f3d);
  color: inherit;
  font:
    16px / 20px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}

.alert-button:active {
  opacity: 0.6;
}

.alert-button[data-style="cancel"] {
  font-family: Inter-Regular, sans-serif;
}

.alert-button[data-style="destructive"] {
  color: light-dark(#b3261e, #ff9086);
}
