import { StyleSheet } from "react-native";

import { fonts } from "../../constants/theme";
import TextField from "./TextField";

/** Accepts a number with or without its prefix; read it with `parsePhoneNumber`. */
const PhoneField = ({ value, ...fieldProps }) => (
  <TextField
    prefix={/^\W*(\+|62|0)/.test(value) ? undefined : "+62"}
    placeholder="812-3456-7890"
    inputMode="tel"
    autoComplete="tel"
    maxLength={32}
    value={value}
    inputStyle={value ? styles.filledInput : styles.input}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  filledInput: { fontFamily: fonts.semibold, fontSize: 16 },
});

export default PhoneField;
