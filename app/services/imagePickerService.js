import * as ImagePicker from "expo-image-picker";

const PICKER_OPTIONS = {
  mediaTypes: "images",
  quality: 0.7,
  // iOS would otherwise return HEIC, which the server does not decode.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const SOURCES = {
  camera: { requestPermission: ImagePicker.requestCameraPermissionsAsync, launchPicker: ImagePicker.launchCameraAsync },
  library: {
    requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
};

export const imagePickerService = {
  /**
   * `source` is "camera" or "library". Resolves to `{status, image?}`, with status "picked", "cancelled" or "denied".
   * `image.uri` is for display, and `image.file` is the value of a multipart field.
   */
  pickImage: async (source) => {
    const { requestPermission, launchPicker } = SOURCES[source];
    if (!(await requestPermission()).granted) return { status: "denied" };
    const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
    if (canceled) return { status: "cancelled" };
    const { uri, fileName, mimeType } = assets[0];
    return {
      status: "picked",
      image: { uri, file: { uri, name: fileName ?? "photo.jpg", type: mimeType ?? "image/jpeg" } },
    };
  },
};
