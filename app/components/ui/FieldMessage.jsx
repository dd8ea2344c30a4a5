import Text from "./Text";

/** The line under an input: its error if there is one, otherwise its hint. */
const FieldMessage = ({ error, hint, align }) => {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="error" align={align}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary" align={align}>
      {hint}
    </Text>
  ) : null;
};

export default FieldMessage;
