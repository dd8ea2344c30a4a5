// Refuses an oversized file before it is uploaded. The server checks the size again.
for (const input of document.querySelectorAll("input[data-max-bytes]")) {
  input.addEventListener("change", () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : "");
    input.reportValidity();
  });
}
