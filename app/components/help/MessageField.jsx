import { TextField } from "../ui";

const MAX_MESSAGE_LENGTH = 1000;

/** `form` is the state of a report or a reply. */
const MessageField = ({ form, ...fieldProps }) => (
  <TextField
    multiline
    value={form.text}
    onChangeText={form.setText}
    readOnly={form.submission.isPending}
    maxLength={MAX_MESSAGE_LENGTH}
    {...fieldProps}
  />
);

export default MessageField;
