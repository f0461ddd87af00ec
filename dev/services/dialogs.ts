import "./dialogs.css";
import type { Dialog, DialogService } from "@/services/types";
import { createElement } from "../browser/createElement";

/** Draws an alert, because React Native's `Alert` does nothing in a browser. Escape dismisses it. */
function showDialog<Value>({ title, message, buttons }: Dialog<Value>): Promise<Value | null> {
  const alert = createElement("dialog", {
    className: "alert",
    role: "alertdialog",
    ariaLabel: title,
    tabIndex: -1,
  });
  const buttonGroup = createElement("div", { className: "alert-buttons" });
  alert.append(
    createElement("h2", { className: "alert-title", textContent: title }),
    createElement("p", { className: "alert-message", textContent: message }),
    buttonGroup,
  );

  return new Promise<Value | null>((resolve) => {
    for (const { label, value, style } of buttons) {
      const button = createElement("button", { className: "alert-button", textContent: label });
      button.dataset.style = style ?? "default";
      button.addEventListener("click", () => resolve(value));
      buttonGroup.append(button);
    }
    alert.addEventListener("close", () => resolve(null));
    document.body.append(alert);
    alert.showModal();
    alert.focus();
  }).finally(() => alert.remove());
}

export const dialogs: DialogService = { showDialog };
