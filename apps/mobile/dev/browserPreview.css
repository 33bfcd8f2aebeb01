/* Native text inputs have no focus outline, so the browser preview omits it too. */
input,
textarea {
  outline: none;
}
