const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*" });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });

/** Both sources open the browser's file dialog. End-to-end tests deny access with `globalThis.isImagePickerDenied`. */
export const browserImagePickerService = {
  pickImage: async () => {
    if (globalThis.isImagePickerDenied) return { status: "denied" };
    const file = await chooseFile();
    return file ? { status: "picked", image: { uri: URL.createObjectURL(file), file } } : { status: "cancelled" };
  },
};
