/** Text that the control holds is selected, so that the next key replaces it. */
export const focusForKeys = (control) => {
  control?.focus({ preventScroll: true });
  control?.select?.();
};

const CHOICES = ["checkbox", "radio", "switch", "tab"];

/** react-native-web gives Space to buttons alone. */
export const chooseWithSpace = () =>
  document.addEventListener("keydown", (event) => {
    if (event.key !== " " || !CHOICES.includes(event.target.role)) return;
    event.preventDefault();
    if (!event.repeat) event.target.click();
  });
