/** Adds a button to the strip under the app, which is part of the page and not of any screen. */
export function addControl(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.addEventListener('click', onClick);
  document.getElementById('controls')?.append(button);
  return button;
}
